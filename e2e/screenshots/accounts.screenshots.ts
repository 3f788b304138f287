import { expect, getSampleCredentials, test } from './fixtures';

test('accounts', async ({ page, t, openApp, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  await openApp('accounts');
  await expect(getButton(t('cash.handOver'))).toBeVisible();
  await captureScreen('revenue-week');

  await page.getByRole('tab', { name: t('revenue.periods.month'), exact: true }).click();
  await getButton(t('revenue.previous')).click();
  await expect(getButton(t('revenue.outstanding'))).toBeVisible();
  await captureScreen('revenue-month');

  await getButton(t('cash.handOver')).click();
  await page.getByRole('textbox', { name: t('handover.counted') }).fill('500');
  await captureScreen('handover');

  await page.reload();
  await page.getByRole('heading', { name: t('revenue.byModule') }).scrollIntoViewIfNeeded();
  await captureScreen('revenue-splits');

  await getButton(t('revenue.figures.collected')).click();
  await expect(getButton('#')).toBeVisible();
  await captureScreen('figure-rows');

  await page.goBack();
  await page.getByRole('radio', { name: t('accounts.sections.debts') }).click();
  await expect(getButton(t('orderDetail.whatsApp'))).toBeVisible();
  await captureScreen('open-accounts');

  await page.getByRole('radio', { name: t('accounts.sections.cash') }).click();
  await expect(page.getByText(t('cash.closing'))).toBeVisible();
  await captureScreen('cash');

  await page.getByRole('button', { name: '₺' }).nth(6).scrollIntoViewIfNeeded();
  await captureScreen('ledger');
});

test('payment', async ({ page, t, api, openApp, captureScreen }) => {
  const order = (await api.listOrders()).find(({ stage }) => stage === 'distribution');
  await openApp(`orders/${order?.id}`);
  await page.getByRole('button', { name: t('paymentSheet.title') }).click();
  await page.getByRole('radio', { name: /^₺/ }).first().click();
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: t('collection.tendered') }).fill('5000');
  await captureScreen('payment');

  await page.getByRole('radio', { name: t('paymentMethods.card') }).click();
  await page.getByRole('button', { name: '₺' }).last().click();
  await expect(page.getByText(t('cardCharge.instruction'))).toBeVisible();
  await captureScreen('card');
});

test('own cash', async ({ page, t, openApp, captureScreen }) => {
  await openApp('accounts', getSampleCredentials('driver'));
  await expect(page.getByText(t('cash.held'))).toBeVisible();
  await captureScreen('own-cash');

  await page.getByRole('button', { name: t('cash.addExpense') }).click();
  await captureScreen('expense');
});
