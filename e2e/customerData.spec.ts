import { readFileSync } from 'node:fs';

import { chooseImportFile } from './support/customerData';
import { waitPastDoubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';

test('an imported list is exported in a form that adds nothing when imported again', async ({
  page,
  openApp,
}) => {
  await openApp('settings/import');
  await chooseImportFile(page, 'Choose a file', readFileSync('test/cases/import/turkish_excel.csv'));
  await page.getByRole('button', { name: 'Import 3 customers' }).click();
  await waitPastDoubleTap(page);
  await page.getByRole('button', { name: 'Show customers' }).click();
  await expect(page.getByRole('button', { name: /Şükrü Işık/ })).toContainText('₺1,250.50');

  await page.getByRole('button', { name: 'Customer list' }).click();
  await page.getByRole('button', { name: 'Export to Excel' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const exportedFile = readFileSync(await (await download).path());

  await page.goto('/app/settings/import');
  await chooseImportFile(page, 'Choose a file', exportedFile);
  await expect(page.getByText('0New3Skipped0Refused')).toBeVisible();
});

test('duplicates are merged, and the remaining customer is erased', async ({ page, api, openApp }) => {
  const customer = await api.createCustomer({ name: 'Ayşe Yılmaz', phone: '+905320000001' });
  await api.createCustomer({ name: 'Ayşe Hanım', phone: '+905320000001' });
  await openApp('customers');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Compare and merge' }).click();
  await page.getByRole('button', { name: 'Merge customers' }).click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByText('No duplicates')).toBeVisible();

  await page.goto(`/app/customers/${customer.id}`);
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: /Erase personal data/ }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByText('Personal data erased')).toBeVisible();
  await expect(page.getByText('Ayşe')).toHaveCount(0);
});
