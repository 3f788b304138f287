import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useToast } from '../../../components';
import { hasPermission } from '../../../domain/permissions';
import type { Order } from '../../../domain/records';
import { useCurrentUser, useIsReadOnly } from '../../../store/session/sessionHooks';
import type { OrderList } from '../list/useOrderList';
import { BULK_ACTIONS, type BulkAction } from './bulkActions';

export interface OrderSelection {
  /** The actions of the user's role. Without any, orders cannot be selected. */
  actions: BulkAction[];
  isActive: boolean;
  /** Only those that the list shows, so that no action changes an order that a filter hides. */
  orders: Order[];
  isEverythingSelected: boolean;
  /** Starts selecting, or clears the selection. */
  selectNone: () => void;
  /** Also selects the matches that the list has not loaded yet. */
  selectAll: () => Promise<void>;
  toggleOrder: (orderId: string) => void;
  endSelection: () => void;
}

export function useOrderSelection({ entries, hasMoreEntries, showAllEntries }: OrderList): OrderSelection {
  const { showError } = useToast();
  const { role } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const actions = BULK_ACTIONS.filter(({ permission }) => !isReadOnly && hasPermission(role, permission));
  const isActive = selectedIds !== null && actions.length > 0;
  const orders = entries.map(({ order }) => order).filter(({ id }) => selectedIds?.has(id));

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
    isEverythingSelected: !hasMoreEntries && orders.length === entries.length,
    selectNone: () => setSelectedIds(new Set()),
    selectAll: () =>
      showAllEntries().then(
        (allEntries) => setSelectedIds(new Set(allEntries.map(({ order }) => order.id))),
        showError,
      ),
    toggleOrder: (orderId) =>
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (!ids.delete(orderId)) ids.add(orderId);
        return ids;
      }),
    endSelection: () => setSelectedIds(null),
  };
}
