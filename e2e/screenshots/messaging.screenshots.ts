import { expect, test } from './fixtures';

test('SMS settings', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/sms');
  const editButton = page.getByRole('button', { name: t('sms.editText') }).first();
  await expect(editButton).toBeVisible();
  await captureScreen('settings');

  await editButton.click();
  await expect(page.getByText(t('sms.placeholderHint'))).toBeVisible();
  await captureScreen('template');

  await page.goto('/app/settings/sms/credits');
  await expect(page.getByText(t('sms.creditReasons.refund'))).toBeVisible();
  await captureScreen('credits');
});

test('SMS on an order', async ({ page, t, api, openApp, captureScreen }) => {
  const order = (await api.listOrders()).find(({ smsLogs }) =>
    smsLogs.some(({ status }) => status === 'failed'),
  );
  await openApp(`orders/${order?.id}`);
  const sendRow = page.getByRole('button', { name: t('sms.sendTitle') });
  await sendRow.scrollIntoViewIfNeeded();
  await captureScreen('log');

  await sendRow.click();
  await page.getByRole('radio', { name: t('sms.templateNames.priceMeasured') }).click();
  await captureScreen('sheet');
});

test('notifications', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders');
  await expect(page.getByText(/^#\d+/).first()).toBeVisible();
  await captureScreen('bell');

  await page.getByRole('button', { name: t('notifications.title') }).click();
  await expect(page.getByRole('heading', { name: t('notifications.title') })).toBeVisible();
  await captureScreen('inbox');
});
