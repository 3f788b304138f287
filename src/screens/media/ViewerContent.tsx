import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../components';
import { useUploadStatus } from '../../containers/media/useUploadStatus';
import { type GalleryEntry, getThumbnailSource } from '../../domain/media';
import { getErrorMessage } from '../../i18n';
import { VideoPlayback } from './VideoPlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

export function ViewerContent({
  entry,
  onSwipe,
}: {
  entry: GalleryEntry;
  onSwipe: (step: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const status = useUploadStatus(entry);
  const { id, kind, phase, uri, errorCode } = entry;
  const label = `${t(`media.kinds.${kind}`)}, ${t(`media.phases.${phase}`)}`;

  function handleRetry() {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return (
    <>
      <View key={attemptCount} className="flex-1">
        {kind === 'video' ? (
          <VideoPlayback uri={uri} label={label} onLoadEnd={setHasFailed} />
        ) : (
          <ZoomablePhoto
            source={{ uri, cacheKey: id }}
            placeholder={getThumbnailSource(entry)}
            label={label}
            onSwipe={onSwipe}
            onLoadEnd={setHasFailed}
          />
        )}
      </View>
      {hasFailed && (
        <Notice
          tone="warning"
          message={t(`media.viewer.${kind}Failed`)}
          action={{ label: t('common.retry'), onPress: handleRetry }}
          className="mx-5 mt-3"
        />
      )}
      {status && (
        <Notice
          tone={errorCode ? 'danger' : 'neutral'}
          icon={status.icon}
          title={status.label}
          message={errorCode ? getErrorMessage({ code: errorCode }) : undefined}
          className="mx-5 mt-3"
        />
      )}
    </>
  );
}
