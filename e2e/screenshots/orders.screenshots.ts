import type { BusinessApi } from '../support/BusinessApi';
import { expect, getSampleCredentials, test } from './fixtures';

async function findOrderOutForDelivery(api: BusinessApi) {
  const { items } = await api.call<{ items: Awaited<ReturnType<BusinessApi['listOrders']>> }>(
    'GET',
    '/orders?stage=distribution&module=carpet',
  );
  return items.sort((left, right) => right.items.length - left.items.length)[0];
}

test('orders', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders');
  const orderCards = page.getByRole('button', { name: /#\d+/ });
  await expect(orderCards.first()).toBeVisible();
  await captureScreen('list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('common.noResults'))).toBeVisible();
  await captureScreen('list-no-results');

  await page.getByRole('button', { name: t('orders.showAll') }).click();
  await page.getByRole('radio', { name: t('stages.distribution') }).click();
  await orderCards
    .filter({ hasText: t('stages.distribution') })
    .first()
    .click();
  await expect(page.getByRole('button', { name: t('orderDetail.call') })).toBeVisible();
  await captureScreen('selected');
});

test('order detail and its sheets', async ({ page, t, api, openApp, captureScreen }) => {
  const order = await findOrderOutForDelivery(api);
  await openApp(`orders/${order.id}`);
  await page.getByRole('button', { name: t('paymentSheet.title') }).click();
  await captureScreen('payment');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: order.items[0].labelCode }).click();
  await captureScreen('item');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByText(t('orderDetail.created')).scrollIntoViewIfNeeded();
  await captureScreen('history');

  await page.getByRole('button', { name: t('common.more') }).click();
  await captureScreen('actions');
});

test('new order', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders/new', getSampleCredentials('callcenter'));
  await page.getByRole('searchbox').fill('ay');
  const match = page.getByRole('button', { name: /05\d\d \d{3}/ }).first();
  await expect(match).toBeVisible();
  await captureScreen('new-search');

  await match.click();
  const addChips = page.getByRole('button').filter({ hasText: /^\+ / });
  await addChips.nth(0).click();
  await addChips.nth(1).click();
  await page
    .getByRole('button', { name: t('orderItems.measureLater') })
    .first()
    .click();
  await page.getByLabel(t('orderItems.width'), { exact: true }).fill('200');
  await page.getByLabel(t('orderItems.length'), { exact: true }).fill('300');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await captureScreen('new');
});
