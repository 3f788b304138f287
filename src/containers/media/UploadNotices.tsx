import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import type { GalleryEntry } from '../../domain/media';
import { getErrorMessage } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { retryUploads } from '../../store/media/mediaThunks';
import { usePermission } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';

function StorageFullNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canBuyStorage = usePermission('manageBusiness');
  const isOnStorageScreen = useRoute().name === 'Storage';
  const message = t('media.storage.fullMessage');
  return (
    <Notice
      tone="warning"
      title={t('media.storage.fullTitle')}
      message={canBuyStorage ? message : `${message} ${t('media.storage.askAdministrator')}`}
      action={
        canBuyStorage && !isOnStorageScreen
          ? { label: t('media.storage.getMore'), onPress: () => navigation.navigate('Storage') }
          : undefined
      }
    />
  );
}

/** Says why some of `entries` are still on the device, and what to do about it. */
export function UploadNotices({ entries }: { entries: GalleryEntry[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const waitingCount = entries.filter(({ stored, errorCode }) => !stored && !errorCode).length;
  const refusedEntries = entries.filter(({ errorCode }) => errorCode && errorCode !== 'storage_full');
  const handleRetry = () =>
    dispatch(retryUploads(({ id }) => refusedEntries.some((entry) => entry.id === id)));

  return (
    <>
      {entries.some(({ errorCode }) => errorCode === 'storage_full') && <StorageFullNotice />}
      {refusedEntries[0] && (
        <Notice
          tone="danger"
          title={t('media.refused', { count: refusedEntries.length })}
          message={getErrorMessage({ code: refusedEntries[0].errorCode })}
          action={{ label: t('common.retry'), onPress: handleRetry }}
        />
      )}
      {!isOnline && waitingCount > 0 && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('media.waitingOffline', { count: waitingCount })}
        />
      )}
    </>
  );
}
