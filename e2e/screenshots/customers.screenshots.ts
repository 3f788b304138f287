import { expect, test } from './fixtures';

test('customers', async ({ page, t, openApp, captureScreen }) => {
  await openApp('customers');
  const debtorCard = page.getByRole('button', { name: '₺' }).first();
  await expect(debtorCard).toBeVisible();
  await captureScreen('list');

  await page.getByRole('button', { name: t('customers.newCustomer') }).click();
  await captureScreen('new');

  await page.getByRole('button', { name: t('common.close') }).click();
  await debtorCard.click();
  await expect(page.getByRole('heading', { name: t('addresses.title') })).toBeVisible();
  await captureScreen('card');

  await page.getByRole('heading', { name: t('customers.paymentHistory') }).scrollIntoViewIfNeeded();
  await captureScreen('card-history');

  await page.getByRole('button', { name: t('addresses.add') }).click();
  await captureScreen('address');
});
