import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components';
import type { GalleryEntry } from '../../domain/media';
import { useUploadProgress } from '../../store/media/mediaHooks';

interface UploadStatus {
  label: string;
  icon: IconName;
  percent?: number;
}

/** Null once the server has stored the entry. */
export function useUploadStatus({ id, stored, errorCode }: GalleryEntry): UploadStatus | null {
  const { t } = useTranslation();
  const progress = useUploadProgress(id);
  if (stored) return null;
  if (errorCode) return { label: t('media.states.refused'), icon: 'alert-circle-outline' };
  if (!progress) return { label: t('media.states.waiting'), icon: 'time-outline' };
  if (progress.ratio === null) return { label: t('media.states.compressing'), icon: 'hourglass-outline' };
  const percent = Math.round(progress.ratio * 100);
  return { label: t('media.states.uploading', { percent }), icon: 'cloud-upload-outline', percent };
}
