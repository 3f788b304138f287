import { skipToken } from '@reduxjs/toolkit/query';

import type { OrderEntry } from '../../storage/orderQueries';
import { useAppSelector } from '../../store/hooks';
import { useDownloadOrderQuery, useGetOrderQuery } from '../../store/orders/orderEndpoints';

interface OrderEntryResult {
  /** Null while the order is loading, and after an `error`. */
  entry: OrderEntry | null;
  error: unknown;
  retry: () => unknown;
}

/** Reads an order from SQLite, and downloads it when it is outside the working set. */
export function useOrderEntry(orderId: string): OrderEntryResult {
  const local = useGetOrderQuery(orderId);
  // The first pull drops every stored copy, so a download made before it would leave the screen again.
  const isFirstPullRunning = useAppSelector(({ sync }) => !sync.hasCaughtUp && !sync.lastError);
  const isMissing = local.currentData === null && !isFirstPullRunning;
  const download = useDownloadOrderQuery(isMissing ? orderId : skipToken);
  const source = isMissing ? download : local;
  return {
    entry: local.currentData ?? null,
    error: source.isFetching ? null : source.error,
    retry: source.refetch,
  };
}
