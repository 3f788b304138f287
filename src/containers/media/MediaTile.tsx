import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components';
import { type GalleryEntry, getThumbnailSource } from '../../domain/media';
import { useUploadStatus } from './useUploadStatus';

interface MediaTileProps {
  entry: GalleryEntry;
  onPress: () => void;
  /** Covers the picture with the number of further entries that do not fit. */
  hiddenCount?: number;
}

function formatDuration(durationSeconds: number): string {
  return `0:${String(Math.max(1, Math.round(durationSeconds))).padStart(2, '0')}`;
}

function Badge({ icon, text, className }: { icon: IconName; text?: string; className: string }) {
  return (
    <View className={`absolute flex-row items-center gap-1 rounded-full px-1.5 py-1 ${className}`}>
      <Icon name={icon} size={14} color="white" />
      {!!text && (
        <Text variant="caption" color="white" maxFontSizeMultiplier={1}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function MediaTile({ entry, onPress, hiddenCount = 0 }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const status = useUploadStatus(entry);
  const { kind, phase, durationSeconds } = entry;
  const thumbnail = getThumbnailSource(entry);
  const label = [t(`media.kinds.${kind}`), t(`media.phases.${phase}`), status?.label]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={hiddenCount > 0 ? `+${hiddenCount}, ${t('media.seeAll')}` : label}
      onPress={onPress}
      className="aspect-square w-full items-center justify-center overflow-hidden rounded-field bg-inset"
    >
      <Icon name={kind === 'video' ? 'videocam-outline' : 'image-outline'} size={24} color="icon" />
      {thumbnail && <Image accessibilityLabel="" source={thumbnail} style={StyleSheet.absoluteFill} />}
      {kind === 'video' && (
        <Badge
          icon="play"
          text={durationSeconds ? formatDuration(durationSeconds) : undefined}
          className="bottom-1 left-1 bg-inverse/80"
        />
      )}
      {status && (
        <Badge
          icon={status.icon}
          text={status.percent === undefined ? undefined : t('media.percent', { percent: status.percent })}
          className={`right-1 top-1 ${entry.errorCode ? 'bg-danger' : 'bg-inverse/80'}`}
        />
      )}
      {status?.percent !== undefined && (
        <View style={{ width: `${status.percent}%` }} className="absolute bottom-0 left-0 h-1 bg-primary" />
      )}
      {hiddenCount > 0 && (
        <View className="absolute inset-0 items-center justify-center bg-inverse/70">
          <Text variant="heading" color="white">{`+${hiddenCount}`}</Text>
        </View>
      )}
    </Touchable>
  );
}
