import { buildDateMutations } from '../../src/domain/orderDates';
import { buildItem, buildOrder } from '../support/records';

function listPayloads(orderFields, field, date) {
  const order = buildOrder({ id: 'order', pickupDate: '2027-01-10', ...orderFields });
  return buildDateMutations(order, field, date).map(({ payload }) => payload);
}

test('a pickup that moves up to the delivery date keeps that date', () => {
  expect(listPayloads({ deliveryDate: '2027-01-12' }, 'pickupDate', '2027-01-12')).toEqual([
    { id: 'order', pickupDate: '2027-01-12' },
  ]);
});

test('a pickup that moves past the delivery date clears that date', () => {
  expect(listPayloads({ deliveryDate: '2027-01-12' }, 'pickupDate', '2027-01-13')).toEqual([
    { id: 'order', pickupDate: '2027-01-13', deliveryDate: null },
  ]);
});

test('the pickup date of a collected order stays', () => {
  expect(listPayloads({ stage: 'washing' }, 'pickupDate', '2027-01-13')).toEqual([]);
});

test('a delivery cannot precede the pickup', () => {
  expect(listPayloads({}, 'deliveryDate', '2027-01-09')).toEqual([]);
});

test.each([
  ['delivered', 0],
  ['ready', 1],
])('a delivered order with a %s item gives %i delivery date mutations', (status, expectedCount) => {
  const orderFields = { stage: 'delivered', items: [buildItem({ status })] };

  expect(listPayloads(orderFields, 'deliveryDate', '2027-01-13')).toHaveLength(expectedCount);
});
