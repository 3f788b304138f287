import { chooseFile } from '../support/media';
import { expect, test } from './fixtures';

test('photos of an order, and storage', async ({ page, api, openApp, t, captureScreen }) => {
  const { items } = await api.call<{ items }>('GET', '/orders?stage=distribution');
  const order = items.find(({ media }) => media.length > 0);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const photoLabel = `${t('media.kinds.photo')}, ${t('media.phases.before')}`;

  await openApp(`orders/${order.id}`);
  await getButton(t('media.add')).scrollIntoViewIfNeeded();
  await captureScreen('order');

  await page.goto(`/app/orders/${order.id}/media`);
  await expect(getButton(photoLabel)).toBeVisible();
  await captureScreen('gallery');

  await getButton(photoLabel).click();
  await expect(getButton(t('media.viewer.zoomIn'))).toBeVisible();
  await captureScreen('viewer');

  await getButton(t('common.close')).click();
  await getButton(t('media.add')).click();
  await expect(page.getByText(t('media.capture.afterTitle'))).toBeVisible();
  await captureScreen('capture');

  const buffer = await (await page.request.get(order.media[0].url)).body();
  await page.route('**/orders/*/media', (route) =>
    route.fulfill({ status: 409, json: { code: 'storage_full', message: '' } }),
  );
  await chooseFile(page, t('media.capture.photo'), { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(t('media.storage.getMore'))).toBeVisible();
  await captureScreen('storage-full');

  await page.goto('/app/settings/storage');
  await expect(page.getByText(t('media.storage.fullTitle'), { exact: true })).toBeVisible();
  await captureScreen('storage');
});
