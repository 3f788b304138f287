import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel } from '../../../components';
import { PaymentRow } from '../../../containers/payment/PaymentRow';
import type { Order } from '../../../domain/records';

export function PaymentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  if (order.payments.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('orderDetail.payments')} className="-mb-1 mt-1" />
      <ListCard>
        {order.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
    </>
  );
}
