import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components';
import { useIsOnline } from '../store/sync/syncHooks';

/** For a screen or sheet whose main action needs the server. Renders nothing while online. */
export function ConnectionNotice({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" message={message ?? t('sync.connectionNotice')} />
  );
}
