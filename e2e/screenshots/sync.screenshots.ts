import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { LARGE_AMOUNT_ITEMS, LONG_NAME } from '../support/longValues';
import { chooseFile, createNoisePhoto } from '../support/media';
import { goOffline, takePayment } from '../support/offline';
import { addStaffMember } from '../support/staff';
import { expect, testInOwnBusiness as test } from './fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function openAttentionList(page: Page, t: TFunction, count: number) {
  await expect(page.getByText(t('sync.rejectionToast'))).toBeVisible();
  await pressButton(page, t('sync.attention', { count }));
  await expect(page.getByText(t('sync.rejectionToast'))).toBeHidden();
}

test('offline, waiting changes and conflicts', async ({ page, context, api, t, openApp, captureScreen }) => {
  const customer = await api.createCustomer({ name: LONG_NAME });
  const order = await api.createOrder({ customer, items: LARGE_AMOUNT_ITEMS });
  await openApp(`orders/${order.id}`);
  await goOffline(page, t);
  await takePayment(page, t, '1234567,89');
  await pressButton(page, t('stageMoves.advanceFrom.pickup'));
  await expect(page.getByText(t('sync.waiting', { count: 2 }))).toBeVisible();
  await captureScreen('banner');

  await pressButton(page, t('media.add'));
  await chooseFile(page, t('media.capture.photo'), await createNoisePhoto(page, 40, 30));
  await pressButton(page, t('sync.waiting', { count: 3 }));
  await expect(page.getByText(t('sync.offlineNotice'))).toBeVisible();
  await captureScreen('waiting');

  await api.changeStages(order.id, 'cancelled');
  await context.setOffline(false);
  await openAttentionList(page, t, 2);
  await captureScreen('needs-attention');
});

test('a server error, and a change that it fails on', async ({ page, api, t, openApp, captureScreen }) => {
  const order = await api.createOrder();
  await page.route('**/sync', (route) => route.fulfill({ json: { results: [] } }));
  await openApp(`orders/${order.id}`);
  await pressButton(page, t('stageMoves.advanceFrom.pickup'));
  await takePayment(page, t, '100');
  await pressButton(page, t('sync.waiting', { count: 2 }));
  await expect(page.getByText(t('errors.unexpected_error'))).toBeVisible();
  await captureScreen('server-error');

  // Each return to the foreground starts a sync, which skips the delays between the five attempts.
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText(t('sync.serverFailed'))).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await openAttentionList(page, t, 2);
  await captureScreen('failed');
});

test('a change that arrives after the trial', async ({ page, api, t, openApp, captureScreen }) => {
  const order = await api.createOrder();
  await page.route('**/sync', (route) => {
    const error = { code: 'read_only', message: 'The business is read-only' };
    const results = route
      .request()
      .postDataJSON()
      .mutations.map(({ id }) => ({ id, status: 'rejected', error }));
    return route.fulfill({ json: { results } });
  });
  await openApp(`orders/${order.id}`);
  await pressButton(page, t('stageMoves.advanceFrom.pickup'));
  await openAttentionList(page, t, 1);
  await expect(page.getByText(t('errors.read_only'))).toBeVisible();
  await captureScreen('read-only');
});

test('a deactivated driver', async ({ page, context, api, t, openApp, captureScreen }) => {
  const driver = await addStaffMember(api, 'field');
  const order = await api.createOrder({ driverId: driver.id });
  await openApp(`orders/${order.id}`, driver.credentials);
  await goOffline(page, t);
  await takePayment(page, t, '100');
  await api.call('PATCH', `/users/${driver.id}`, { data: { active: false } });
  await context.setOffline(false);
  await expect(page.getByText(t('sync.paymentsForwarded'))).toBeVisible();
  await captureScreen('deactivated');
});

test('the first pull, nothing waiting, and another tab', async ({
  page,
  context,
  t,
  openApp,
  captureScreen,
}) => {
  let releasePull: () => void;
  const pullRelease = new Promise<void>((resolve) => (releasePull = resolve));
  await page.route('**/sync/changes*', (route) => pullRelease.then(() => route.continue()));
  await openApp('changes');
  await expect(page.getByText(t('sync.downloading'))).toBeVisible();
  await captureScreen('downloading');

  releasePull();
  await expect(page.getByText(t('sync.downloading'))).toBeHidden();
  await captureScreen('empty');

  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await pressButton(secondTab, t('sync.useHere'));
  await page.bringToFront();
  await expect(page.getByText(t('sync.otherTabTitle'))).toBeVisible();
  await captureScreen('other-tab');
});

test('a browser without Web Locks', async ({ page, t, captureScreen }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await page.goto('/app/');
  await expect(page.getByText(t('sync.unsupportedTitle'))).toBeVisible();
  await captureScreen('unsupported');
});
