import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackRoute } from '../../types/navigation';
import { OrderDetailPane } from './detail/OrderDetailPane';

export function OrderDetailScreen(): ReactNode {
  const navigation = useNavigation();
  const route = useRoute<StackRoute<'OrderDetail'>>();
  const { orderId } = route.params;
  return <OrderDetailPane key={orderId} orderId={orderId} onBack={navigation.goBack} />;
}
