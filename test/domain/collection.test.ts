import fc from 'fast-check';

import { calculateChangePercent, getPeriodDates } from '../../src/domain/accounts';
import { allocateAmount, calculateDiscountAllowance, sumAmountsDue } from '../../src/domain/collection';
import { getLocalDate } from '../../src/domain/dates';
import { convertKurusToMoney, getMinimumMoney, isNegativeMoney, sumMoney } from '../../src/domain/money';
import reportPeriodCases from '../cases/report_periods.json';
import { buildItem, buildOrder } from '../support/records';

function buildOrderWorth(unitPrice: string, fields = {}) {
  return buildOrder({ items: [buildItem({ pricing: 'perPiece', pieces: 1, unitPrice })], ...fields });
}

test('an amount settles the oldest order first and skips a cancelled one', () => {
  const orders = [
    buildOrderWorth('200.00', { number: 3, createdAt: '2027-01-03T10:00:00Z' }),
    buildOrderWorth('90.00', { number: 1, createdAt: '2027-01-01T10:00:00Z', stage: 'cancelled' }),
    buildOrderWorth('368.15', { number: 2, createdAt: '2027-01-02T10:00:00Z' }),
  ];

  expect(
    allocateAmount(orders, '400.00').map(({ order, amount, rest }) => [order.number, amount, rest]),
  ).toEqual([
    [2, '368.15', '0.00'],
    [3, '31.85', '168.15'],
  ]);
});

test.each([
  ['200.00', ['0.00', '200.00']],
  ['250.00', ['50.00', '200.00']],
])('of %s, an order whose payment waits for accounting gets only the excess', (amount, expectedShares) => {
  const orders = [
    buildOrderWorth('300.00', {
      createdAt: '2027-01-01T10:00:00Z',
      unappliedPayments: [{ amount: '300.00' }],
    }),
    buildOrderWorth('200.00', { createdAt: '2027-01-02T10:00:00Z' }),
  ];

  expect(allocateAmount(orders, amount).map((allocation) => allocation.amount)).toEqual(expectedShares);
});

test('money that waits for accounting is not left over for a discount', () => {
  const order = buildOrderWorth('500.00', { unappliedPayments: [{ amount: '300.00' }] });

  expect(allocateAmount([order], '200.00')).toMatchObject([{ rest: '0.00' }]);
});

test('the shares add up to the amount, and no order is overpaid', () => {
  const money = fc.integer({ min: 0, max: 9_999_999 }).map(convertKurusToMoney);
  fc.assert(
    fc.property(fc.array(money, { maxLength: 6 }), money, (totals, typedAmount) => {
      const orders = totals.map((total) => buildOrderWorth(total));
      const amount = getMinimumMoney(typedAmount, sumAmountsDue(orders));

      const allocations = allocateAmount(orders, amount);

      expect(sumMoney(allocations.map((allocation) => allocation.amount))).toBe(amount);
      expect(allocations.filter(({ rest }) => isNegativeMoney(rest))).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('earlier discounts count against the limit', () => {
  expect(calculateDiscountAllowance(buildOrder({ discounts: [{ amount: '12.50' }] }), 10)).toBe('17.50');
});

test.each(reportPeriodCases)('$paidAt is in the week from $expected.weekStart', ({ paidAt, expected }) => {
  const day = getLocalDate(paidAt, 'Europe/Istanbul');

  expect({
    day,
    weekStart: getPeriodDates('week', day).startDate,
    month: getPeriodDates('month', day).startDate.slice(0, 7),
  }).toEqual(expected);
});

test.each([
  ['112.00', '100.00', 12],
  ['50.00', '200.00', -75],
  ['50.00', '0.00', null],
  ['1099.00', '100.00', 999],
  ['1100.00', '100.00', null],
])('%s against %s is a change of %s percent', (current, previous, expectedPercent) => {
  expect(calculateChangePercent(current, previous)).toBe(expectedPercent);
});
