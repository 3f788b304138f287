import type { TFunction } from 'i18next';
import { type AnyObjectSchema, object } from 'yup';

import { buildAmountRule, buildTextRule } from '../../components';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { compareMoney, type Money, parseTypedAmount } from '../../domain/money';
import type { PaymentMethod } from '../../domain/records';

export interface PaymentFormValues {
  amount: string;
  method: PaymentMethod;
  note: string;
}

export function buildPaymentSchema(t: TFunction, amountDue: Money): AnyObjectSchema {
  return object({
    amount: buildAmountRule(t).test('balance', t('errors.amount_exceeds_balance'), (text) => {
      const amount = parseTypedAmount(text);
      return amount === null || compareMoney(amount, amountDue) <= 0;
    }),
    note: buildTextRule(t, { isRequired: false, maxLength: MAX_NOTE_LENGTH }),
  });
}
