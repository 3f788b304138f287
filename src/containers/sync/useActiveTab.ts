import { useEffect, useState } from 'react';

import { tabLock } from '../../platform/tabLock';

export interface ActiveTab {
  status: 'checking' | 'active' | 'inactive' | 'unsupported';
  activate(): Promise<void>;
}

/** Whether this browser tab may run the app. On a phone it always may. */
export function useActiveTab(): ActiveTab {
  const [status, setStatus] = useState<ActiveTab['status']>('checking');

  useEffect(() => {
    tabLock.acquire().then(
      (isAcquired) => setStatus(isAcquired ? 'active' : 'inactive'),
      () => setStatus('unsupported'),
    );
  }, []);

  return { status, activate: () => tabLock.takeOver().then(() => setStatus('active')) };
}
