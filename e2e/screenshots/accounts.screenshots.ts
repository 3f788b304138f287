import { BusinessApi } from '../support/BusinessApi';
import { holdRequests } from '../support/heldRequests';
import { LARGE_AMOUNT, LARGE_AMOUNT_ITEMS, LONG_NAME } from '../support/longValues';
import { addStaffMember } from '../support/staff';
import { expect, getSampleCredentials, test } from './fixtures';
import { endTrial } from './trial';

test('reports', async ({ page, t, openApp, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  await openApp('accounts', getSampleCredentials('accounting'));
  await getButton(t('revenue.previous')).click();
  await expect(getButton(t('revenue.outstanding'))).toBeVisible();
  await captureScreen('revenue-week');

  await page.getByRole('tab', { name: t('revenue.periods.month'), exact: true }).click();
  await expect(getButton(t('revenue.outstanding'))).toBeVisible();
  await captureScreen('revenue-month');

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

  await getButton(t('cash.handOver')).click();
  await page.getByRole('textbox', { name: t('handover.counted') }).fill('100');
  await captureScreen('handover');
});

test('cash entries', async ({ page, request, language, t, openApp, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name }).first();
  const api = await BusinessApi.register(request, { language });
  await addStaffMember(api, 'field');
  async function openEntrySheet(kind: 'advance' | 'deposit') {
    // A wide screen shows each kind as a button of its own.
    if (await getButton(t('cash.addEntry')).isVisible()) await getButton(t('cash.addEntry')).click();
    await getButton(t(`ledgerKinds.${kind}`)).click();
    await page.getByRole('textbox', { name: t('paymentSheet.amount') }).fill('1500');
  }
  await openApp('accounts?section=cash', api.credentials);
  await expect(page.getByText(t('cash.emptyTitle'))).toBeVisible();
  await captureScreen('cash-empty');

  await openEntrySheet('deposit');
  await captureScreen('deposit');

  await getButton(t('common.save')).click();
  await page.getByRole('button', { name: /-₺1.500/ }).click();
  await expect(page.getByText(t('cash.reverseHint'))).toBeVisible();
  await captureScreen('entry-reversal');

  await page.reload();
  await expect(page.getByText(t('cash.closing'))).toBeVisible();
  await openEntrySheet('advance');
  await captureScreen('advance');
});

test('a long name and a large amount', async ({ page, request, language, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request, { language });
  const driver = await addStaffMember(api, 'field', LONG_NAME);
  const customer = await api.createCustomer({ name: LONG_NAME });
  const items = [...LARGE_AMOUNT_ITEMS, ...LARGE_AMOUNT_ITEMS];
  const order = await api.createOrder({ customer, items, driverId: driver.id });
  await (await BusinessApi.signIn(request, driver.credentials)).createPayment(order.id, LARGE_AMOUNT);
  await openApp('accounts', api.credentials);
  await page.getByRole('button', { name: t('revenue.outstanding') }).waitFor();
  await captureScreen('long-revenue');

  await page.getByRole('button', { name: t('revenue.outstanding') }).click();
  await page.getByRole('button', { name: t('debts.collect') }).waitFor();
  await captureScreen('long-open-accounts');

  await page.getByRole('button', { name: t('debts.collect') }).click();
  await expect(page.getByRole('textbox', { name: t('paymentSheet.amount') })).toBeVisible();
  await captureScreen('long-payment');

  await page.goto('/app/accounts?section=cash');
  await page.getByRole('button', { name: '#1' }).scrollIntoViewIfNeeded();
  await captureScreen('long-ledger');

  await endTrial(page);
  await page.reload();
  await expect(page.getByText(t('cash.closing'))).toBeVisible();
  await expect(page.getByText(t('cash.handOver'), { exact: true })).toBeHidden();
  await captureScreen('read-only');
});

test('states of a report', async ({ page, context, request, language, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request, { language });
  const failRequests = await holdRequests(page, '**/reports/revenue?*');
  await openApp('accounts', api.credentials);
  await expect(page.getByRole('tab', { name: t('revenue.periods.day'), exact: true })).toBeVisible();
  await captureScreen('loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('error');

  await page.getByRole('radio', { name: t('accounts.sections.debts') }).click();
  await expect(page.getByText(t('debts.emptyTitle'))).toBeVisible();
  await captureScreen('open-accounts-empty');

  await context.setOffline(true);
  await page.getByRole('radio', { name: t('accounts.sections.cash') }).click();
  await expect(page.getByText(t('errors.network_unreachable'))).toBeVisible();
  await captureScreen('offline');
});

test('own cash', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp('accounts', getSampleCredentials('driver'));
  await expect(page.getByText(t('cash.held'))).toBeVisible();
  // Offline, the expense never reaches the shared sample business.
  await context.setOffline(true);
  await page.getByRole('button', { name: t('cash.addExpense') }).click();
  await page.getByRole('textbox', { name: t('paymentSheet.amount') }).fill('150');
  await captureScreen('expense');

  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('common.pendingSync'))).toBeVisible();
  await captureScreen('own-cash-pending');
});
