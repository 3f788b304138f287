import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SplitView, useIsWide } from '../../components';
import { FocusRegion } from '../../components/FocusRegion';
import { useRegionFocus } from '../../containers/useRegionFocus';
import { usePushParams } from '../../containers/usePushParams';
import type { TabRoute } from '../../types/navigation';
import { CustomerDetailPane } from './CustomerDetailPane';
import { CustomerListPane } from './CustomerListPane';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushParams = usePushParams<{ customerId: string }>();
  const route = useRoute<TabRoute<'Customers'>>();
  const isWide = useIsWide();
  const selectedCustomerId = isWide ? route.params?.customerId : undefined;
  const { regionRef, focusRegion } = useRegionFocus(selectedCustomerId);

  function handleSelect(customerId: string) {
    if (!isWide) navigation.navigate('CustomerDetail', { customerId });
    else if (customerId === selectedCustomerId) focusRegion();
    else pushParams({ customerId });
  }

  return (
    <SplitView
      list={<CustomerListPane selectedCustomerId={selectedCustomerId} onSelect={handleSelect} />}
      detail={
        <FocusRegion ref={regionRef} className="flex-1">
          {selectedCustomerId ? (
            <CustomerDetailPane key={selectedCustomerId} customerId={selectedCustomerId} />
          ) : (
            <EmptyState
              icon="people-outline"
              tone="neutral"
              title={t('customers.selectTitle')}
              message={t('customers.selectMessage')}
            />
          )}
        </FocusRegion>
      }
    />
  );
}
