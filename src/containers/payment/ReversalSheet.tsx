import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  BottomSheet,
  buildAmountRule,
  FormMoneyField,
  FormSegmentedControl,
  FormTextField,
  useToast,
} from '../../components';
import { getReversibleAmount } from '../../domain/collection';
import { getMinimumMoney, isPositiveMoney } from '../../domain/money';
import { getRefundDue } from '../../domain/orderSummary';
import type { Order, Payment, PaymentMethod } from '../../domain/records';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { useReversePaymentMutation } from '../../store/accounts/accountEndpoints';
import { useDescribeEvent } from '../orders/useDescribeEvent';
import { useSheetForm } from '../useSheetForm';
import { MethodField } from './fields';
import { buildNoteRule, isTypedAmountAtMost } from './paymentForm';
import { RemoteSaveFooter } from './RemoteSaveFooter';

const KINDS = ['reversal', 'refund'] as const;

interface ReversalFormValues {
  /** Made when the sheet opens, so that saving again after a lost response records nothing twice. */
  id: string;
  kind: (typeof KINDS)[number];
  amount: string;
  method: PaymentMethod;
  reason: string;
}

interface ReversalSheetProps {
  isVisible: boolean;
  order: Order;
  payment: Payment;
  onClose: () => void;
}

function getRefundCause({ isOpeningBalance, stage }: Order) {
  if (isOpeningBalance) return 'openingBalance';
  return stage === 'cancelled' ? 'cancelled' : 'overpaid';
}

export function ReversalSheet({ isVisible, order, payment, onClose }: ReversalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const describeEvent = useDescribeEvent();
  const [reversePayment] = useReversePaymentMutation();
  const maxAmount = getReversibleAmount(order, payment);
  const refundDue = getMinimumMoney(getRefundDue(order), maxAmount);
  const isRefundDue = isPositiveMoney(refundDue);

  async function saveReversal({ method, ...values }: ReversalFormValues) {
    await reversePayment({
      ...values,
      paymentId: payment.id,
      method: values.kind === 'refund' ? method : null,
    }).unwrap();
    showSuccess(t(`reversal.saved.${values.kind}`));
  }

  const sheetForm = useSheetForm<ReversalFormValues>({
    isVisible,
    initialValues: {
      id: createId(),
      kind: isRefundDue ? 'refund' : 'reversal',
      amount: formatAmountInput(isRefundDue ? refundDue : maxAmount),
      method: payment.method,
      reason: isRefundDue ? t(`reversal.reasons.${getRefundCause(order)}`) : '',
    },
    schema: object({
      amount: buildAmountRule(t).test('payment', t('errors.amount_exceeds_payment'), (text) =>
        isTypedAmountAtMost(text, maxAmount),
      ),
      reason: buildNoteRule(t, { isRequired: true }),
    }),
    onSubmit: saveReversal,
    onClose,
  });
  const { form } = sheetForm;
  const kind = useWatch({ control: form.control, name: 'kind' });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('reversal.title')}
      subtitle={`${formatMoney(payment.amount)} · ${describeEvent(payment)}`}
      onClose={sheetForm.handleClose}
      footer={
        <RemoteSaveFooter
          label={t(`reversal.save.${kind}`)}
          variant={kind === 'refund' ? 'primary' : 'danger'}
          sheetForm={sheetForm}
        />
      }
    >
      <FormSegmentedControl
        form={form}
        name="kind"
        label={t('reversal.kind')}
        hint={t(`reversal.${isRefundDue ? 'refundDueHints' : 'hints'}.${kind}`)}
        options={KINDS.map((value) => ({ value, label: t(`reversal.kinds.${value}`) }))}
      />
      <FormMoneyField form={form} name="amount" nextName="reason" label={t('paymentSheet.amount')} />
      {kind === 'refund' && <MethodField form={form} name="method" />}
      <FormTextField form={form} name="reason" label={t('reversal.reason')} />
    </BottomSheet>
  );
}
