import { BusinessApi } from '../support/BusinessApi';
import { expect, test } from './fixtures';

test('offline, waiting changes and rejections', async ({
  page,
  context,
  request,
  t,
  openApp,
  captureScreen,
}) => {
  // A business of its own, because this test cancels an order.
  const api = await BusinessApi.register(request);
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`, api.credentials);
  const advanceButton = page.getByRole('button', { name: t('stageMoves.advanceFrom.pickup') });
  await expect(advanceButton).toBeVisible();
  await context.setOffline(true);
  await advanceButton.click();
  await page.getByRole('button', { name: t('paymentSheet.title') }).click();
  await page.getByRole('textbox').first().fill('100');
  await page.getByRole('dialog').getByRole('button').last().click();
  const banner = page.getByRole('button', { name: t('sync.waiting', { count: 2 }) });
  await expect(banner).toBeVisible();
  await captureScreen('banner');

  await banner.click();
  await expect(page.getByText(t('sync.offlineNotice'))).toBeVisible();
  await captureScreen('waiting');

  await api.changeStages(order.id, 'cancelled');
  await context.setOffline(false);
  await expect(page.getByText(t('sync.rejectionToast'))).toBeVisible();
  await expect(page.getByText(t('sync.rejectionToast'))).toBeHidden();
  await captureScreen('needs-attention');
});

test('nothing waiting, and another tab', async ({ page, context, t, openApp, captureScreen }) => {
  await openApp('changes');
  await expect(page.getByText(t('sync.emptyTitle'))).toBeVisible();
  await captureScreen('empty');

  const secondTab = await context.newPage();
  await secondTab.goto('/app/');
  await secondTab.getByRole('button', { name: t('sync.useHere') }).click();
  await page.bringToFront();
  await expect(page.getByText(t('sync.otherTabTitle'))).toBeVisible();
  await captureScreen('other-tab');
});
