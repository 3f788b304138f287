import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { type BusinessApi, getToday } from './support/BusinessApi';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';

async function createPaymentAt(api: BusinessApi, amount: string, occurredAt: Date) {
  const payload = { id: randomUUID(), orderId: (await api.createOrder()).id, amount, method: 'cash' };
  const mutations = [{ id: randomUUID(), type: 'payment.create', occurredAt, payload }];
  await api.call('POST', '/sync', { data: { sentAt: new Date(), mutations } });
}

async function startCardCharge(page: Page) {
  await getButton(page, 'Take payment').click();
  await page.getByRole('radio', { name: 'Card' }).click();
  await getButton(page, 'Charge ₺300.00').click();
  await expect(page.getByLabel('Approval code', { exact: true })).toBeVisible();
}

async function enterApprovalCode(page: Page) {
  await page.getByLabel('Approval code', { exact: true }).fill('482913');
  await getButton(page, 'Record the card payment').click();
}

test('acceptance check 12: the monthly total is the sum of the payments of two days', async ({
  page,
  api,
  openApp,
}) => {
  // Last month always has two days in the past.
  const monthStart = Date.parse(`${getToday().slice(0, 'YYYY-MM'.length)}-01T12:00Z`);
  await createPaymentAt(api, '100.00', new Date(monthStart - 3 * 86_400_000));
  await createPaymentAt(api, '250.50', new Date(monthStart - 2 * 86_400_000));
  await openApp('accounts');

  await page.getByRole('tab', { name: 'Month' }).click();
  await getButton(page, 'Previous period').click();
  await getButton(page, /^Collected · .* ₺350\.50$/).click();

  await expect(getButton(page, /^Ayşe Yılmaz/)).toHaveText([/₺250\.50/, /₺100\.00/]);
});

test('a card charged on the POS device is recorded with its approval code', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);

  await startCardCharge(page);
  await enterApprovalCode(page);

  await expect
    .poll(async () => (await api.getOrder(order.id)).payments)
    .toMatchObject([{ amount: '300.00', cardRef: '482913' }]);
});

test('after a reload during a charge, the app asks how it ended', async ({ page, api, openApp }) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);
  await startCardCharge(page);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Was the card charged?' })).toBeVisible();
  await enterApprovalCode(page);

  await expect.poll(async () => (await api.getOrder(order.id)).balance).toBe('0.00');
});

test('an expense lowers the office cash without a reload', async ({ page, api, openApp }) => {
  await api.createPayment((await api.createOrder()).id, '300.00');
  await openApp('accounts?section=cash');

  await getButton(page, 'Add an entry').click();
  await page.getByRole('button', { name: /^Expense/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('120,5');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /Fuel.*-₺120\.50 ₺179\.50/)).toBeVisible();
});

test('open accounts download as a spreadsheet', async ({ page, api, openApp }) => {
  await api.createOrder();
  await openApp('accounts?section=debts');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export to Excel').click(),
  ]);

  expect(download.suggestedFilename()).toBe(`Open accounts ${getToday()}.xlsx`);
  expect((await readFile(await download.path())).includes('xl/worksheets/sheet1.xml')).toBe(true);
});
