import { useCallback, useState } from 'react';

import { isConnectionError } from '../../domain/errors';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { playHapticFeedback } from '../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { RootState } from '../storeTypes';
import type { SyncSliceState } from './syncSlice';
import { saveMutations, syncChanges } from './syncThunks';

export function selectIsOnline({ sync }: RootState): boolean {
  return sync.isConnected && !(sync.lastError && isConnectionError(sync.lastError));
}

/** False when the device has no network or the server did not answer the last sync. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

/** False during the first pull, when an empty list does not mean that there are no records. */
export function useHasCaughtUp(): boolean {
  return useAppSelector((state) => state.sync.hasCaughtUp);
}

export function useSyncStatus(): SyncSliceState {
  return useAppSelector((state) => state.sync);
}

/** The returned function stores all of the drafts in one transaction, or rejects with an AppError. */
export function useSaveMutations(): (drafts: MutationDraft[]) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(
    async (drafts) => {
      await dispatch(saveMutations(drafts));
      playHapticFeedback('success');
    },
    [dispatch],
  );
}

/** Returns the props of a list's pull-to-refresh control. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh(): void } {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void dispatch(syncChanges()).then(() => setRefreshing(false));
  }, [dispatch]);
  return { refreshing, onRefresh };
}
