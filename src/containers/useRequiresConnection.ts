import { useTranslation } from 'react-i18next';

import { useToast } from '../components';
import { useIsOnline } from '../store/sync/syncHooks';

interface ConnectionRequirement {
  /** For a button's `isDisabled`, beside a `ConnectionNotice`. */
  isOffline: boolean;
  /** For a row's description. Undefined while online. */
  offlineHint: string | undefined;
  /** Returns `action` or, while offline, a handler that explains why it cannot run. */
  requireConnection(action: () => unknown): () => unknown;
}

/** Lets an action that needs the server say so before it is tried. */
export function useRequiresConnection(): ConnectionRequirement {
  const { t } = useTranslation();
  const { showInfo } = useToast();
  const isOffline = !useIsOnline();
  return {
    isOffline,
    offlineHint: isOffline ? t('sync.needsConnection') : undefined,
    requireConnection: (action) => (isOffline ? () => showInfo(t('sync.connectionNotice')) : action),
  };
}
