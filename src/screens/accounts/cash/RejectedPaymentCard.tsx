import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice } from '../../../components';
import { useDescribeEvent } from '../../../containers/orders/useDescribeEvent';
import type { RejectedPayment } from '../../../domain/accounts';
import { getErrorMessage, useFormat } from '../../../i18n';

interface RejectedPaymentCardProps {
  payment: RejectedPayment;
  onResolve?: () => unknown;
}

export function RejectedPaymentCard({ payment, onResolve }: RejectedPaymentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const describeEvent = useDescribeEvent();
  const navigation = useNavigation();
  const { orderId, orderNumber, customerName, cardRef } = payment;
  const names = [
    customerName || t('orders.unknownCustomer'),
    orderNumber && t('orders.number', { number: orderNumber }),
  ];
  const lines = [
    describeEvent(payment),
    cardRef && `${t('cardCharge.approvalCode')} ${cardRef}`,
    payment.note,
  ];

  return (
    <Card className="gap-3">
      <ListRow
        title={names.filter(Boolean).join(' · ')}
        subtitle={lines.filter(Boolean).join('\n')}
        value={formatMoney(payment.amount)}
        valueCaption={t(`paymentMethods.${payment.method}`)}
        className="!py-0"
        hasChevron={!!orderId}
        onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      />
      <Notice
        tone="warning"
        message={orderId ? getErrorMessage({ code: payment.errorCode }) : t('rejectedPayments.orderMissing')}
      />
      {onResolve && (
        <Button label={t('rejectedPayments.resolve')} variant="dark" size="small" onPress={onResolve} />
      )}
    </Card>
  );
}
