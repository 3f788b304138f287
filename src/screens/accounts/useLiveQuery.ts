import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useBusiness } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';

/** Fetches a remote `query` again when the business's data changes or the connection returns, while on screen. */
export function useLiveQuery<Query extends { isFetching: boolean; refetch: () => unknown }>(
  query: Query,
): Query {
  const { isFetching, refetch } = query;
  const { version } = useBusiness();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const fetchedVersion = useRef<number | null>(version);

  useEffect(() => {
    if (!isOnline) fetchedVersion.current = null;
    else if (isFocused && !isFetching && fetchedVersion.current !== version) {
      fetchedVersion.current = version;
      refetch();
    }
  }, [version, isOnline, isFocused, isFetching, refetch]);

  return query;
}
