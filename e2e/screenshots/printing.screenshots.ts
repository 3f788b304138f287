import { expect, test } from './fixtures';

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
