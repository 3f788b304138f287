import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, SearchField, Text } from '../../../components';
import type { RejectedPayment } from '../../../domain/accounts';
import { compareMoney } from '../../../domain/money';
import { getAmountDue } from '../../../domain/orderSummary';
import { useFormat } from '../../../i18n';
import { formatOrderNumber } from '../../../i18n/orderText';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useListOrdersQuery } from '../../../store/orders/orderEndpoints';

const MAX_ORDER_COUNT = 50;

interface OrderPickerSheetProps {
  isVisible: boolean;
  payment: RejectedPayment;
  onSelect: (entry: OrderEntry) => void;
  onClose: () => void;
}

function PayableOrders({ payment, onSelect }: Pick<OrderPickerSheetProps, 'payment' | 'onSelect'>) {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const [query, setQuery] = useState(payment.customerName ?? '');
  const entries = useListOrdersQuery({ query, today: getToday(), limit: MAX_ORDER_COUNT }).data?.filter(
    ({ order }) => order.number !== null && compareMoney(getAmountDue(order), payment.amount) >= 0,
  );

  return (
    <>
      <SearchField placeholder={t('rejectedPayments.search')} value={query} onChangeText={setQuery} />
      {entries?.map((entry) => (
        <ListRow
          key={entry.order.id}
          title={entry.customer?.name || t('orders.unknownCustomer')}
          subtitle={`${formatOrderNumber(t, entry.order)} · ${t(`stages.${entry.order.stage}`)}`}
          value={t('orders.amountDue', { amount: formatMoney(getAmountDue(entry.order)) })}
          valueColor="warning"
          onPress={() => onSelect(entry)}
        />
      ))}
      {entries?.length === 0 && (
        <Text color="muted" className="py-4 text-center">
          {t('rejectedPayments.noOrders', { amount: formatMoney(payment.amount) })}
        </Text>
      )}
    </>
  );
}

/** Offers the orders that can take the whole of a rejected payment, starting with its customer's. */
export function OrderPickerSheet({ isVisible, onClose, ...listProps }: OrderPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('rejectedPayments.resolutions.applied')}
      subtitle={formatMoney(listProps.payment.amount)}
      onClose={onClose}
    >
      <PayableOrders {...listProps} />
    </BottomSheet>
  );
}
