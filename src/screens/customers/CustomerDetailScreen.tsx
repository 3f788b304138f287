import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { StackRoute } from '../../types/navigation';
import { CustomerDetailPane } from './CustomerDetailPane';

export function CustomerDetailScreen(): ReactNode {
  const navigation = useNavigation();
  const route = useRoute<StackRoute<'CustomerDetail'>>();
  const { customerId } = route.params;
  return <CustomerDetailPane key={customerId} customerId={customerId} onBack={navigation.goBack} />;
}
