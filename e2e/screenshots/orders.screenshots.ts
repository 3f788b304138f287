import type { Page } from '@playwright/test';

import type { components } from '../../src/types/openapi';
import { delayPulls } from '../support/heldRequests';
import { createLongTextOrder } from '../support/longValues';
import { expect, getSampleCredentials, test, testInOwnBusiness } from './fixtures';
import { openAfterTrial } from './trial';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

function getOrderCards(page: Page) {
  return page.getByRole('button', { name: /#\d+/ });
}

async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('list', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders');
  await expect(getOrderCards(page).first()).toBeVisible();
  await captureScreen('list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('common.noResults'))).toBeVisible();
  await captureScreen('list-no-results');

  await getButton(page, t('orders.showAll')).click();
  await getButton(page, t('selection.start')).click();
  await getButton(page, t('selection.selectAll')).click();
  await expect(getButton(page, t('selection.clear'))).toBeVisible();
  await captureScreen('list-selection');

  await getButton(page, t('common.back')).click();
  await page.getByRole('radio', { name: t('stages.distribution') }).click();
  await getOrderCards(page)
    .filter({ hasText: t('stages.distribution') })
    .first()
    .click();
  await expect(getButton(page, t('orderDetail.call'))).toBeVisible();
  await captureScreen('selected');
});

test('order detail and its sheets', async ({ page, t, api, openApp, captureScreen }) => {
  const { items: orders } = await api.call<components['schemas']['OrderPage']>(
    'GET',
    '/orders?stage=distribution&module=carpet',
  );
  const [order] = orders.sort((left, right) => right.items.length - left.items.length);
  await openApp(`orders/${order.id}`);
  await page.getByRole('button', { name: order.items[0].labelCode }).click();
  await captureScreen('item');

  await closeSheet(page);
  await page.getByRole('button', { name: t('orderForm.deliveryDate') }).click();
  await captureScreen('date');

  await closeSheet(page);
  await page.getByText(t('orderDetail.created')).scrollIntoViewIfNeeded();
  await captureScreen('history');

  await getButton(page, t('common.more')).click();
  await captureScreen('actions');

  await getButton(page, t('stageMoves.cancel')).click();
  await expect(page.getByText(t('stageMoves.cancelTitle'))).toBeVisible();
  await captureScreen('cancel');
});

test('new order', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders/new', getSampleCredentials('callcenter'));
  await page.getByRole('searchbox').fill('ayşe y');
  const match = page.getByRole('button', { name: /05\d\d \d{3}/ }).first();
  await expect(match).toBeVisible();
  await captureScreen('new-search');

  await match.click();
  await page.getByRole('tab', { name: t('modules.upholstery') }).click();
  await captureScreen('new-upholstery');

  await page.getByRole('tab', { name: t('modules.carpet') }).click();
  const addChips = page.getByRole('button').filter({ hasText: /^\+ / });
  await addChips.nth(0).click();
  await addChips.nth(1).click();
  await page
    .getByRole('button', { name: t('orderItems.measureLater') })
    .first()
    .click();
  await page.getByLabel(t('orderItems.width'), { exact: true }).fill('2');
  await page.getByLabel(t('orderItems.length'), { exact: true }).fill('300');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('orderItems.sizeErrors.looksLikeMetres'))).toBeVisible();
  await captureScreen('item-error');

  await page.getByLabel(t('orderItems.width'), { exact: true }).fill('200');
  await getButton(page, t('common.save')).click();
  await captureScreen('new');
});

testInOwnBusiness('loading, error and empty', async ({ page, t, openApp, captureScreen }) => {
  const releasePulls = await delayPulls(page);
  await openApp('orders');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('list-loading');

  releasePulls();
  await expect(page.getByText(t('orders.emptyTitle'))).toBeVisible();
  await captureScreen('list-empty');

  await page.route('**/orders?*', (route) => route.fulfill({ status: 400, json: {} }));
  await page.getByRole('radio', { name: t('stages.delivered') }).click();
  await page.getByText(t('orders.olderFailed')).scrollIntoViewIfNeeded();
  await captureScreen('list-error');

  await page.goto('/app/orders/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(t('errors.not_found'))).toBeVisible();
  await captureScreen('detail-error');
});

testInOwnBusiness(
  'long text, offline and read-only',
  async ({ page, context, t, api, openApp, captureScreen }) => {
    const order = await createLongTextOrder(api);
    await openApp('orders');
    await getOrderCards(page).evaluate((card) => card.scrollIntoView({ block: 'start' }));
    await captureScreen('list-long-text');

    await getOrderCards(page).click();
    await getButton(page, t('orderItems.add')).evaluate((button) =>
      button.scrollIntoView({ block: 'center' }),
    );
    await captureScreen('detail-long-text');

    await page.goto(`/app/orders/${order.id}/edit`);
    await page.getByLabel(t('orderForm.notes')).fill('Zili iki kez çalın');
    await page
      .getByText(/^Abdurrahman/)
      .filter({ visible: true })
      .scrollIntoViewIfNeeded();
    await captureScreen('edit-long-text');

    await context.setOffline(true);
    await getButton(page, t('orderForm.save')).click();
    await expect(page.getByText(t('orderForm.saved'))).toBeVisible();
    await page
      .getByText(t('orders.pendingMessage'))
      .or(getOrderCards(page))
      .filter({ visible: true })
      .first()
      .click();
    await expect(page.getByText(t('orders.pendingMessage'))).toBeVisible();
    await captureScreen('detail-pending');

    await context.setOffline(false);
    await expect(page.getByText(t('orders.pendingMessage'))).toBeHidden();
    await api.changeStages(order.id, 'cancelled');
    await expect(getButton(page, t('handOver.titles.return'))).toBeVisible();
    await captureScreen('detail-cancelled');

    await openAfterTrial(page, 'orders');
    await expect(getOrderCards(page)).toBeAttached();
    await expect(page.getByText(t('errors.read_only'))).toBeVisible();
    await captureScreen('list-read-only');
  },
);
