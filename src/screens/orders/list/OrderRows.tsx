import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, SectionLabel } from '../../../components';
import { VirtualList } from '../../../components/list/VirtualList';
import { OrderCard } from '../../../components/OrderCard';
import { ListPlaceholder } from '../../../containers/ListPlaceholder';
import { OlderOrdersStatus } from '../../../containers/orders/OlderOrdersStatus';
import { getLocalDate, type LocalDate } from '../../../domain/dates';
import { useFormat } from '../../../i18n';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useBusiness } from '../../../store/session/sessionHooks';
import { usePullToRefresh } from '../../../store/sync/syncHooks';
import { layout } from '../../../theme';
import { SelectButton } from '../bulk/SelectionControls';
import type { OrderSelection } from '../bulk/useOrderSelection';
import { EmptyOrders } from './EmptyOrders';
import type { OrderList } from './useOrderList';

export interface OrdersLayoutProps {
  list: OrderList;
  selection: OrderSelection;
  onCreate: () => void;
}

interface OrderRowsProps extends OrdersLayoutProps {
  header: ReactElement;
  openOrderId?: string;
  onOpen: (orderId: string) => void;
}

interface OrderRow {
  entry: OrderEntry;
  /** Set on the first order of each day. */
  headerDate: LocalDate | null;
}

function addDayHeaders(entries: OrderEntry[], timeZone: string): OrderRow[] {
  const dates = entries.map(({ order }) => getLocalDate(order.createdAt, timeZone));
  return entries.map((entry, index) => ({
    entry,
    headerDate: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
  }));
}

export function OrderRows({
  list,
  selection,
  header,
  openOrderId,
  onOpen,
  onCreate,
}: OrderRowsProps): ReactNode {
  const { formatRelativeDate } = useFormat();
  const { timeZone } = useBusiness();
  const pullToRefresh = usePullToRefresh();

  function renderRow({ item: { entry, headerDate }, index }: { item: OrderRow; index: number }) {
    const orderId = entry.order.id;
    return (
      <View className="pb-3">
        {headerDate && (
          <View className="flex-row items-center justify-between pb-2 pt-1">
            <SectionLabel label={formatRelativeDate(headerDate)} />
            {index === 0 && <SelectButton selection={selection} />}
          </View>
        )}
        <OrderCard
          {...entry}
          isSelected={!selection.isActive && orderId === openOrderId}
          isChecked={selection.isActive ? selection.orders.includes(entry.order) : undefined}
          onPress={() => (selection.isActive ? selection.toggleOrder(orderId) : onOpen(orderId))}
          onLongPress={selection.actions.length > 0 ? () => selection.toggleOrder(orderId) : undefined}
        />
      </View>
    );
  }

  return (
    <VirtualList
      data={addDayHeaders(list.entries, timeZone)}
      keyExtractor={({ entry }) => entry.order.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <ListPlaceholder query={list.localQuery}>
          <EmptyOrders list={list} onCreate={onCreate} />
        </ListPlaceholder>
      }
      ListFooterComponent={<OlderOrdersStatus {...list.olderOrders} />}
      onEndReached={list.showNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      {...pullToRefresh}
    />
  );
}
