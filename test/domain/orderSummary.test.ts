import {
  countItems,
  getAmountDue,
  getRefundDue,
  isOrderReady,
  isOrderToReturn,
} from '../../src/domain/orderSummary';
import { buildItem, buildOrder, buildPayment } from '../support/records';

function buildCancelledOrder(from, status = 'received') {
  return buildOrder({
    stage: 'cancelled',
    items: [buildItem({ status })],
    stageEvents: [{ from, to: 'cancelled' }],
  });
}

test('the item count adds pieces and leaves out items that were not collected', () => {
  const items = [
    buildItem(),
    buildItem({ pricing: 'perPiece', pieces: 3 }),
    buildItem({ status: 'notCollected' }),
  ];

  expect(countItems({ items })).toBe(4);
});

test('nothing is due on a cancelled order', () => {
  expect(getAmountDue(buildOrder({ stage: 'cancelled' }))).toBe('0.00');
});

test('the payments of a cancelled order are a refund due', () => {
  expect(getRefundDue(buildOrder({ stage: 'cancelled', payments: [buildPayment()] }))).toBe('100.00');
});

test('payments above the total are a refund due', () => {
  expect(getRefundDue(buildOrder({ payments: [buildPayment({ amount: '350.00' })] }))).toBe('50.00');
});

test.each([
  [['ready', 'loaded'], true],
  [['ready', 'notCollected'], true],
  [['ready', 'received'], false],
  [[], false],
])('an order in washing with items %j has ready=%s', (statuses, expected) => {
  const order = buildOrder({ stage: 'washing', items: statuses.map((status) => buildItem({ status })) });

  expect(isOrderReady(order)).toBe(expected);
});

test('an order cancelled in washing is to return', () => {
  expect(isOrderToReturn(buildCancelledOrder('washing'))).toBe(true);
});

test('an order cancelled before its pickup is not to return', () => {
  expect(isOrderToReturn(buildCancelledOrder('pickup'))).toBe(false);
});

test('an order cancelled before its pickup is to return once a carpet is racked', () => {
  expect(isOrderToReturn(buildCancelledOrder('pickup', 'ready'))).toBe(true);
});

test('a cancelled order whose items were handed back is not to return', () => {
  expect(isOrderToReturn(buildCancelledOrder('washing', 'delivered'))).toBe(false);
});

test.each([
  [['delivered', 'received'], true],
  [['delivered', 'ready'], true],
  [['delivered', 'notCollected'], false],
])('a delivered order with items %j has toReturn=%s', (statuses, expected) => {
  const order = buildOrder({ stage: 'delivered', items: statuses.map((status) => buildItem({ status })) });

  expect(isOrderToReturn(order)).toBe(expected);
});
