import { chooseImportFile } from '../support/customerData';
import { expect, test } from './fixtures';

const CUSTOMER_LIST = [
  'ADI SOYADI;Cep Tel;Adres;Borç;Kart No',
  'Şükrü Işık;0544 710 00 01;Moda Cd. 14/3, Kadıköy;1.250,50;18',
  'Çağla Öğüt;0544 710 00 02;Lalezar Sk. 8;0;19',
  'İpek Ünal;345 00 03;Bağdat Cd. 120;35,00;20',
].join('\n');

test('import and export', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/import');
  await expect(page.getByText(t('customerImport.headline'))).toBeVisible();
  await captureScreen('import');

  await chooseImportFile(page, t('customerImport.chooseFile'), Buffer.from(CUSTOMER_LIST));
  await expect(page.getByText('Kart No')).toBeVisible();
  await captureScreen('preview');

  await page.getByRole('button', { name: new RegExp(`^(\\D*2 \\D+|${t('common.continue')})$`) }).click();
  await expect(page.getByText(t('customerImport.finished'))).toBeVisible();
  await captureScreen('result');

  await page.goto('/app/settings/export');
  await expect(page.getByText(t('dataExport.headline'))).toBeVisible();
  await captureScreen('export');
});

test('duplicates', async ({ page, t, api, openApp, captureScreen }) => {
  await api.createCustomer({ name: 'Nermin Karaosmanoğlu', phone: '+905447100009' });
  await api.createCustomer({ name: 'Nermin Hanım', phone: '+905447100009' });
  await openApp('customers');
  await expect(page.getByRole('button', { name: t('merging.show') })).toBeVisible();
  await expect(page.getByRole('button', { name: '₺' }).first()).toBeVisible();
  await captureScreen('notice');

  await page.getByRole('button', { name: t('merging.show') }).click();
  const reviewButton = page.getByRole('button', { name: t('merging.review') }).first();
  await expect(reviewButton).toBeVisible();
  await captureScreen('duplicates');

  await reviewButton.click();
  await expect(page.getByText(t('merging.keepsEverything'))).toBeVisible();
  await captureScreen('merge');
});
