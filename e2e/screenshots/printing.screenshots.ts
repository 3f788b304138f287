import { delayPulls } from '../support/heldRequests';
import { createLongTextOrder } from '../support/longValues';
import { expect, test, testInOwnBusiness } from './fixtures';
import { openAfterTrial } from './trial';

test('templates', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/printing');
  await expect(page.getByRole('button', { name: t('templates.changeLogo') })).toBeVisible();
  await captureScreen('settings');

  for (const type of ['label', 'receipt'] as const) {
    await page.getByRole('button', { name: t(`templates.${type}`) }).click();
    await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
    await expect(page.getByText(t('templates.notSet', { names: '' }))).toBeHidden();
    await captureScreen(`${type}-template`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

test("an order's documents", async ({ api, page, t, openApp, captureScreen }) => {
  const order = (await api.listOrders()).find(
    ({ items, payments }) => items.length > 1 && payments.length > 0,
  );
  await openApp(`orders/${order.id}`);
  await page.getByRole('button', { name: t('printing.printAndShare') }).click();
  await captureScreen('actions');

  await page.getByRole('button', { name: t('printing.printReceipt') }).click();
  await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
  await captureScreen('receipt');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('printing.printAndShare') }).click();
  await page.getByRole('button', { name: t('printing.showQrCode') }).click();
  await expect(page.getByText(t('printing.qrCodeHint'))).toBeVisible();
  await captureScreen('qr-code');
});

testInOwnBusiness('long texts and failed jobs', async ({ api, page, t, openApp, captureScreen }) => {
  const order = await createLongTextOrder(api);
  const chooseAction = async (name: string) => {
    await page.getByRole('button', { name: t('printing.printAndShare') }).click();
    await page.getByRole('button', { name }).click();
  };
  await openApp(`orders/${order.id}`);
  await chooseAction(t('printing.printOneLabel'));
  await expect(page.getByRole('dialog').getByRole('button', { name: '1-1' })).toBeVisible();
  await captureScreen('long-label-choice');

  await page.getByRole('dialog').getByRole('button', { name: '1-1' }).click();
  await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
  await captureScreen('long-label');

  await page.getByRole('button', { name: t('common.close') }).click();
  await chooseAction(t('printing.printReceipt'));
  await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
  await captureScreen('long-receipt');

  // A browser has no Bluetooth, so every job for a stored printer fails.
  await page.evaluate(() =>
    localStorage.setItem('printerSettings', JSON.stringify({ pairedPrinter: { id: 'a', name: 'MTP-58' } })),
  );
  await page.reload();
  await chooseAction(t('printing.printAllLabels'));
  await expect(page.getByText(t('printJobs.failedCount', { count: 1 }))).toBeVisible();
  await chooseAction(t('printing.printReceipt'));
  await expect(page.getByText(t('printJobs.failedCount', { count: 2 }))).toBeVisible();
  await captureScreen('failed-jobs-strip');

  await page.getByText(t('printJobs.failedCount', { count: 2 })).click();
  await expect(page.getByRole('button', { name: t('printJobs.retryAll') })).toBeVisible();
  await captureScreen('failed-jobs');
});

testInOwnBusiness('template states', async ({ page, context, t, openApp, captureScreen }) => {
  const releasePulls = await delayPulls(page);
  await openApp('settings/printing/label');
  await expect(page.getByRole('heading', { name: t('templates.label') })).toBeVisible();
  await captureScreen('template-loading');

  releasePulls();
  await page.route('**/templates/label', (route) =>
    route.fulfill({ status: 403, json: { code: 'not_allowed', message: '' } }),
  );
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('errors.not_allowed'))).toBeVisible();
  await captureScreen('template-error');

  await page.goto('/app/settings/printing');
  await expect(page.getByRole('button', { name: t('templates.uploadLogo') })).toBeVisible();
  await captureScreen('settings-without-logo');

  await context.setOffline(true);
  await expect(page.getByText(t('sync.connectionNotice'))).toBeVisible();
  await captureScreen('settings-offline');

  await page.getByRole('button', { name: t('templates.label') }).click();
  await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
  await captureScreen('template-offline');

  await context.setOffline(false);
  await openAfterTrial(page, 'settings/printing/label');
  await expect(page.getByTitle(t('printing.preview'))).toBeVisible();
  await expect(page.getByText(t('errors.read_only')).filter({ visible: true })).toBeVisible();
  await captureScreen('template-read-only');

  await page.goto('/app/settings/printing/pair');
  await expect(page.getByText(t('printer.scanFailedTitle'))).toBeVisible();
  await captureScreen('pairing-failed');
});
