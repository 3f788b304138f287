import { expect, getSampleCredentials, test } from './fixtures';

test('settings', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings');
  await expect(page.getByText(t('roles.admin'))).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen('language');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('settings.signOut') }).click();
  await expect(page.getByText(t('settings.signOutTitle'))).toBeVisible();
  await captureScreen('sign-out');
});

test('settings of field staff', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings', getSampleCredentials('driver'));
  await expect(page.getByText(t('roles.field'))).toBeVisible();
  await captureScreen('settings-field');
});

test('business details', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/business');
  await expect(page.getByLabel(t('auth.businessName'))).toBeVisible();
  await captureScreen('business-details');
});

test('price list', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/prices');
  const firstRow = page.getByRole('button', { name: t('pricing.perM2') }).first();
  await expect(firstRow).toBeVisible();
  await captureScreen('price-list');

  await firstRow.click();
  await expect(page.getByText(t('priceList.editTitle'))).toBeVisible();
  await captureScreen('price-item');
});
