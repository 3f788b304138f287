import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components';
import type { SyncState } from '../domain/records';
import { useIsOnline } from '../store/sync/syncHooks';

/** A record's unsent or refused changes. Online, a change is sent too quickly for a notice to be read. */
export function SyncStateNotice({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (syncState === 'failed') {
    return <Notice tone="danger" title={t('orders.needsAttention')} message={t('orders.failedMessage')} />;
  }
  if (syncState === 'synced' || isOnline) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      title={t('common.pendingSync')}
      message={t('orders.pendingMessage')}
    />
  );
}
