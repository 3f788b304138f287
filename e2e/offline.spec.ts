import type { Page } from '@playwright/test';
import path from 'node:path';

import { ServerProcess } from '../test/support/ServerProcess';
import { BusinessApi } from './support/BusinessApi';
import { getButton } from './support/buttons';
import { waitPastDoubleTap } from './support/doubleTap';
import { expect, test as base } from './support/fixtures';
import { goOffline, takePayment } from './support/offline';
import { openAppAs } from './support/openApp';
import { addStaffMember } from './support/staff';

const DAY_MS = 86_400_000;

const test = base.extend<{ offlineOrderId: string }>({
  // An order of 300.00, open in a browser that has lost its network.
  offlineOrderId: async ({ page, api, t, openApp }, use) => {
    const order = await api.createOrder();
    await openApp(`orders/${order.id}`);
    await goOffline(page, t);
    await use(order.id);
  },
});

function getStage(page: Page) {
  return page.getByRole('progressbar', { name: 'Stage' });
}

async function confirmSignOut(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeHidden();
}

test('acceptance check 10: a stage change in airplane mode waits, and syncs on reconnecting', async ({
  page,
  context,
  api,
  offlineOrderId,
}) => {
  await getButton(page, 'Mark picked up').click();

  await expect(getButton(page, 'Offline · 1 change waiting')).toBeVisible();
  expect(await api.getOrder(offlineOrderId)).toMatchObject({ stage: 'pickup' });

  await context.setOffline(false);

  await expect.poll(() => api.getOrder(offlineOrderId)).toMatchObject({ stage: 'washing' });
  await expect(page.getByRole('button', { name: /Offline|waiting/ })).toBeHidden();
});

test('a driver who advanced offline an order that the office cancelled is told', async ({
  page,
  context,
  api,
  offlineOrderId,
}) => {
  await getButton(page, 'Mark picked up').click();
  await api.changeStages(offlineOrderId, 'cancelled');

  await context.setOffline(false);

  await expect(page.getByText(/^A change was not accepted. Tap/)).toBeVisible();
  await getButton(page, '1 change needs attention').click();
  await expect(page.getByRole('alert')).toContainText('This order has been cancelled.');
  expect(await api.getOrder(offlineOrderId)).toMatchObject({ stage: 'cancelled' });
});

test('an offline note loses to a later one, even with a clock that is a day fast', async ({
  page,
  context,
  api,
  t,
  openApp,
}) => {
  const order = await api.createOrder();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await openApp(`orders/${order.id}`);
  await goOffline(page, t);
  await getButton(page, 'More').click();
  await getButton(page, 'Edit order').click();
  await page.getByLabel('Order note').fill('Written at 10:00');
  await getButton(page, 'Save order').click();
  await expect(getButton(page, 'Offline · 1 change waiting')).toBeVisible();
  // The server dates the edit too late by the duration of the request, so the other one comes well after it.
  await page.clock.setSystemTime(Date.now() + DAY_MS + 300_000);
  await api.sendMutation('order.update', { id: order.id, notes: 'Written at 10:05' });

  await context.setOffline(false);

  await expect(page.getByText('Written at 10:05')).toBeVisible();
  expect(await api.getOrder(order.id)).toMatchObject({ notes: 'Written at 10:05' });
});

test('signing out warns of a waiting payment, which is sent after the next sign-in', async ({
  page,
  context,
  api,
  t,
  openApp,
  offlineOrderId,
}) => {
  await takePayment(page, t, '100');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(page, 'Sign out').click();
  await expect(page.getByText(/^1 change has not reached the server/)).toBeVisible();
  await confirmSignOut(page);
  await context.setOffline(false);
  await openApp();

  await expect.poll(() => api.getOrder(offlineOrderId)).toMatchObject({ paid: '100.00' });
});

test("a deactivated driver's offline payment reaches accounting", async ({
  page,
  context,
  api,
  t,
  openApp,
}) => {
  const driver = await addStaffMember(api, 'field');
  const order = await api.createOrder({ driverId: driver.id });
  await openApp(`orders/${order.id}`, driver.credentials);
  await goOffline(page, t);
  await takePayment(page, t, '100');
  await api.call('PATCH', `/users/${driver.id}`, { data: { active: false } });

  await context.setOffline(false);

  await expect(page.getByText(t('sync.paymentsForwarded'))).toBeVisible();
  expect(await api.call('GET', '/rejected-payments')).toMatchObject({ items: [{ amount: '100.00' }] });
});

test('more users can share a browser than expo-sqlite has files', async ({ page, request }) => {
  for (let userCount = 0; userCount < 7; userCount++) {
    const { credentials } = await BusinessApi.register(request);
    await openAppAs(page, credentials, 'settings');
    await getButton(page, 'Sign out').click();
    await confirmSignOut(page);
  }
});

test('a second tab offers "Use here", and takes over from the first', async ({
  page,
  context,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);
  await expect(getStage(page)).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());

  await getButton(secondTab, 'Use here').click();

  await expect(getStage(secondTab)).toBeVisible();
  await expect(getButton(page, 'Use here')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts without a network, with its waiting payment, which is then sent once', async ({
    page,
    context,
    api,
    t,
    openApp,
  }) => {
    const order = await api.createOrder();
    await openApp(`orders/${order.id}`);
    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await goOffline(page, t);
    await takePayment(page, t, '100');
    await expect(getButton(page, 'Offline · 1 change waiting')).toBeVisible();

    await page.reload();

    await expect(page.getByLabel('Balance ₺200.00')).toBeVisible();
    await getButton(page, 'Offline · 1 change waiting').click();
    await expect(page.getByText('Payment of ₺100.00')).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText('Everything is sent')).toBeVisible();
    expect(await api.getOrder(order.id)).toMatchObject({ payments: [{ amount: '100.00' }] });
  });
});

test.describe('with a second API process', () => {
  let secondServer: ServerProcess;

  test.beforeEach(async () => {
    const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
    databaseUrl.pathname = process.env.E2E_DATABASE_NAME;
    const webDirectory = path.resolve(__dirname, '../dist/web');
    secondServer = await ServerProcess.start({ DATABASE_URL: databaseUrl.href, WEB_DIRECTORY: webDirectory });
  });
  test.afterEach(() => secondServer.kill());

  test('a change reaches the other device, which also catches up after its server restarts', async ({
    page,
    browser,
    api,
    openApp,
  }) => {
    const order = await api.createOrder();
    const otherPage = await browser.newPage({ baseURL: secondServer.url });
    await openAppAs(otherPage, api.credentials, `orders/${order.id}`);
    await openApp(`orders/${order.id}`);
    await expect(getStage(otherPage)).toHaveAttribute('aria-valuetext', 'Pickup');

    await getButton(page, 'Mark picked up').click();
    await expect(getStage(otherPage)).toHaveAttribute('aria-valuetext', 'In washing');

    await secondServer.kill();
    await waitPastDoubleTap(page);
    await getButton(page, 'Send out').click();
    await secondServer.launch();
    await expect(getStage(otherPage)).toHaveAttribute('aria-valuetext', 'Distribution');
    await otherPage.close();
  });
});
