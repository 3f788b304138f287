import { randomUUID } from 'node:crypto';

import type { BusinessApi } from '../support/BusinessApi';
import { delayPulls } from '../support/heldRequests';
import { createLongTextOrder } from '../support/longValues';
import {
  installCamera,
  listLabelUrls,
  scanWithKeyboard,
  showToCamera,
  turnCameraOn,
} from '../support/scanning';
import { addStaffMember } from '../support/staff';
import { expect, testInOwnBusiness as test } from './fixtures';
import { openAfterTrial } from './trial';

async function createWashedOrder(api: BusinessApi) {
  const order = await api.createOrder({
    items: [
      { note: 'Köşede kahve lekesi' },
      { kind: 'Yün halı', widthCm: 160, lengthCm: 230, status: 'ready', rack: 'B4' },
      { kind: 'Yolluk', widthCm: null, lengthCm: null },
    ],
  });
  await api.changeStages(order.id, 'washing');
  return order;
}

test('measuring and racking', async ({ page, t, api, openApp, captureScreen }) => {
  const order = await createWashedOrder(api);
  const labelUrls = await listLabelUrls(api, order);
  const selectMode = (mode: 'measure' | 'ready') =>
    page.getByRole('radio', { name: t(`scanning.modes.${mode}`), exact: true }).click();
  await installCamera(page);
  await openApp('scan', (await addStaffMember(api, 'plant')).credentials);
  await expect(page.getByText(t('scanning.hints.open'))).toBeVisible();
  await captureScreen('scanner');

  await selectMode('ready');
  await scanWithKeyboard(page, labelUrls[2]);
  await expect(page.getByText(t('scanning.warnings.notMeasured'))).toBeVisible();
  await captureScreen('rack-unmeasured');

  await selectMode('measure');
  await scanWithKeyboard(page, labelUrls[2]);
  await page.getByRole('textbox', { name: t('orderItems.width') }).fill('80');
  await page.getByRole('textbox', { name: t('orderItems.length') }).fill('300');
  await captureScreen('measure');

  await page.getByRole('button', { name: t('measuring.saveAndNext') }).click();
  await expect(page.getByText(t('measuring.orderMeasured'))).toBeVisible();
  await captureScreen('measured');

  await selectMode('ready');
  await page.getByRole('textbox', { name: t('plant.rack') }).fill('B4');
  await scanWithKeyboard(page, labelUrls[0]);
  await turnCameraOn(page, t);
  await showToCamera(page, labelUrls[2]);
  await expect(page.getByText(t('scanning.applied.ready', { code: '1-3' }))).toBeVisible();
  await captureScreen('rack');

  await page.getByRole('button', { name: '1-1' }).click();
  await expect(page.getByRole('heading', { name: '1-1' })).toBeVisible();
  await captureScreen('carpet');

  await page.getByRole('button', { name: t('plant.statusAndRack') }).click();
  await captureScreen('status');
});

test('long texts, offline', async ({ page, context, t, api, openApp, captureScreen }) => {
  const order = await createLongTextOrder(api);
  await installCamera(page);
  await openApp(`orders/${order.id}/items/${order.items[0].id}`);
  await expect(page.getByRole('heading', { name: '1-1' })).toBeVisible();
  await captureScreen('long-carpet');

  await page.goto('/app/scan');
  await page.getByRole('radio', { name: t('scanning.modes.measure') }).click();
  await scanWithKeyboard(page, '1-1');
  await page.getByRole('button', { name: t('measuring.saveAndNext') }).click();
  await expect(page.getByRole('button', { name: '1-1' })).toBeVisible();
  await captureScreen('long-measured');

  await context.setOffline(true);
  await page.getByRole('radio', { name: t('scanning.modes.delivered') }).click();
  await scanWithKeyboard(page, '1-1');
  await expect(page.getByRole('button', { name: '1-1' })).toBeVisible();
  await captureScreen('long-deliver-offline');

  await page.getByRole('button', { name: '1-1' }).click();
  await expect(page.getByRole('heading', { name: '1-1' })).toBeVisible();
  await captureScreen('long-carpet-pending');
});

test('states', async ({ page, t, api, openApp, captureScreen }) => {
  const order = await createWashedOrder(api);
  const itemPath = `orders/${order.id}/items/${order.items[0].id}`;
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  const releasePulls = await delayPulls(page);
  await openApp(itemPath);
  await expect(page.getByRole('heading', { name: t('plant.itemTitle.carpet') })).toBeVisible();
  await captureScreen('carpet-loading');
  releasePulls();

  await page.goto('/app/scan');
  await turnCameraOn(page, t);
  await page.getByRole('textbox', { name: t('scanner.labelCode') }).fill('77-1');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('scanner.failures.unknown.title'))).toBeVisible();
  await captureScreen('camera-denied-unknown-label');

  await page.goto(`/app/orders/${order.id}/items/${randomUUID()}`);
  await expect(page.getByText(t('scanner.failures.removed.title'))).toBeVisible();
  await captureScreen('carpet-removed');

  await page.goto(`/app/orders/${randomUUID()}/hand-over`);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('hand-over-error');

  await page.goto(`/app/orders/${(await api.createOrder()).id}/hand-over`);
  await expect(page.getByText(t('handOver.nothingLeft'))).toBeVisible();
  await captureScreen('hand-over-empty');

  await openAfterTrial(page, itemPath);
  await expect(page.getByText(t('errors.read_only')).filter({ visible: true })).toBeVisible();
  await captureScreen('carpet-read-only');

  await page.goto('/app/scan');
  await expect(page.getByText(t('errors.read_only')).filter({ visible: true })).toBeVisible();
  await captureScreen('scanner-read-only');
});

test('partial delivery', async ({ page, t, api, openApp, captureScreen }) => {
  const [order, otherOrder] = [await createWashedOrder(api), await createLongTextOrder(api)];
  await installCamera(page);
  await openApp(`orders/${order.id}`);
  await page.getByRole('button', { name: t('handOver.handOverSome') }).click();
  await page.getByRole('checkbox').first().click();
  await scanWithKeyboard(page, otherOrder.items[0].labelCode);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('hand-over');

  await page
    .getByRole('button', { name: t('handOver.confirm.delivery', { selectedCount: 1, total: 3 }) })
    .click();
  await page.getByText(t('handOver.remainingTitle', { count: 2 })).scrollIntoViewIfNeeded();
  await captureScreen('partly-delivered');
});

test('many orders', async ({ page, t, api, openApp, captureScreen }) => {
  await createWashedOrder(api);
  await api.changeStages((await createWashedOrder(api)).id, 'cancelled');
  await openApp();
  await expect(page.getByRole('radio', { name: t('plant.toReturn') })).toBeVisible();
  await captureScreen('to-return');

  await page.getByRole('button', { name: t('selection.start'), exact: true }).click();
  await page.getByRole('button', { name: t('selection.selectAll') }).click();
  await captureScreen('selection');

  await page.getByRole('button', { name: t('bulk.moveStage') }).click();
  await captureScreen('move-stage');
});
