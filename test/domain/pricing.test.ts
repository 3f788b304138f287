import fc from 'fast-check';

import { convertKurusToMoney, convertMoneyToKurus } from '../../src/domain/money';
import { calculateLineTotal, calculateOrderAmounts, validatePricedItem } from '../../src/domain/pricing';
import lineTotals from '../cases/line_totals.json';
import { buildItem, buildPayment } from '../support/records';

const validCases = lineTotals.filter(({ expected }) => expected !== null);
const invalidCases = lineTotals.filter(({ expected }) => expected === null);

test.each(validCases)('the line total of %j is as expected', (item) => {
  expect(calculateLineTotal(item)).toBe(item.expected);
});

test.each(validCases)('the item %j is accepted', (item) => {
  expect(() => validatePricedItem(item)).not.toThrow();
});

test.each(invalidCases)('the item %j is refused with the name of the field', (item) => {
  expect(() => validatePricedItem(item)).toThrow(/^(widthCm|lengthCm|pieces|unitPrice)=/);
});

test('a line total equals integer arithmetic rounded half-up', () => {
  const sizeCm = fc.integer({ min: 10, max: 2000 });
  fc.assert(
    fc.property(sizeCm, sizeCm, fc.integer({ min: 0, max: 999_999 }), (widthCm, lengthCm, priceKurus) => {
      const unitPrice = convertKurusToMoney(priceKurus);

      const lineTotal = calculateLineTotal({ pricing: 'perM2', widthCm, lengthCm, unitPrice });

      expect(convertMoneyToKurus(lineTotal)).toBe(
        Math.floor((widthCm * lengthCm * priceKurus + 5000) / 10_000),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each(['perM2', 'perPiece'])('a %s item that was not collected adds 0', (pricing) => {
  expect(calculateLineTotal(buildItem({ pricing, pieces: 1, status: 'notCollected' }))).toBe('0.00');
});

test('discounts never bring the total below 0', () => {
  const amounts = calculateOrderAmounts({
    items: [buildItem()],
    discounts: [{ amount: '400.00' }],
    payments: [],
  });

  expect(amounts.total).toBe('0.00');
});

test('a reversal lowers the paid amount', () => {
  const payments = [buildPayment({ amount: '100.00' }), buildPayment({ amount: '-40.00' })];

  expect(calculateOrderAmounts({ items: [buildItem()], discounts: [], payments })).toEqual({
    total: '300.00',
    paid: '60.00',
    balance: '240.00',
  });
});
