import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel, Text } from '../../components';
import { filterByPhase, type GalleryEntry, MEDIA_PHASES } from '../../domain/media';
import { MediaGrid } from './MediaGrid';

interface PhaseColumnsProps {
  entries: GalleryEntry[];
  /** The number of tiles across each of the two columns. */
  columnCount: number;
  maxTileCount?: number;
}

/** Before beside after. */
export function PhaseColumns({ entries, ...gridProps }: PhaseColumnsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-4">
      {MEDIA_PHASES.map((phase) => {
        const phaseEntries = filterByPhase(entries, phase);
        return (
          <View key={phase} className="flex-1 gap-2">
            <SectionLabel label={t(`media.phases.${phase}`)} />
            {phaseEntries.length > 0 ? (
              <MediaGrid entries={phaseEntries} {...gridProps} />
            ) : (
              <View className="grow items-center justify-center rounded-field border border-dashed border-field p-2">
                <Text variant="caption" color="muted">
                  {t('media.nothingYet')}
                </Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
