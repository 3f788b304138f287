import { delayPulls } from '../support/heldRequests';
import { createLongTextOrder } from '../support/longValues';
import { chooseFile, createNoisePhoto, fillStorage } from '../support/media';
import { expect, test, testInOwnBusiness } from './fixtures';
import { openAfterTrial } from './trial';

test('photos of an order', async ({ page, api, openApp, t, captureScreen }) => {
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

  await page.goto(`/app/orders/${order.id}/items/${order.media[0].itemId}`);
  await getButton(photoLabel).scrollIntoViewIfNeeded();
  await captureScreen('carpet');
});

testInOwnBusiness('states', async ({ page, context, api, openApp, t, captureScreen }) => {
  const order = await createLongTextOrder(api);
  const photo = await createNoisePhoto(page, 1600, 1600);
  const getButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const releasePulls = await delayPulls(page);
  await openApp(`orders/${order.id}/media`);
  await expect(page.getByRole('heading', { name: t('media.title') })).toBeVisible();
  await captureScreen('gallery-loading');

  releasePulls();
  await expect(page.getByText(t('media.emptyTitle'))).toBeVisible();
  await captureScreen('gallery-empty');

  await getButton(t('media.add')).click();
  await page.getByRole('radio', { name: '1-1' }).click();
  await context.setOffline(true);
  await chooseFile(page, t('media.capture.photo'), {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('a'),
  });
  await expect(page.getByText(t('errors.media_unsupported'))).toBeVisible();
  await captureScreen('capture-error');

  await chooseFile(page, t('media.capture.photo'), photo);
  await expect(page.getByText(t('media.waitingOffline', { count: 1 })).last()).toBeVisible();
  await captureScreen('long-capture-offline');

  await fillStorage(page, api, order.id, photo);
  await fillStorage(page, api, order.id, await createNoisePhoto(page, 800, 800));
  await context.setOffline(false);
  await expect(getButton(t('media.storage.getMore'))).toBeVisible();
  await captureScreen('storage-full');

  await page
    .getByRole('button', { name: t('media.states.refused') })
    .last()
    .click();
  await expect(getButton(t('media.viewer.zoomIn'))).toBeVisible();
  await captureScreen('long-viewer-refused');

  await getButton(t('common.close')).click();
  await getButton(t('media.storage.getMore')).click();
  await expect(page.getByRole('heading', { name: t('media.storage.waitingLabel') })).toBeVisible();
  await captureScreen('storage');

  await page.getByRole('radio', { name: t('media.storage.policies.autoDeleteOldest') }).click();
  await expect(getButton(t('media.storage.confirm'))).toBeVisible();
  await captureScreen('storage-policy-confirmation');

  await openAfterTrial(page, 'settings/storage');
  await expect(page.getByText(t('errors.read_only')).filter({ visible: true })).toBeVisible();
  await captureScreen('storage-read-only');

  await page.goto(`/app/orders/${order.id}/capture`);
  await expect(page.getByText(t('errors.read_only')).filter({ visible: true })).toBeVisible();
  await captureScreen('capture-read-only');

  await page.goto(`/app/orders/${order.id}/media/deleted`);
  await expect(page.getByText(t('media.viewer.missing'))).toBeVisible();
  await captureScreen('viewer-missing');
});
