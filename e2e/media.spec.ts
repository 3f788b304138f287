import type { Page } from '@playwright/test';

import type { BusinessApi } from './support/BusinessApi';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { chooseFile, createNoisePhoto, fillStorage, recordVideo, uploadMedia } from './support/media';

async function listMediaIds(api: BusinessApi, orderId: string) {
  return (await api.getOrder(orderId)).media.map(({ id }) => id);
}

/** Fills the 50 MB that the business's one order has brought. */
async function createFullOrder(page: Page, api: BusinessApi) {
  const order = await api.createOrder();
  // The new photo is larger than the gap that the small ones leave, and smaller than the oldest.
  await fillStorage(page, api, order.id, await createNoisePhoto(page, 1600, 1600));
  await fillStorage(page, api, order.id, await createNoisePhoto(page, 600, 600));
  return {
    order,
    photo: await createNoisePhoto(page, 1100, 1100),
    storedIds: await listMediaIds(api, order.id),
  };
}

test('acceptance check 8: with full storage and auto-delete, a new photo replaces the oldest', async ({
  page,
  api,
  openApp,
}) => {
  const { order, photo, storedIds } = await createFullOrder(page, api);
  await openApp('settings/storage');
  await page.getByRole('radio', { name: 'Delete the oldest' }).click();
  await getButton(page, 'Turn on').click();
  await expect.poll(async () => (await api.getBusiness()).mediaPolicy).toBe('autoDeleteOldest');

  await page.goto(`/app/orders/${order.id}`);
  await getButton(page, 'Add photo or video').click();
  await page.getByRole('tab', { name: 'After 0' }).click();
  await chooseFile(page, 'Take photo', photo);

  await expect(getButton(page, 'Photo, After')).toBeVisible();
  await expect(page.getByRole('tab', { name: `Before ${storedIds.length - 1}` })).toBeVisible();
  expect(await listMediaIds(api, order.id)).toEqual([...storedIds.slice(1), expect.any(String)]);
});

test('with full storage and block, a photo waits on the device until there is space', async ({
  page,
  api,
  openApp,
}) => {
  const { order, photo, storedIds } = await createFullOrder(page, api);
  await openApp(`orders/${order.id}/capture`);
  await page.getByRole('tab', { name: 'After 0' }).click();

  await chooseFile(page, 'Take photo', photo);

  await expect(page.getByText('Storage is full')).toBeVisible();
  await expect(getButton(page, 'Get more storage')).toBeVisible();
  await expect(getButton(page, 'Photo, After, Not uploaded')).toBeVisible();
  expect(await listMediaIds(api, order.id)).toEqual(storedIds);

  await api.createOrder();

  await expect(getButton(page, 'Photo, After')).toBeVisible();
  expect(await listMediaIds(api, order.id)).toEqual([...storedIds, expect.any(String)]);
});

test('a photo whose upload fails survives a reload and is uploaded once, at 1600 px', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}/capture`);
  await page.route('**/orders/*/media', (route) => route.abort());
  await chooseFile(page, 'Take photo', await createNoisePhoto(page, 2000, 500));
  await expect(getButton(page, 'Photo, Before, Waiting')).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Photo, Before').click();

  await expect(page.getByRole('img', { name: 'Photo, Before' }).last()).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  expect(await listMediaIds(api, order.id)).toHaveLength(1);
});

test("a browser's WebM recorded offline is uploaded on reconnecting, and plays", async ({
  page,
  context,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  const video = await recordVideo(page);
  await openApp(`orders/${order.id}/capture`);
  await expect(page.getByText('Record the condition')).toBeVisible();
  await context.setOffline(true);
  await chooseFile(page, 'Record video', video);
  await expect(getButton(page, 'Video, Before, Waiting').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  await context.setOffline(false);
  await getButton(page, 'Video, Before').click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('a large video is compressed in the browser', async ({ page, api, openApp }) => {
  const order = await api.createOrder();
  const video = await recordVideo(page);
  // A Matroska Void element of 9 MB, which players skip.
  const padding = Buffer.concat([Buffer.from([0xec, 0x10, 0x90, 0x00, 0x00]), Buffer.alloc(0x900000)]);
  await openApp(`orders/${order.id}/capture`);
  const upload = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/media'),
  );

  await chooseFile(page, 'Record video', { ...video, buffer: Buffer.concat([video.buffer, padding]) });

  await expect(getButton(page, 'Video, Before')).toBeVisible({ timeout: 60_000 });
  expect(parseInt(await (await upload).headerValue('content-length'), 10)).toBeLessThan(1024 * 1024);
  expect((await api.getOrder(order.id)).media[0].durationSeconds).toBeGreaterThan(1);
});

test('the viewer follows the arrow keys, and Escape closes it', async ({ page, api, openApp }) => {
  const order = await api.createOrder();
  const photo = await createNoisePhoto(page, 40, 30);
  for (const phase of ['before', 'after']) await uploadMedia(api, order.id, photo, { phase });
  await openApp(`orders/${order.id}/media`);
  await getButton(page, 'Photo, Before').click();
  await expect(page.getByText('1 of 2')).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Add photo or video')).toBeVisible();
});

test('the viewer zooms, downloads and deletes a photo', async ({ page, api, openApp }) => {
  const order = await api.createOrder();
  await uploadMedia(api, order.id, await createNoisePhoto(page, 400, 300));
  await openApp(`orders/${order.id}/media`);
  await getButton(page, 'Photo, Before').click();
  const photo = page.getByRole('img', { name: 'Photo, Before' }).last();

  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(3 * 390);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  expect((await download).suggestedFilename()).toMatch(/^1-before-\w{6}\.jpeg$/);

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete').last().click();
  await expect(page.getByText('No photos yet')).toBeVisible();
  expect((await api.getBusiness()).storageUsedMb).toBe(0);
});
