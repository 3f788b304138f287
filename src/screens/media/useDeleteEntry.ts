import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import type { GalleryEntry } from '../../domain/media';
import { useAppDispatch } from '../../store/hooks';
import { useDeleteMediaMutation } from '../../store/media/mediaEndpoints';
import { useUploadProgress } from '../../store/media/mediaHooks';
import { discardUpload } from '../../store/media/mediaThunks';
import { useCanWrite } from '../../store/session/sessionHooks';

/** Returns a function that confirms and deletes, or null when the user may not delete `entry`. */
export function useDeleteEntry(
  { id, stored }: GalleryEntry,
  onDeleted?: () => void,
): (() => Promise<void>) | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showError, showSuccess } = useToast();
  const [deleteMedia] = useDeleteMediaMutation();
  const canDeleteStored = useCanWrite('deleteMedia');
  const isUploading = useUploadProgress(id) !== null;
  // Anyone may discard their own capture until it leaves the device.
  if (stored ? !canDeleteStored : isUploading) return null;

  return async () => {
    const isConfirmed = await confirm({
      title: t('media.viewer.deleteTitle'),
      message: t(stored ? 'media.viewer.deleteMessage' : 'media.viewer.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await (stored ? deleteMedia(stored).unwrap() : dispatch(discardUpload(id)));
      showSuccess(t('media.viewer.deleted'));
      onDeleted?.();
    } catch (error) {
      showError(error);
    }
  };
}
