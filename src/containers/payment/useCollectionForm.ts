import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { UnappliedPayment } from '../../domain/accounts';
import {
  allocateAmount,
  type Allocation,
  buildCollectionDrafts,
  getUncollectedAmount,
  isRestWithinLimit,
  sumAmountsDue,
} from '../../domain/collection';
import { AppError } from '../../domain/errors';
import { isPositiveMoney, type Money, parseTypedAmount, sumMoney, ZERO_MONEY } from '../../domain/money';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import type { Order, PaymentMethod } from '../../domain/records';
import { useFormat } from '../../i18n';
import { createId } from '../../platform/random';
import { useBusiness, usePermission } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { useSheetForm } from '../useSheetForm';
import { buildPaymentSchema, type PaymentFormValues } from './paymentForm';
import { useCardCharge } from './useCardCharge';
import { useUnappliedPayments } from './useUnappliedPayments';

export interface CollectionFormOptions {
  isVisible: boolean;
  orders: Order[];
  customerName: string;
  /** Queued after the payment in the same transaction, such as the move to Delivered. */
  followingMutations?: MutationDraft[];
  onSaved?: () => void;
  onClose: () => void;
}

interface CollectionForm extends ReturnType<typeof useSheetForm<PaymentFormValues>> {
  amountDue: Money;
  unappliedPayments: UnappliedPayment[];
  /** Null while the field holds no amount. */
  amount: Money | null;
  method: PaymentMethod;
  allocations: Allocation[];
  /** What stays due after `amount`. */
  rest: Money;
  canDiscountRest: boolean;
  discountsRest: boolean;
  chargesCard: boolean;
  approvalSheet: ReactElement | null;
}

export function useCollectionForm({
  isVisible,
  orders,
  customerName,
  followingMutations = [],
  onSaved,
  onClose,
}: CollectionFormOptions): CollectionForm {
  const { t } = useTranslation();
  const { formatAmountInput, formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const { discountLimitPercent } = useBusiness();
  const hasNoLimit = usePermission('giveUnlimitedDiscount');
  const saveMutations = useSaveMutations();
  const { startCharge, approvalSheet } = useCardCharge();
  const amountDue = sumAmountsDue(orders);
  const listUnappliedPayments = useUnappliedPayments();
  const payableOrders = orders.map((order) => ({
    ...order,
    unappliedPayments: listUnappliedPayments(order),
  }));
  const unappliedPayments = orders.flatMap(listUnappliedPayments);
  const uncollectedAmount = sumMoney(payableOrders.map(getUncollectedAmount));
  const isDiscountAllowed = (allocations: Allocation[]) =>
    hasNoLimit || isRestWithinLimit(allocations, discountLimitPercent);

  async function saveCollection(values: PaymentFormValues) {
    const { amount, method } = values;
    const allocations = allocateAmount(payableOrders, amount);
    if (values.discountsRest && !isDiscountAllowed(allocations)) {
      throw new AppError('discount_exceeds_limit', `the rest exceeds limitPercent=${discountLimitPercent}`);
    }
    const drafts = [...buildCollectionDrafts(allocations, values, createId), ...followingMutations];
    const hasPayment = isPositiveMoney(amount);
    if (hasPayment && method === 'card') await startCharge({ amount, customerName, drafts });
    else await saveMutations(drafts);
    showSuccess(
      hasPayment ? t('paymentSheet.recorded', { amount: formatMoney(amount) }) : t('collection.discounted'),
    );
    onSaved?.();
  }

  const sheetForm = useSheetForm<PaymentFormValues>({
    isVisible,
    initialValues: {
      amount: isPositiveMoney(uncollectedAmount) ? formatAmountInput(uncollectedAmount) : '',
      method: 'cash',
      tendered: '',
      discountsRest: false,
      note: '',
    },
    schema: buildPaymentSchema(t, amountDue),
    onSubmit: saveCollection,
    onClose,
  });
  const [amountText, method, discountsRest] = useWatch({
    control: sheetForm.form.control,
    name: ['amount', 'method', 'discountsRest'],
  });
  const amount = parseTypedAmount(amountText);
  const allocations = allocateAmount(payableOrders, amount ?? ZERO_MONEY);

  return {
    ...sheetForm,
    amountDue,
    unappliedPayments,
    amount,
    method,
    allocations,
    rest: sumMoney(allocations.map(({ rest }) => rest)),
    canDiscountRest: isDiscountAllowed(allocations),
    discountsRest,
    chargesCard: method === 'card' && amount !== ZERO_MONEY,
    approvalSheet,
  };
}
