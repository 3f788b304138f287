import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, Notice } from '../../components';
import type { UnappliedPayment } from '../../domain/accounts';
import { sumMoney } from '../../domain/money';
import { useFormat } from '../../i18n';
import { useDescribeEvent } from '../orders/useDescribeEvent';

interface UnappliedPaymentNoticeProps {
  payments: UnappliedPayment[];
  action?: Action;
}

export function UnappliedPaymentNotice({ payments, action }: UnappliedPaymentNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const describeEvent = useDescribeEvent();
  if (payments.length === 0) return null;
  const amount = formatMoney(sumMoney(payments.map((payment) => payment.amount)));
  return (
    <Notice
      tone="warning"
      title={t('collection.alreadyTaken', { amount })}
      message={[t('collection.awaitsAccounting'), ...payments.map(describeEvent)].join('\n')}
      action={action}
    />
  );
}
