import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { compareMoney, isPositiveMoney, parseTypedAmount } from '../../domain/money';
import { parsePhoneNumber } from '../../domain/phone';

const MAX_NAME_LENGTH = 120;
const MAX_AMOUNT = '9999999.99';
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

/** Each rule takes the text of a field, and yields the value that the API expects. */
type TextRule = StringSchema<string>;

export function buildTextRule(
  t: TFunction,
  { isRequired = true, maxLength = MAX_NAME_LENGTH } = {},
): TextRule {
  const rule = string()
    .trim()
    .defined()
    .max(maxLength, t('validation.tooLong', { max: maxLength }));
  return isRequired ? rule.required(t('validation.required')) : rule;
}

export function buildEmailRule(t: TFunction): TextRule {
  return string()
    .trim()
    .required(t('validation.email'))
    .matches(/^[!-?A-~]+@[^\s@.]+(\.[^\s@.]+)+$/, t('validation.email'));
}

export function buildNewPasswordRule(t: TFunction): TextRule {
  return string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, t('validation.passwordTooShort', { min: MIN_PASSWORD_LENGTH }))
    .test(
      'size',
      t('validation.passwordTooLong', { max: MAX_PASSWORD_BYTES }),
      (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    );
}

/** Yields E.164, or "" for an optional field that is empty. */
export function buildPhoneRule(t: TFunction, { isRequired = true } = {}): TextRule {
  return string()
    .trim()
    .defined()
    .transform((text: string) => parsePhoneNumber(text) ?? text)
    .test('phone', t('validation.phone'), (phone) =>
      phone === '' ? !isRequired : parsePhoneNumber(phone) !== null,
    );
}

/** Yields a decimal string with two places, or "" for an optional field that is empty. */
export function buildAmountRule(
  t: TFunction,
  { isRequired = true, allowsZero = false, maxAmount = MAX_AMOUNT } = {},
): TextRule {
  return string()
    .trim()
    .defined()
    .transform((text: string) => parseTypedAmount(text) ?? text)
    .test('amount', (text, { createError }) => {
      if (text === '' && !isRequired) return true;
      const amount = parseTypedAmount(text);
      if (amount === null) return createError({ message: t('validation.amount') });
      if (compareMoney(amount, maxAmount) > 0)
        return createError({ message: t('validation.amountTooLarge') });
      return (
        allowsZero || isPositiveMoney(amount) || createError({ message: t('validation.positiveAmount') })
      );
    });
}
