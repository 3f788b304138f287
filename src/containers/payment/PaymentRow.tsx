import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../components';
import { isNegativeMoney } from '../../domain/money';
import type { Payment } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useDescribeEvent } from '../orders/useDescribeEvent';
import { PAYMENT_METHOD_ICONS } from './PaymentMethodPicker';

interface PaymentRowProps {
  payment: Payment;
  /** The text under the amount, such as the order's number. */
  caption?: string;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function PaymentRow({ payment, caption, hasChevron, onPress }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const describeEvent = useDescribeEvent();
  const isReversal = isNegativeMoney(payment.amount);
  const methodName = t(`paymentMethods.${payment.method}`);
  const approvalText = payment.cardRef && `${t('cardCharge.approvalCode')} ${payment.cardRef}`;

  return (
    <ListRow
      title={isReversal ? `${t('orderDetail.reversal')} · ${methodName}` : methodName}
      subtitle={[describeEvent(payment), approvalText, payment.note].filter(Boolean).join('\n')}
      leading={
        <IconTile icon={PAYMENT_METHOD_ICONS[payment.method]} tone={isReversal ? 'danger' : 'success'} />
      }
      value={formatMoney(payment.amount)}
      valueColor={isReversal ? 'danger' : 'main'}
      valueCaption={caption}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  );
}
