import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SectionLabel, Text } from '../../components';
import { OrderCard } from '../../components/OrderCard';
import { OlderOrdersStatus } from '../../containers/orders/OlderOrdersStatus';
import type { OlderOrders } from '../../containers/orders/useOlderOrders';
import type { OrderEntry } from '../../storage/orderQueries';
import { useIncrementalRows } from './useIncrementalRows';

interface CustomerOrdersSectionProps {
  entries: OrderEntry[];
  olderOrders: OlderOrders;
}

export function CustomerOrdersSection({ entries, olderOrders }: CustomerOrdersSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visibleRows, showMore } = useIncrementalRows(entries);

  return (
    <>
      <SectionLabel label={t('customers.orders')} className="-mb-1 mt-1" />
      {visibleRows.map((entry) => (
        <OrderCard
          key={entry.order.id}
          {...entry}
          showsCustomer={false}
          onPress={() => navigation.navigate('OrderDetail', { orderId: entry.order.id })}
        />
      ))}
      {entries.length === 0 && olderOrders.status === 'idle' && (
        <Text variant="small" color="muted">
          {t('customers.noOrders')}
        </Text>
      )}
      {showMore ? (
        <Button label={t('customers.showMoreOrders')} variant="text" size="small" onPress={showMore} />
      ) : (
        <OlderOrdersStatus {...olderOrders} />
      )}
    </>
  );
}
