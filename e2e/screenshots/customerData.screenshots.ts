import { chooseImportFile } from '../support/customerData';
import { LARGE_AMOUNT_ITEMS, LONG_NAME } from '../support/longValues';
import { expect, testInOwnBusiness as test } from './fixtures';
import { endTrial } from './trial';

const CUSTOMER_LIST = [
  'ADI SOYADI;Cep Tel;Adres;Borç;Kart No',
  `${LONG_NAME};0544 710 00 01;Moda Cd. 14/3, Kadıköy;1.234.567,89;18`,
  'Çağla Öğüt;0544 710 00 02;Lalezar Sk. 8;0;19',
  'İpek Ünal;345 00 03;Bağdat Cd. 120;35,00;20',
].join('\n');

test('import and export', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp('settings/import');
  await chooseImportFile(page, t('customerImport.chooseFile'), Buffer.from('%PDF-1.4'));
  await expect(page.getByText(t('errors.import_unsupported'))).toBeVisible();
  await captureScreen('import-error');

  await chooseImportFile(page, t('customerImport.chooseFile'), Buffer.from(CUSTOMER_LIST));
  await expect(page.getByText('Kart No')).toBeVisible();
  await captureScreen('preview');

  await page
    .getByRole('button', { name: t('customerImport.start', { count: 2, formattedCount: 2 }) })
    .click();
  await expect(page.getByText(t('customerImport.finished'))).toBeVisible();
  await captureScreen('result');

  await endTrial(page);
  await page.reload();
  await expect(page.getByText(t('customerImport.headline'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('customerImport.chooseFile') })).toBeHidden();
  await captureScreen('import-read-only');

  await page.goto('/app/settings/export');
  await expect(page.getByText(t('dataExport.headline'))).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('sync.connectionNotice'))).toBeVisible();
  await captureScreen('export-offline');
});

test('merging and erasure', async ({ page, t, api, openApp, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  const customer = await api.createCustomer({ name: LONG_NAME, phone: '+905447100009' });
  await api.createOrder({ customer, items: LARGE_AMOUNT_ITEMS });
  await api.createCustomer({ name: 'Abdurrahman Bey', phone: '+905447100009' });
  await openApp('customers');
  await getButton(t('merging.show')).click();
  await expect(getButton(t('merging.review'))).toBeVisible();
  await captureScreen('duplicates');

  await getButton(t('merging.review')).click();
  await expect(page.getByText(t('merging.keepsEverything'))).toBeVisible();
  await captureScreen('merge');

  await getButton(t('merging.title')).click();
  await page.getByRole('button', { name: t('merging.merge'), exact: true }).click();
  await expect(page.getByText(t('merging.emptyTitle'))).toBeVisible();
  await captureScreen('duplicates-empty');

  await page.goto(`/app/customers/${customer.id}/merge`);
  await page.getByPlaceholder(t('orderForm.customerPlaceholder')).fill('Zeynep');
  await expect(page.getByText(t('common.noResults'))).toBeVisible();
  await captureScreen('merge-no-results');

  await page.goto(`/app/customers/${customer.id}`);
  await getButton(t('common.more')).click();
  await getButton(t('erasure.action')).click();
  await expect(page.getByText(t('erasure.confirmMessage'))).toBeVisible();
  await captureScreen('erasure');
});
