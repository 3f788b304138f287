import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, SectionLabel } from '../../../components';
import { useDescribeEvent } from '../../../containers/orders/useDescribeEvent';
import { PaymentRow } from '../../../containers/payment/PaymentRow';
import { ReversalSheet } from '../../../containers/payment/ReversalSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { getReversibleAmount } from '../../../domain/collection';
import { isPositiveMoney } from '../../../domain/money';
import type { Order, Payment } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useCanWrite } from '../../../store/session/sessionHooks';

export function PaymentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const describeEvent = useDescribeEvent();
  const canReverse = useCanWrite('manageAccounts');
  const reversal = useSheetTarget<Payment>();
  if (order.payments.length === 0 && order.discounts.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('orderDetail.payments')} className="-mb-1 mt-1" />
      <ListCard>
        {order.payments.map((payment) => {
          const isReversible = canReverse && isPositiveMoney(getReversibleAmount(order, payment));
          return (
            <PaymentRow
              key={payment.id}
              payment={payment}
              hasChevron={isReversible}
              onPress={isReversible ? () => reversal.open(payment) : undefined}
            />
          );
        })}
        {order.discounts.map((discount) => (
          <ListRow
            key={discount.id}
            title={t('orderDetail.discount')}
            subtitle={[describeEvent(discount), discount.note].filter(Boolean).join('\n')}
            leading={<IconTile icon="pricetag-outline" tone="accent" />}
            value={formatMoney(discount.amount)}
          />
        ))}
      </ListCard>
      {reversal.target && (
        <ReversalSheet
          isVisible={reversal.isVisible}
          order={order}
          payment={reversal.target}
          onClose={reversal.close}
        />
      )}
    </>
  );
}
