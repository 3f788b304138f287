import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { getReversibleAmount } from '../../domain/collection';
import { isPositiveMoney } from '../../domain/money';
import { getRefundDue } from '../../domain/orderSummary';
import type { Order, Payment } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useSheetTarget } from '../useSheetTarget';
import { ReversalSheet } from './ReversalSheet';
import { UnappliedPaymentNotice } from './UnappliedPaymentNotice';
import { useUnappliedPayments } from './useUnappliedPayments';

/** Refunds the latest payment first. The notice stays until nothing is left to refund. */
function RefundDueNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isVisible, target, open, close } = useSheetTarget<Payment>();
  const refundDue = getRefundDue(order);
  const payment = order.payments.filter((row) => isPositiveMoney(getReversibleAmount(order, row))).at(-1);
  return (
    <>
      {payment && isPositiveMoney(refundDue) && (
        <Notice
          icon="arrow-undo-outline"
          title={t('reversal.due', { amount: formatMoney(refundDue) })}
          action={{ label: t('reversal.refund'), onPress: () => open(payment) }}
        />
      )}
      {target && <ReversalSheet isVisible={isVisible} order={order} payment={target} onClose={close} />}
    </>
  );
}

/** The money of an order that waits for accounting: rejected payments and a refund due. */
export function OrderPaymentNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listUnappliedPayments = useUnappliedPayments();
  const canResolve = useCanWrite('manageAccounts');
  const reviewAction = {
    label: t('rejectedPayments.review'),
    onPress: () => navigation.navigate('RejectedPayments'),
  };
  return (
    <>
      <UnappliedPaymentNotice
        payments={listUnappliedPayments(order)}
        action={canResolve ? reviewAction : undefined}
      />
      {canResolve && <RefundDueNotice order={order} />}
    </>
  );
}
