import fc from 'fast-check';

import {
  convertKurusToMoney,
  convertMoneyToKurus,
  parseTypedAmount,
  subtractMoney,
  sumMoney,
} from '../../src/domain/money';
import typedAmounts from '../cases/typed_amounts.json';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const kurusAmount = fc.integer({ min: 0, max: 99_999_999_999 });

test.each(typedAmounts)('the typed amount "$input" is $expected', ({ input, expected }) => {
  expect(parseTypedAmount(input)).toBe(expected);
});

test.each([
  ['50,', '50.00'],
  [',5', '0.50'],
  ['250tl', '250.00'],
  ['1\u00a0250,50 ₺', '1250.50'],
  ['1.234.567,89', '1234567.89'],
  ['-5', null],
  ['1.25.0', null],
])('the typed amount "%s" is %s', (input, expected) => {
  expect(parseTypedAmount(input)).toBe(expected);
});

test.each(['tr-TR', 'en-US'])('an amount formatted for %s parses to itself', (locale) => {
  const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(kurusAmount, (kurus) => {
      expect(parseTypedAmount(format.format(kurus / 100))).toBe(convertKurusToMoney(kurus));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a sum equals the integer sum of its kuruş', () => {
  fc.assert(
    fc.property(fc.array(kurusAmount), (amounts) => {
      const sum = sumMoney(amounts.map(convertKurusToMoney));

      expect(convertMoneyToKurus(sum)).toBe(amounts.reduce((total, amount) => total + amount, 0));
    }),
    PROPERTY_OPTIONS,
  );
});

test('paying 200 and 168.15 of 368.15 leaves exactly 0.00', () => {
  expect(subtractMoney('368.15', sumMoney(['200.00', '168.15']))).toBe('0.00');
});
