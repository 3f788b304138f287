import type { TFunction } from 'i18next';
import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';

import { buildAmountRule, buildTextRule } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { compareMoney, type Money, parseTypedAmount } from '../../domain/money';
import type { PaymentMethod } from '../../domain/records';

export interface PaymentFormValues {
  amount: string;
  method: PaymentMethod;
  /** The cash that the customer hands over. It only serves to show the change. */
  tendered: string;
  discountsRest: boolean;
  note: string;
}

export function buildNoteRule(t: TFunction, { isRequired = false } = {}): StringSchema<string> {
  return buildTextRule(t, { isRequired, maxLength: MAX_NOTE_LENGTH });
}

/** Text that is not an amount passes, because the amount rule reports it. */
export function isTypedAmountAtMost(text: string, maxAmount: Money | null): boolean {
  const amount = parseTypedAmount(text);
  return amount === null || maxAmount === null || compareMoney(amount, maxAmount) <= 0;
}

export function buildPaymentSchema(t: TFunction, amountDue: Money): AnyObjectSchema {
  const buildPaidAmountRule = (allowsZero: boolean) =>
    buildAmountRule(t, { allowsZero }).test('balance', t('errors.amount_exceeds_balance'), (text) =>
      isTypedAmountAtMost(text, amountDue),
    );
  return object({
    amount: string().when('discountsRest', ([discountsRest]) => buildPaidAmountRule(discountsRest === true)),
    tendered: string().when('method', {
      is: 'cash',
      then: () =>
        buildAmountRule(t, { isRequired: false }).test(
          'change',
          t('collection.tenderedTooLow'),
          (text, { parent }) =>
            isTypedAmountAtMost((parent as PaymentFormValues).amount, parseTypedAmount(text)),
        ),
    }),
    note: buildNoteRule(t),
  });
}
