import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { OrderPageQuery } from '../../api/orders/orders.api';
import { useDownloadOrderPageQuery } from '../../store/orders/orderEndpoints';
import { useIsOnline } from '../../store/sync/syncHooks';

export interface OlderOrders {
  status: 'idle' | 'offline' | 'loading' | 'failed' | 'hasMore';
  downloadNextPage: () => void;
  retry: () => void;
}

/** Downloads the orders that match `query` into SQLite, a page at a time. Null downloads nothing. */
export function useOlderOrders(query: OrderPageQuery | null): OlderOrders {
  const isOnline = useIsOnline();
  const queryKey = JSON.stringify(query);
  const [page, setPage] = useState<{ queryKey: string; cursor: string } | null>(null);
  const cursor = page?.queryKey === queryKey ? page.cursor : undefined;
  const { currentData, isFetching, isError, refetch } = useDownloadOrderPageQuery(
    query && isOnline ? { ...query, cursor } : skipToken,
  );
  const nextCursor = currentData?.nextCursor;

  function getStatus(): OlderOrders['status'] {
    if (!query) return 'idle';
    if (!isOnline) return 'offline';
    if (isFetching) return 'loading';
    if (isError) return 'failed';
    return nextCursor ? 'hasMore' : 'idle';
  }

  return {
    status: getStatus(),
    downloadNextPage: () => {
      if (nextCursor) setPage({ queryKey, cursor: nextCursor });
    },
    retry: () => void refetch(),
  };
}
