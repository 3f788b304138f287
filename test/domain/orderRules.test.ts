import { ORDER_RULES } from '../../src/domain/mutations/orderRules';
import { buildItem, buildOrder } from '../support/records';

function validateMove(orderFields, from, to) {
  const order = buildOrder(orderFields);
  return () => ORDER_RULES['order.change_stage'].validate({ orderId: order.id, from, to }, order);
}

test('an order with an unmeasured item cannot be delivered', () => {
  const orderFields = { stage: 'distribution', items: [buildItem({ widthCm: null, lengthCm: null })] };

  expect(validateMove(orderFields, 'distribution', 'delivered')).toThrow('has items without a size');
});

test('a move cannot skip a stage', () => {
  expect(validateMove({}, 'pickup', 'distribution')).toThrow('no move exists');
});

test('a move from a stage that the order has left is refused', () => {
  expect(validateMove({ stage: 'distribution' }, 'pickup', 'washing')).toThrow('not from=pickup');
});
