import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  BottomSheet,
  Button,
  ErrorNotice,
  FormMoneyField,
  FormTextField,
  useToast,
} from '../../components';
import { parseTypedAmount } from '../../domain/money';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { getAmountDue } from '../../domain/orderSummary';
import type { Order } from '../../domain/records';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { useSheetForm } from '../useSheetForm';
import { AmountChips } from './AmountChips';
import { buildPaymentSchema, type PaymentFormValues } from './paymentForm';
import { PaymentMethodPicker } from './PaymentMethodPicker';

const METHODS = ['cash', 'transfer'] as const;

interface PaymentSheetProps {
  isVisible: boolean;
  orderId: string;
  subtitle?: string;
  /** Queued after the payment in the same transaction, such as the move to Delivered. */
  followingMutations?: MutationDraft[];
  /** A second button, such as one that finishes without a payment. */
  secondaryAction?: Action;
  onSaved?: () => void;
  onClose: () => void;
}

function OrderPaymentSheet({
  isVisible,
  order,
  subtitle,
  followingMutations = [],
  secondaryAction,
  onSaved,
  onClose,
}: PaymentSheetProps & { order: Order }) {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const amountDue = getAmountDue(order);

  async function savePayment({ amount, method, note }: PaymentFormValues) {
    await saveMutations([
      { type: 'payment.create', payload: { id: createId(), orderId: order.id, amount, method, note } },
      ...followingMutations,
    ]);
    showSuccess(t('paymentSheet.recorded', { amount: formatMoney(amount) }));
    onSaved?.();
  }

  const { form, saveError, isSaving, handleSubmit } = useSheetForm<PaymentFormValues>({
    isVisible,
    initialValues: { amount: formatAmountInput(amountDue), method: 'cash', note: '' },
    schema: buildPaymentSchema(t, amountDue),
    onSubmit: savePayment,
    onClose,
  });
  const [amountText, method] = useWatch({ control: form.control, name: ['amount', 'method'] });
  const amount = parseTypedAmount(amountText);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('paymentSheet.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button
            label={
              amount
                ? t('paymentSheet.recordAmount', { amount: formatMoney(amount) })
                : t('paymentSheet.record')
            }
            isLoading={isSaving}
            onPress={handleSubmit}
          />
          {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
        </>
      }
    >
      <FormMoneyField
        form={form}
        name="amount"
        size="large"
        label={t('paymentSheet.amount')}
        hint={t('paymentSheet.balance', { amount: formatMoney(amountDue) })}
      />
      <AmountChips
        amountDue={amountDue}
        value={amount}
        onChange={(chosenAmount) =>
          form.setValue('amount', formatAmountInput(chosenAmount), { shouldValidate: true })
        }
      />
      <PaymentMethodPicker
        methods={METHODS}
        value={method}
        onChange={(value) => form.setValue('method', value)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('common.note')}
        hidesLabel
        placeholder={t('common.note')}
      />
    </BottomSheet>
  );
}

export function PaymentSheet(props: PaymentSheetProps): ReactNode {
  const order = useGetOrderQuery(props.orderId).currentData?.order;
  return order ? <OrderPaymentSheet {...props} order={order} /> : null;
}
