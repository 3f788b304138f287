import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, FloatingButton, Screen, SectionLabel } from '../../../components';
import { VirtualList } from '../../../components/list/VirtualList';
import { OrderCard } from '../../../components/OrderCard';
import { ListPlaceholder } from '../../../containers/ListPlaceholder';
import { NotificationBell } from '../../../containers/notifications/NotificationBell';
import { OlderOrdersStatus } from '../../../containers/orders/OlderOrdersStatus';
import { countDaysLeft, getLocalDate, type LocalDate } from '../../../domain/dates';
import { useFormat } from '../../../i18n';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useBusiness, useCanWrite } from '../../../store/session/sessionHooks';
import { usePullToRefresh } from '../../../store/sync/syncHooks';
import { layout } from '../../../theme';
import { ScanButton } from '../../plant/ScanButton';
import { SelectButton, SelectionFooter } from '../bulk/SelectionControls';
import { useOrderSelection } from '../bulk/useOrderSelection';
import { EmptyOrders } from './EmptyOrders';
import { OrderFilters } from './OrderFilters';
import { useOrderList } from './useOrderList';

interface OrderListPaneProps {
  selectedOrderId?: string;
  onSelect: (orderId: string) => void;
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

function useSubtitle(): string {
  const { t } = useTranslation();
  const { name, plan, trialEndsAt } = useBusiness();
  const count = countDaysLeft(trialEndsAt, new Date());
  return plan === 'trial' && count > 0 ? t('common.trialDaysLeft', { count }) : name;
}

export function OrderListPane({ selectedOrderId, onSelect }: OrderListPaneProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const { timeZone } = useBusiness();
  const canCreate = useCanWrite('editOrders');
  const list = useOrderList();
  const selection = useOrderSelection(list.entries);
  const pullToRefresh = usePullToRefresh();
  const subtitle = useSubtitle();
  const handleCreate = () => navigation.navigate('NewOrder', { module: list.filter.module });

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
          isSelected={!selection.isActive && orderId === selectedOrderId}
          isChecked={selection.isActive ? selection.orders.includes(entry.order) : undefined}
          onPress={() => (selection.isActive ? selection.toggle(orderId) : onSelect(orderId))}
          onLongPress={selection.actions.length > 0 ? () => selection.toggle(orderId) : undefined}
        />
      </View>
    );
  }

  return (
    <Screen
      title={t('tabs.orders')}
      subtitle={subtitle}
      actions={
        <>
          <ScanButton />
          <NotificationBell />
        </>
      }
      scrolls={false}
      floatingButton={canCreate && <FloatingButton label={t('orders.newOrder')} onPress={handleCreate} />}
      {...(selection.isActive && {
        title: t('selection.count', { count: selection.orders.length }),
        subtitle: t('selection.hint'),
        onBack: selection.end,
        actions: null,
        floatingButton: null,
        footer: <SelectionFooter selection={selection} />,
      })}
    >
      <VirtualList
        data={addDayHeaders(list.entries, timeZone)}
        keyExtractor={({ entry }) => entry.order.id}
        renderItem={renderRow}
        ListHeaderComponent={<OrderFilters list={list} />}
        ListEmptyComponent={
          <ListPlaceholder query={list.localQuery}>
            <EmptyOrders list={list} onCreate={handleCreate} />
          </ListPlaceholder>
        }
        ListFooterComponent={<OlderOrdersStatus {...list.olderOrders} />}
        onEndReached={list.showNextPage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        {...pullToRefresh}
      />
    </Screen>
  );
}
