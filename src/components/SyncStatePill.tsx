import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../domain/records';
import { Pill } from './Pill';

/** The last line of a card. Renders nothing for a record that the server has confirmed. */
export function SyncStatePill({ syncState }: { syncState: SyncState }): ReactNode {
  const { t } = useTranslation();
  if (syncState === 'synced') return null;
  if (syncState === 'pending')
    return <Pill className="mt-2.5 self-start" icon="cloud-upload-outline" label={t('common.pendingSync')} />;
  return (
    <Pill
      className="mt-2.5 self-start"
      icon="alert-circle-outline"
      tone="danger"
      label={t('orders.needsAttention')}
    />
  );
}
