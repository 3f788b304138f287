import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ErrorNotice, useIsWide } from '../../components';
import { CameraDenied } from '../../containers/media/CameraDenied';
import { PhaseColumns } from '../../containers/media/PhaseColumns';
import { UploadNotices } from '../../containers/media/UploadNotices';
import { useCapture } from '../../containers/media/useCapture';
import { type GalleryEntry, MEDIA_PHASES } from '../../domain/media';
import type { OrderItem } from '../../domain/records';
import { useCanWrite } from '../../store/session/sessionHooks';

interface ItemMediaCardProps {
  item: OrderItem;
  orderEntries: GalleryEntry[];
}

/** The item's captures, and a button for each phase that opens the camera directly. */
export function ItemMediaCard({ item, orderEntries }: ItemMediaCardProps): ReactNode {
  const { t } = useTranslation();
  const canAddMedia = useCanWrite('addMedia');
  const tileCount = useIsWide() ? 3 : 2;
  const { startCapture, isCameraDenied, error } = useCapture();
  const entries = orderEntries.filter(({ itemId }) => itemId === item.id);
  if (entries.length === 0 && !canAddMedia) return null;

  return (
    <Card className="gap-3">
      {entries.length > 0 && (
        <PhaseColumns entries={entries} columnCount={tileCount} maxTileCount={tileCount} />
      )}
      {canAddMedia && (
        <View className="flex-row gap-4">
          {MEDIA_PHASES.map((phase) => (
            <Button
              key={phase}
              variant="tint"
              size="small"
              icon="camera-outline"
              label={t(`media.phases.${phase}`)}
              accessibilityLabel={`${t('media.capture.photo')}, ${t(`media.phases.${phase}`)}`}
              onPress={() => startCapture({ orderId: item.orderId, itemId: item.id, phase }, 'photo')}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <ErrorNotice error={error} />
      <UploadNotices entries={entries} />
      {isCameraDenied && <CameraDenied />}
    </Card>
  );
}
