import { ORDER_RULES } from '../../src/domain/mutations/orderRules';
import { buildStageMutations } from '../../src/domain/plant/stageAdvance';
import { buildItem, buildOrder, buildUser } from '../support/records';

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

test('a queued delivery leaves out a carpet that is pulled after it', () => {
  const order = buildOrder({ stage: 'distribution', items: [buildItem({ status: 'loaded' })] });
  const [{ payload }] = buildStageMutations(order, 'delivered');
  const pulledOrder = { ...order, items: [...order.items, buildItem({ status: 'received' })] };
  const context = { mutationId: 'move', occurredAt: '2027-01-10T09:00:00Z', user: buildUser() };

  const { items } = ORDER_RULES['order.change_stage'].update(pulledOrder, payload, context);

  expect(items.map(({ status }) => status)).toEqual(['delivered', 'received']);
});

test('a delivery does not name a carpet that was not collected', () => {
  const items = [buildItem({ status: 'loaded' }), buildItem({ status: 'notCollected' })];

  const mutations = buildStageMutations(buildOrder({ stage: 'distribution', items }), 'delivered');

  expect(mutations).toMatchObject([{ payload: { itemIds: [items[0].id] } }]);
});
