import Big from 'big.js';

/** A decimal string with two places, such as "1250.50". */
export type Money = string;

export const ZERO_MONEY: Money = '0.00';

/** Rounds half-up to whole kuruş. */
export function roundMoney(amount: Big.BigSource): Money {
  return new Big(amount).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

export function negateMoney(amount: Money): Money {
  return subtractMoney(ZERO_MONEY, amount);
}

/** Returns -1, 0 or 1 when `left` is less than, equal to or greater than `right`. */
export function compareMoney(left: Money, right: Money): number {
  return new Big(left).cmp(right);
}

export function isPositiveMoney(amount: Money): boolean {
  return compareMoney(amount, ZERO_MONEY) > 0;
}

export function isNegativeMoney(amount: Money): boolean {
  return compareMoney(amount, ZERO_MONEY) < 0;
}

export function getMinimumMoney(left: Money, right: Money): Money {
  return compareMoney(left, right) <= 0 ? left : right;
}

export function clampMoneyToZero(amount: Money): Money {
  return isNegativeMoney(amount) ? ZERO_MONEY : amount;
}

/** SQLite sums money as integers, because its REAL type is not exact. */
export function convertMoneyToKurus(amount: Money): number {
  return new Big(amount).times(100).toNumber();
}

export function convertKurusToMoney(kurus: number): Money {
  return roundMoney(new Big(kurus).div(100));
}

// A separator followed by three digits groups thousands; one followed by at most two starts the fraction.
const TYPED_AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** Parses an amount typed with Turkish or English separators. Returns null when `text` is not one amount. */
export function parseTypedAmount(text: string): Money | null {
  const compactText = text.replace(/\s/g, '').replace(/^(₺|TL|TRY)|(₺|TL|TRY)$/i, '');
  for (const pattern of TYPED_AMOUNT_PATTERNS) {
    const match = pattern.exec(compactText);
    if (match) {
      const [, integerPart = '', fractionPart = ''] = match;
      return roundMoney(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0`);
    }
  }
  return null;
}
