import { randomBytes, randomUUID } from 'node:crypto';

import { getToday } from './support/BusinessApi';
import { expect, test } from './support/fixtures';

const ORDER_COUNT = 120;

test('the order list behind an open order does not render all of its rows', async ({
  page,
  api,
  openApp,
}) => {
  const { id: customerId, addresses } = await api.createCustomer();
  const now = new Date().toISOString();
  const fields = {
    customerId,
    addressId: addresses[0].id,
    module: 'carpet',
    pickupDate: getToday(),
    items: [],
  };
  const mutations = Array.from({ length: ORDER_COUNT }, () => ({
    id: randomUUID(),
    type: 'order.create',
    occurredAt: now,
    payload: { ...fields, id: randomUUID(), trackingToken: randomBytes(16).toString('base64url') },
  }));
  await api.call('POST', '/sync', { data: { sentAt: now, mutations } });
  await openApp();
  const orderCards = page.getByRole('button', { name: 'No items yet', includeHidden: true });
  await orderCards.first().click();

  await expect(page.getByRole('progressbar', { name: 'Stage' })).toBeVisible();
  await api.createOrder({ customer: await api.createCustomer({ name: 'Zeynep Demir' }) });
  await expect(page.getByText('Zeynep Demir')).toBeAttached();

  expect(await orderCards.count()).toBeLessThan(50);
});
