import { OrderDetailScreen } from '../../../src/screens/orders/OrderDetailScreen';
import { flushLocalData } from '../../support/interactions';
import { buildCustomer, buildOrder, buildPriceItem } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

export const woolPrice = buildPriceItem({ kind: 'Wool', unitPrice: '135.00' });

/** Renders the detail of `buildOrder(orderFields)`. */
export async function renderOrderDetail(orderFields = {}, { customer = buildCustomer(), ...options } = {}) {
  const order = buildOrder(orderFields);
  const records = { customers: [customer], orders: [order], priceItems: [woolPrice] };
  const app = await renderScreen(OrderDetailScreen, { records, params: { orderId: order.id }, ...options });
  await flushLocalData();
  return { order, ...app };
}
