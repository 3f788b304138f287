import { randomUUID } from 'node:crypto';

import { BusinessApi } from '../support/BusinessApi';
import { holdRequests } from '../support/heldRequests';
import { LONG_BUSINESS_NAME, LONG_NAME } from '../support/longValues';
import { expect, getSampleCredentials, test } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

test('settings', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings');
  await expect(page.getByText(t('roles.admin'))).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen('language');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(page.getByText(t('settings.signOutTitle'))).toBeVisible();
  await captureScreen('sign-out');
});

test('settings of field staff', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings', getSampleCredentials('driver'));
  await expect(page.getByText(t('roles.field'))).toBeVisible();
  await captureScreen('settings-field');
});

test('business details', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp('settings/business');
  await expect(page.getByLabel(t('auth.businessName'))).toBeVisible();
  await captureScreen('business-details');

  await page.getByLabel(t('auth.businessName')).fill(LONG_BUSINESS_NAME);
  await page.reload();
  await expect(page.getByLabel(t('auth.businessName'))).toHaveValue(LONG_BUSINESS_NAME);
  await captureScreen('business-details-draft');

  await context.setOffline(true);
  await expect(page.getByText(t('sync.connectionNotice')).last()).toBeVisible();
  await captureScreen('business-details-offline');
});

test('price list', async ({ page, request, language, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request, { language });
  const kind = 'El dokuması antika ipek Hereke seccadesi';
  const data = {
    id: randomUUID(),
    module: 'carpet',
    kind,
    pricing: 'perM2',
    unitPrice: '99999.99',
    position: 0,
  };
  await api.call('POST', '/price-items', { data });
  await openApp('settings/prices', api.credentials);
  const row = page.getByRole('button', { name: kind });
  await expect(row).toBeVisible();
  await captureScreen('price-list');

  await row.click();
  await expect(page.getByText(t('priceList.editTitle'))).toBeVisible();
  await captureScreen('price-item');
});

test('profile and deletion', async ({ page, request, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request, {
    displayName: LONG_NAME,
    businessName: LONG_BUSINESS_NAME,
  });
  await openApp('settings/profile', api.credentials);
  await expect(page.getByText(t('profile.access'))).toBeVisible();
  await captureScreen('profile');

  for (const sheetName of ['changeName', 'changePassword'] as const) {
    await page.getByRole('button', { name: t(`profile.${sheetName}`) }).click();
    await captureScreen(sheetName === 'changeName' ? 'change-name' : 'change-password');
    await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  }

  await page.getByRole('button', { name: t('deletion.title') }).click();
  await captureScreen('deletion');
});

test('setup', async ({ page, request, t, openApp, captureScreen }) => {
  await openApp('orders', (await BusinessApi.register(request)).credentials);
  const setupCard = page.getByRole('button', { name: t('setup.title') });
  await expect(setupCard).toBeVisible();
  await captureScreen('first-run');

  await setupCard.click();
  await captureScreen('setup');
});

test('plan', async ({ page, request, t, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, '**/billing');
  await openApp('settings/plan', (await BusinessApi.register(request)).credentials);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('plan-loading');

  failRequests();
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen('plan-error');

  await page.unroute('**/billing');
  await retryButton.click();
  const buyButton = page.getByRole('button', { name: t('plan.buy') }).first();
  await expect(buyButton).toBeVisible();
  await captureScreen('plan');

  await buyButton.click();
  await expect(page.getByText(t('plan.transferTitle'))).toBeVisible();
  await captureScreen('transfer');

  await page.getByRole('button', { name: t('common.done') }).click();
  await captureScreen('plan-pending');
});

test('the end of the trial', async ({ page, request, t, openApp, captureScreen }) => {
  await page.clock.setSystemTime(Date.now() + 12 * DAY_MS);
  await openApp('orders', (await BusinessApi.register(request)).credentials);
  await expect(page.getByRole('button', { name: t('plan.choose') })).toBeVisible();
  await captureScreen('trial-ending');

  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  for (const screenPath of ['business', 'prices', 'staff']) {
    await page.goto(`/app/settings/${screenPath}`);
    await expect(page.getByText(t('errors.read_only')).last()).toBeVisible();
    await captureScreen(`${screenPath}-read-only`);
  }

  await page.getByRole('button', { name: t('plan.choose') }).click();
  await expect(page.getByRole('button', { name: t('plan.buy') }).first()).toBeVisible();
  await captureScreen('plan-expired');
});
