import fc from 'fast-check';

import { convertKurusToMoney, parseTypedAmount } from '../../src/domain/money';
import { createFormatter } from '../../src/i18n';

const english = createFormatter('en', 'Europe/Istanbul');
const turkish = createFormatter('tr', 'Europe/Istanbul');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['1234567.89', '₺1,234,567.89', '₺1.234.567,89'],
  ['0.00', '₺0.00', '₺0,00'],
  ['-100.50', '-₺100.50', '-₺100,50'],
])('the amount %s is %s in English and %s in Turkish', (amount, expectedEnglish, expectedTurkish) => {
  expect([english.formatMoney(amount), turkish.formatMoney(amount)]).toEqual([
    expectedEnglish,
    expectedTurkish,
  ]);
});

test('a compact amount omits only a fraction of zero', () => {
  expect(english.formatMoney('184320.00', { isCompact: true })).toBe('₺184,320');
  expect(english.formatMoney('710.80', { isCompact: true })).toBe('₺710.80');
});

test('a formatted amount parses back to itself', () => {
  fc.assert(
    fc.property(fc.nat(999_999_999), fc.constantFrom(english, turkish), (kurus, formatter) => {
      const amount = convertKurusToMoney(kurus);
      expect(parseTypedAmount(formatter.formatAmountInput(amount))).toBe(amount);
      expect(parseTypedAmount(formatter.formatMoney(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('an area has at most two decimals', () => {
  expect([english.formatArea(6), turkish.formatArea(12.075)]).toEqual(['6 m²', '12,08 m²']);
});

test("an instant is shown in the business's time zone", () => {
  expect(english.formatDateTime('2027-01-10T21:30:00Z')).toBe('Tomorrow, 00:30');
});

test('a date of another year shows its year', () => {
  expect([turkish.formatDate('2027-02-07'), turkish.formatDate('2026-12-07')]).toEqual([
    '7 Şub',
    '7 Ara 2026',
  ]);
});

test('upper case follows the language', () => {
  expect([english.convertToUpperCase('items'), turkish.convertToUpperCase('sipariş alındı')]).toEqual([
    'ITEMS',
    'SİPARİŞ ALINDI',
  ]);
});

test.each([
  [49.96, '50 MB'],
  [10_752, '10,5 GB'],
])('a storage size of %d MB reads %s', (sizeMb, expected) => {
  expect(turkish.formatStorageSize(sizeMb)).toBe(expected);
});
