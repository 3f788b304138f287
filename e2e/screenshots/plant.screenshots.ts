import { BusinessApi } from '../support/BusinessApi';
import { installCamera, listLabelUrls, scanWithKeyboard, showToCamera } from '../support/scanning';
import { expect, test as base } from './fixtures';

// These tests create orders, which would accumulate in the sample business with every project.
const test = base.extend({
  api: async ({ request }, use) => use(await BusinessApi.register(request)),
});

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

test('scanning', async ({ page, t, api, openApp, captureScreen }) => {
  const order = await createWashedOrder(api);
  const labelUrls = await listLabelUrls(api, order);
  await installCamera(page);
  await openApp();
  await expect(page.getByText(`#${order.number}`)).toBeVisible();
  await page.getByRole('button', { name: t('scanning.open') }).click();
  await page.getByRole('radio', { name: t('scanning.modes.measure') }).click();
  await scanWithKeyboard(page, labelUrls[2]);
  await page.getByRole('textbox', { name: t('orderItems.width') }).fill('80');
  await page.getByRole('textbox', { name: t('orderItems.length') }).fill('300');
  await captureScreen('measure');

  await page.getByRole('button', { name: t('measuring.saveAndNext') }).click();
  await expect(page.getByText(t('measuring.orderMeasured'))).toBeVisible();
  await captureScreen('measured');

  await page.getByRole('radio', { name: t('scanning.modes.ready'), exact: true }).click();
  await page.getByRole('textbox', { name: t('plant.rack') }).fill('B4');
  await scanWithKeyboard(page, labelUrls[0]);
  // A wide screen starts with the camera off.
  const cameraButton = page.getByRole('button', { name: t('scanner.useCamera') });
  if (await cameraButton.isVisible()) await cameraButton.click();
  await showToCamera(page, labelUrls[2]);
  await expect(page.getByText(t('scanning.applied.ready', { code: order.items[2].labelCode }))).toBeVisible();
  await captureScreen('rack');

  await page.getByRole('button', { name: order.items[0].labelCode }).click();
  await expect(page.getByRole('heading', { name: order.items[0].labelCode })).toBeVisible();
  await captureScreen('carpet');

  await page.getByRole('button', { name: t('plant.statusAndRack') }).click();
  await captureScreen('status');
});

test('partial delivery', async ({ page, t, api, openApp, captureScreen }) => {
  const [order, otherOrder] = [await createWashedOrder(api), await createWashedOrder(api)];
  await openApp(`orders/${order.id}`);
  await page.getByRole('button', { name: t('handOver.handOverSome') }).scrollIntoViewIfNeeded();
  await captureScreen('order');

  await page.getByRole('button', { name: t('handOver.handOverSome') }).click();
  await page.getByRole('checkbox').first().click();
  await scanWithKeyboard(page, otherOrder.items[0].labelCode);
  await expect(page.getByRole('alert')).toBeVisible();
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
