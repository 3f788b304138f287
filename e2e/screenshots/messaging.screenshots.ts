import { randomUUID } from 'node:crypto';

import { BusinessApi } from '../support/BusinessApi';
import { pressButton } from '../support/buttons';
import { holdRequests } from '../support/heldRequests';
import { LARGE_AMOUNT_ITEMS, LONG_NAME } from '../support/longValues';
import { expect, test } from './fixtures';

const SETTINGS_URL = '**/sms/settings';

test('SMS settings', async ({ page, context, t, openApp, captureScreen }) => {
  const failRequests = await holdRequests(page, SETTINGS_URL);
  await openApp('settings/sms');
  await expect(page.getByText(t('sms.historyTitle'))).toBeVisible();
  await captureScreen('settings-loading');
  failRequests();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await captureScreen('settings-error');
  await page.unroute(SETTINGS_URL);
  await pressButton(page, t('common.retry'));
  const editButton = page.getByRole('button', { name: t('sms.editText') }).first();
  await expect(editButton).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('button', { name: t('sms.historyTitle') }).click();
  await expect(page.getByText(t('sms.creditReasons.refund'))).toBeVisible();
  await captureScreen('credits');
  await pressButton(page, t('common.back'));

  await editButton.click();
  await expect(page.getByText(t('sms.placeholderHint'))).toBeVisible();
  await captureScreen('template');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('common.save'), exact: true })).toBeDisabled();
  await captureScreen('template-offline');
});

test('SMS and notifications of a new business', async ({
  page,
  request,
  language,
  t,
  openApp,
  captureScreen,
}) => {
  const api = await BusinessApi.register(request, { language });
  await openApp('notifications', api.credentials);
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen('inbox-empty');

  const customer = await api.createCustomer({ name: LONG_NAME });
  const order = await api.createOrder({
    customer,
    items: LARGE_AMOUNT_ITEMS,
  });
  await page.getByRole('button', { name: customer.name }).click();
  const sendRow = page.getByRole('button', { name: t('sms.sendTitle') });
  await sendRow.click();
  await page.getByRole('radio', { name: t('sms.templateNames.paymentReminder') }).click();
  await captureScreen('sheet');
  await pressButton(page, t('common.close'));

  await api.call('POST', `/orders/${order.id}/sms`, { data: { id: randomUUID(), body: 'Şoförümüz yolda' } });
  await api.changeStages(order.id, 'washing', 'distribution', 'delivered');
  await expect(page.getByRole('button', { name: t('sms.resend') })).toBeVisible();
  await sendRow.scrollIntoViewIfNeeded();
  await captureScreen('log');
  await sendRow.click();
  await expect(page.getByText(t('sms.noCreditsMessage'))).toBeVisible();
  await captureScreen('sheet-no-credits');
});

test('notifications', async ({ page, t, openApp, captureScreen }) => {
  await openApp('notifications');
  await expect(page.getByRole('button', { name: /#\d+/ }).first()).toBeVisible();
  await captureScreen('inbox');
});
