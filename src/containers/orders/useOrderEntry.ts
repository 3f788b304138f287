import { skipToken } from '@reduxjs/toolkit/query';

import type { OrderEntry } from '../../storage/orderQueries';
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
  const isMissing = local.currentData === null;
  const download = useDownloadOrderQuery(isMissing ? orderId : skipToken);
  const source = isMissing ? download : local;
  return {
    entry: local.currentData ?? null,
    error: source.isFetching ? null : source.error,
    retry: source.refetch,
  };
}
