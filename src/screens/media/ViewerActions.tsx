import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components';
import type { GalleryEntry, Media } from '../../domain/media';
import { useDependencies } from '../../store/hooks';
import { useDeleteEntry } from './useDeleteEntry';

interface ViewerActionsProps {
  entry: GalleryEntry;
  /** The start of a shared file's name. */
  fileNamePrefix: string;
  onDeleted: () => void;
}

export function ViewerActions({ entry, fileNamePrefix, onDeleted }: ViewerActionsProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { mediaDevice } = useDependencies();
  const deleteEntry = useDeleteEntry(entry, onDeleted);
  const { stored } = entry;

  async function handleShare({ id, phase, contentType }: Media) {
    const fileName = `${fileNamePrefix}-${phase}-${id.slice(0, 6)}.${contentType.split('/')[1]}`;
    await mediaDevice
      .shareMedia({ url: entry.uri, fileName, mimeType: contentType })
      .catch(() => showError(t('media.viewer.shareFailed')));
  }

  return (
    <>
      {stored && (
        <IconButton
          icon="share-outline"
          variant="plain"
          color="white"
          label={t('common.share')}
          onPress={() => handleShare(stored)}
        />
      )}
      {deleteEntry && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="white"
          label={t('common.delete')}
          onPress={deleteEntry}
        />
      )}
    </>
  );
}
