import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SplitView, useIsWide } from '../../components';
import { usePushParams } from '../../containers/usePushParams';
import type { TabRoute } from '../../types/navigation';
import { OrderDetailPane } from './detail/OrderDetailPane';
import { OrderListPane } from './list/OrderListPane';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushParams = usePushParams<{ orderId: string }>();
  const route = useRoute<TabRoute<'Orders'>>();
  const isWide = useIsWide();
  const selectedOrderId = isWide ? route.params?.orderId : undefined;

  function handleSelect(orderId: string) {
    if (!isWide) navigation.navigate('OrderDetail', { orderId });
    else if (orderId !== selectedOrderId) pushParams({ orderId });
  }

  return (
    <SplitView
      list={<OrderListPane selectedOrderId={selectedOrderId} onSelect={handleSelect} />}
      detail={
        selectedOrderId ? (
          <OrderDetailPane key={selectedOrderId} orderId={selectedOrderId} />
        ) : (
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t('orders.selectTitle')}
            message={t('orders.selectMessage')}
          />
        )
      }
    />
  );
}
