import type { Page } from '@playwright/test';

import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createDelivery, createPickup, locatePlant, VISITS } from './support/routes';

// The service worker lets the page reload offline.
test.use({ serviceWorkers: 'allow' });

function getStopNames(page: Page) {
  return page.getByTestId('stop-sequence').getByText(/^(Murat|Ayşe|Elif|İsmail|Sevgi) /);
}

test('acceptance check 9: Optimise reorders four stops and lists one as Unplaced', async ({
  page,
  api,
  openApp,
}) => {
  await locatePlant(api);
  for (const visit of Object.values(VISITS)) await createDelivery(api, visit);
  await openApp();
  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('tab', { name: 'Delivery' }).click();
  await expect(getStopNames(page)).toHaveText(['Murat Öztürk', 'Ayşe Yılmaz', 'Elif Şahin', 'İsmail Kaya']);

  await pressButton(page, 'Optimise');

  await expect(getStopNames(page)).toHaveText(['Murat Öztürk', 'Elif Şahin', 'Ayşe Yılmaz', 'İsmail Kaya']);
  await expect(page.getByText('About 3.4 km saved')).toBeVisible();
  await expect(page.getByTestId('unplaced-stops')).toContainText(/Unplaced · 1.*Sevgi Karaca/);
});

test('a route that is driven offline survives a restart and reaches the office', async ({
  page,
  context,
  api,
  openApp,
  openOtherDevice,
}) => {
  await locatePlant(api);
  const delivery = await createDelivery(api, VISITS.murat);
  const pickup = await createPickup(api, VISITS.ayse);
  await createPickup(api, VISITS.ismail);
  await openApp('routes');
  await expect(getStopNames(page)).toHaveCount(3);
  await pressButton(page, 'Start route');
  await page.getByRole('textbox', { name: 'Label code' }).fill(delivery.items[0].labelCode);
  await page.keyboard.press('Enter');
  await expect(page.getByText('1 of 1 loaded')).toBeVisible();
  await pressButton(page, 'Start route');
  await expect.poll(async () => (await api.getOrder(delivery.id)).stage).toBe('distribution');
  const officePage = await openOtherDevice('routes/plan');
  await expect(officePage.getByText('0 of 3 stops')).toBeVisible();
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');

  await context.setOffline(true);
  await pressButton(page, 'Done');
  await pressButton(page, 'Record ₺300.00');
  await expect(page.getByText('STOP 2 OF 3')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Done');
  await pressButton(page, 'Picked up 1 carpet');
  await expect(page.getByText('STOP 3 OF 3')).toBeVisible();
  await context.setOffline(false);

  await expect(officePage.getByText('2 of 3 stops')).toBeVisible();
  expect(await api.getOrder(delivery.id)).toMatchObject({ stage: 'delivered', paid: '300.00' });
  expect((await api.getOrder(pickup.id)).stage).toBe('washing');
});

test('a partial delivery from the driving screen leaves the other carpet on hand', async ({
  page,
  api,
  openApp,
  t,
}) => {
  const order = await createDelivery(api, VISITS.murat, 2);
  await openApp('routes');
  await pressButton(page, 'Start route');
  await expect(page.getByText('0 of 2 loaded')).toBeVisible();
  await pressButton(page, 'Start route');
  await pressButton(page, 'Start anyway');

  await pressButton(page, t('handOver.handOverSome'));
  await page.getByRole('checkbox', { name: /^1-1/ }).click();
  await pressButton(page, t('handOver.confirm.delivery', { selectedCount: 1, total: 2 }));
  await pressButton(page, 'Done');
  await pressButton(page, 'Leave the rest for later');
  await pressButton(page, 'Record ₺600.00');

  await expect(page.getByText('No stops left')).toBeVisible();
  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({
      stage: 'distribution',
      paid: '600.00',
      items: [{ status: 'delivered' }, { status: 'ready' }],
    });
});

test('an order assigned during the day joins the running route', async ({ page, api, openApp }) => {
  await createPickup(api, VISITS.murat);
  await openApp('routes');
  await pressButton(page, 'Start route');
  await expect.poll(() => api.call('GET', '/sync/changes')).toMatchObject({ routes: [{ state: 'running' }] });

  await createPickup(api, VISITS.elif, { driverId: api.tokens.user.id });

  await expect(page.getByText('A new stop has joined your route')).toBeVisible();
  await expect(getStopNames(page)).toHaveText(['Elif Şahin']);
});

test('the position at the door places an address', async ({ page, context, api, openApp }) => {
  const order = await createPickup(api, VISITS.sevgi);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.99, longitude: 29.05, accuracy: 10 });
  await openApp('routes');
  await pressButton(page, 'Start route');
  await expect(page.getByText('STOP 1 OF 1')).toBeVisible();
  await context.setGeolocation({ latitude: 41.0012, longitude: 29.0455, accuracy: 10 });

  await pressButton(page, 'Use my position');

  await expect
    .poll(async () => (await api.getCustomer(order.customerId)).addresses[0])
    .toMatchObject({ lat: 41.0012, lng: 29.0455, isApproximate: false });
});
