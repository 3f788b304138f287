import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Screen, SplitView, useToast } from '../../../components';
import { FocusRegion } from '../../../components/FocusRegion';
import { useRegionFocus } from '../../../containers/useRegionFocus';
import { usePushParams } from '../../../containers/usePushParams';
import { useCanWrite } from '../../../store/session/sessionHooks';
import type { TabRoute } from '../../../types/navigation';
import { BulkActionButtons } from '../bulk/SelectionControls';
import { OrderDetailPane } from '../detail/OrderDetailPane';
import { GroupChips, GroupTiles, ModuleTabs, OrderSearchField } from './OrderFilters';
import { BusinessNotices, OtherModuleNotice } from './OrderListNotices';
import { OrderRows, type OrdersLayoutProps } from './OrderRows';
import { useOrdersHeader } from './useOrdersHeader';

/** The office dashboard: the search and the filters above the list, and the open order beside it. */
export function WideOrdersLayout(props: OrdersLayoutProps): ReactNode {
  const { list, selection, onCreate } = props;
  const { t } = useTranslation();
  const { showError } = useToast();
  const pushParams = usePushParams<{ orderId: string }>();
  const openOrderId = useRoute<TabRoute<'Orders'>>().params?.orderId;
  const { regionRef, focusRegion } = useRegionFocus(openOrderId);
  const canCreate = useCanWrite('editOrders') && !selection.isActive;

  function openOrder(orderId: string) {
    if (orderId === openOrderId) focusRegion();
    else pushParams({ orderId });
  }

  async function openFirstMatch() {
    const entry = await list.readFirstEntry();
    if (entry) openOrder(entry.order.id);
  }

  const headerProps = useOrdersHeader(
    selection,
    <>
      <View className="max-w-md flex-[2]">
        <OrderSearchField list={list} onSubmit={() => void openFirstMatch().catch(showError)} />
      </View>
      {canCreate && <Button label={t('orders.newOrder')} icon="add" size="small" onPress={onCreate} />}
    </>,
  );

  return (
    <Screen {...headerProps} scrolls={false} isFullWidth>
      <View className="flex-row items-center gap-5 border-b border-control bg-card px-5 py-1.5">
        {selection.isActive ? (
          <View className="flex-1">
            <BulkActionButtons selection={selection} />
          </View>
        ) : (
          <>
            <View className="w-64">
              <ModuleTabs list={list} />
            </View>
            <View className="flex-1">
              <GroupChips list={list} />
            </View>
          </>
        )}
      </View>
      <SplitView
        list={
          <OrderRows
            {...props}
            openOrderId={openOrderId}
            onOpen={openOrder}
            header={
              <View className="gap-3 pb-2 pt-3">
                <BusinessNotices list={list} />
                <GroupTiles list={list} />
                <OtherModuleNotice list={list} />
              </View>
            }
          />
        }
        detail={
          <FocusRegion ref={regionRef} className="flex-1">
            {openOrderId ? (
              <OrderDetailPane key={openOrderId} orderId={openOrderId} />
            ) : (
              <EmptyState
                icon="receipt-outline"
                tone="neutral"
                title={t('orders.selectTitle')}
                message={t('orders.selectMessage')}
              />
            )}
          </FocusRegion>
        }
      />
    </Screen>
  );
}
