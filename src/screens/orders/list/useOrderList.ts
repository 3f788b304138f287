import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import type { OrderPageQuery } from '../../../api/orders/orders.api';
import { type OlderOrders, useOlderOrders } from '../../../containers/orders/useOlderOrders';
import { useDebouncedValue } from '../../../containers/useDebouncedValue';
import type { OrderModule } from '../../../domain/records';
import type { OrderCounts, OrderEntry, OrderGroup } from '../../../storage/orderQueries';
import { useAppDispatch } from '../../../store/hooks';
import { readOrders, useCountOrdersQuery, useListOrdersQuery } from '../../../store/orders/orderEndpoints';
import { useToday } from '../../../store/session/sessionHooks';

const PAGE_SIZE = 50;
const DOWNLOAD_DELAY_MS = 300;

interface OrderListFilter {
  module: OrderModule;
  group?: OrderGroup;
  query: string;
}

export interface OrderList {
  filter: OrderListFilter;
  changeFilter: (changes: Partial<OrderListFilter>) => void;
  isSearching: boolean;
  entries: OrderEntry[];
  /** Whether the device may have more matches than `entries`. */
  hasMoreEntries: boolean;
  readFirstEntry: () => Promise<OrderEntry | undefined>;
  /** Extends `entries` to every match on the device, and resolves with them. */
  showAllEntries: () => Promise<OrderEntry[]>;
  counts: Record<OrderModule, OrderCounts> | undefined;
  localQuery: { data?: OrderEntry[]; isLoading: boolean; error?: unknown; refetch: () => unknown };
  otherModule: OrderModule;
  /** Whether the other module has an order that matches the search, or any order without a search. */
  hasOtherModuleOrders: boolean;
  olderOrders: OlderOrders;
  showNextPage: () => void;
}

/** The device holds every unfinished order, so only a search or a finished stage needs the server. */
function buildDownloadQuery({ module, group, query }: OrderListFilter): OrderPageQuery | null {
  const stage = group === 'delivered' || group === 'cancelled' ? group : undefined;
  if (group && !stage) return null;
  if (query) return { query, stage };
  return stage ? { module, stage } : null;
}

export function useOrderList(): OrderList {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [filter, setFilter] = useState<OrderListFilter>({ module: 'carpet', query: '' });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const localQuery = useListOrdersQuery({ ...filter, today, limit });
  const { data: counts } = useCountOrdersQuery(today);
  const entries = localQuery.data ?? [];
  const hasMoreEntries = entries.length >= limit;
  const isSearching = filter.query.trim() !== '';

  const otherModule = filter.module === 'carpet' ? 'upholstery' : 'carpet';
  const { currentData: otherModuleEntries = [] } = useListOrdersQuery(
    isSearching || entries.length === 0 ? { ...filter, module: otherModule, today, limit: 1 } : skipToken,
  );
  const debouncedQuery = useDebouncedValue(filter.query.trim(), DOWNLOAD_DELAY_MS);
  const olderOrders = useOlderOrders(buildDownloadQuery({ ...filter, query: debouncedQuery }));

  return {
    filter,
    changeFilter: (changes) => {
      setFilter({ ...filter, ...changes });
      setLimit(PAGE_SIZE);
    },
    isSearching,
    entries,
    hasMoreEntries,
    readFirstEntry: async () => (await dispatch(readOrders({ ...filter, today, limit: 1 })))[0],
    showAllEntries: async () => {
      const allEntries = await dispatch(readOrders({ ...filter, today }));
      if (hasMoreEntries) setLimit(allEntries.length + PAGE_SIZE);
      return allEntries;
    },
    counts,
    localQuery,
    otherModule,
    hasOtherModuleOrders: otherModuleEntries.length > 0,
    olderOrders,
    showNextPage: () => {
      if (hasMoreEntries) setLimit(limit + PAGE_SIZE);
      if (entries.length >= PAGE_SIZE) olderOrders.downloadNextPage();
    },
  };
}
