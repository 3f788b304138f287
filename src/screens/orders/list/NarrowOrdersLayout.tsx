import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton, Screen } from '../../../components';
import { useCanWrite, usePermission } from '../../../store/session/sessionHooks';
import { BulkActionButtons } from '../bulk/SelectionControls';
import { GroupChips, GroupTiles, ModuleTabs, OrderSearchField } from './OrderFilters';
import { BusinessNotices, OtherModuleNotice } from './OrderListNotices';
import { OrderRows, type OrdersLayoutProps } from './OrderRows';
import { useOrdersHeader } from './useOrdersHeader';

/** On a phone, the filters scroll with the list. */
export function NarrowOrdersLayout(props: OrdersLayoutProps): ReactNode {
  const { list, selection, onCreate } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = useCanWrite('editOrders') && !selection.isActive;
  // The office's empty state has its own button.
  const isModuleEmpty = list.localQuery.data?.length === 0 && !list.isSearching && !list.filter.group;
  const hasOwnButton = usePermission('seeAllOrders') && isModuleEmpty;

  return (
    <Screen
      {...useOrdersHeader(selection)}
      scrolls={false}
      floatingButton={
        canCreate && !hasOwnButton && <FloatingButton label={t('orders.newOrder')} onPress={onCreate} />
      }
      footer={selection.isActive && <BulkActionButtons selection={selection} />}
    >
      <OrderRows
        {...props}
        onOpen={(orderId) => navigation.navigate('OrderDetail', { orderId })}
        header={
          <View className="gap-3 pb-1 pt-3">
            <BusinessNotices list={list} />
            <ModuleTabs list={list} />
            <GroupTiles list={list} />
            <View className="gap-2">
              <OrderSearchField list={list} />
              <GroupChips list={list} />
            </View>
            <OtherModuleNotice list={list} />
          </View>
        }
      />
    </Screen>
  );
}
