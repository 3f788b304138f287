import { buildCustomer, buildItem, buildOrder, buildPriceItem, USER_ID } from '../../support/records';

export const UNMEASURED = { widthCm: null, lengthCm: null };

export const CANCELLED_IN_WASHING = {
  stage: 'cancelled',
  stageEvents: [
    {
      id: 'event',
      orderId: '',
      from: 'washing',
      to: 'cancelled',
      byUserId: USER_ID,
      at: '2027-01-05T09:00:00Z',
    },
  ],
};

/** Ayşe Yılmaz's order 1042 in washing, with one item for each of `itemFields`, and İsmail Kaya's 1043. */
export function buildPlantRecords(itemFields = [{}, {}], orderFields = {}) {
  const order = buildOrder({ stage: 'washing', items: itemFields.map(buildItem), ...orderFields });
  const otherCustomer = buildCustomer({ id: 'ismail', name: 'İsmail Kaya' });
  const otherOrder = buildOrder({
    number: 1043,
    stage: 'distribution',
    customerId: 'ismail',
    items: [buildItem(), buildItem()],
  });
  const records = {
    customers: [buildCustomer(), otherCustomer],
    orders: [order, otherOrder],
    priceItems: [buildPriceItem()],
  };
  return { order, records };
}

export function listPayloads(server) {
  return server.mutations.map(({ payload }) => payload);
}
