import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, SectionLabel, Text } from '../../components';
import { PaymentRow } from '../../containers/payment/PaymentRow';
import { formatOrderNumber } from '../../i18n/orderText';
import type { OrderEntry } from '../../storage/orderQueries';
import { useIncrementalRows } from './useIncrementalRows';

export function PaymentHistorySection({ entries }: { entries: OrderEntry[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visibleRows, showMore } = useIncrementalRows(
    entries
      .flatMap(({ order }) => order.payments.map((payment) => ({ order, payment })))
      .sort((left, right) => Date.parse(right.payment.at) - Date.parse(left.payment.at)),
  );

  return (
    <>
      <SectionLabel label={t('customers.paymentHistory')} className="-mb-1 mt-1" />
      {visibleRows.length === 0 ? (
        <Text variant="small" color="muted">
          {t('customers.noPayments')}
        </Text>
      ) : (
        <ListCard>
          {visibleRows.map(({ order, payment }) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              caption={formatOrderNumber(t, order)}
              onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            />
          ))}
          {showMore && (
            <Button label={t('customers.showMorePayments')} variant="text" size="small" onPress={showMore} />
          )}
        </ListCard>
      )}
    </>
  );
}
