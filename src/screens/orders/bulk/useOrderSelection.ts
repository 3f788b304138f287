import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { hasPermission } from '../../../domain/permissions';
import type { Order } from '../../../domain/records';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useCurrentUser, useIsReadOnly } from '../../../store/session/sessionHooks';
import { BULK_ACTIONS, type BulkAction } from './bulkActions';

export interface OrderSelection {
  /** The actions of the user's role. Without any, orders cannot be selected. */
  actions: BulkAction[];
  isActive: boolean;
  /** Only those that the list shows, so that no action changes an order that a filter hides. */
  orders: Order[];
  isEverythingSelected: boolean;
  /** Starts selecting, with exactly these orders. */
  select: (orderIds: string[]) => void;
  selectAll: () => void;
  toggle: (orderId: string) => void;
  end: () => void;
}

export function useOrderSelection(entries: OrderEntry[]): OrderSelection {
  const { role } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const actions = BULK_ACTIONS.filter(({ permission }) => !isReadOnly && hasPermission(role, permission));
  const isActive = selectedIds !== null && actions.length > 0;
  const orders = entries.map(({ order }) => order).filter(({ id }) => selectedIds?.includes(id));

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    actions,
    isActive,
    orders,
    isEverythingSelected: orders.length === entries.length,
    select: setSelectedIds,
    selectAll: () => setSelectedIds(entries.map(({ order }) => order.id)),
    toggle: (orderId) =>
      setSelectedIds((ids) =>
        ids?.includes(orderId) ? ids.filter((id) => id !== orderId) : [...(ids ?? []), orderId],
      ),
    end: () => setSelectedIds(null),
  };
}
