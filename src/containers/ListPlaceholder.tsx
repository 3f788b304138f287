import type { ReactElement, ReactNode } from 'react';

import { ErrorState, SkeletonList } from '../components';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useHasCaughtUp } from '../store/sync/syncHooks';
import { syncChanges } from '../store/sync/syncThunks';

interface ListPlaceholderProps {
  query: { isLoading: boolean; error?: unknown; refetch: () => unknown };
  /** The empty state. */
  children: ReactElement;
}

/** What a list of synced records shows without rows. Until the first pull has ended, it is not "empty". */
export function ListPlaceholder({ query, children }: ListPlaceholderProps): ReactNode {
  const dispatch = useAppDispatch();
  const hasCaughtUp = useHasCaughtUp();
  const syncError = useAppSelector((state) => state.sync.lastError);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!hasCaughtUp && syncError)
    return <ErrorState error={syncError} onRetry={() => dispatch(syncChanges())} />;
  return query.isLoading || !hasCaughtUp ? <SkeletonList /> : children;
}
