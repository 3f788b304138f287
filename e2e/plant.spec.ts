import { buildUsKeystrokes, TURKISH_Q_KEYS } from '../test/support/keyboardLayouts';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { installCamera, listLabelUrls, scanWithKeyboard, showToCamera } from './support/scanning';

const UNMEASURED = { widthCm: null, lengthCm: null };

test('the camera opens the carpet behind a label, and nothing is fetched from another host', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder({ items: [{}, {}] });
  const hosts = new Set<string>();
  page.on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).host));
  await installCamera(page);
  await openApp();

  await getButton(page, 'Scan a label').click();
  await showToCamera(page, (await listLabelUrls(api, order))[1]);

  await expect(page.getByRole('heading', { name: '1-2', exact: true })).toBeVisible();
  expect([...hosts]).toEqual([new URL(page.url()).host]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the camera works without a connection on the first visit', async ({
    page,
    context,
    api,
    openApp,
  }) => {
    const [labelUrl] = await listLabelUrls(api, await api.createOrder());
    await installCamera(page);
    await openApp();
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
    await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();
    await context.setOffline(true);

    await getButton(page, 'Scan a label').click();
    await showToCamera(page, labelUrl);

    await expect(page.getByRole('heading', { name: '1-1', exact: true })).toBeVisible();
  });
});

test('a keyboard-style scanner under the Turkish layout opens one carpet after another', async ({
  page,
  api,
  openApp,
}) => {
  const labelUrls = await listLabelUrls(api, await api.createOrder({ items: [{}, {}] }));
  await openApp();
  await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();

  for (const [index, labelUrl] of labelUrls.entries()) {
    await page.evaluate(
      (keystrokes) =>
        keystrokes.forEach((keystroke) =>
          document.body.dispatchEvent(new KeyboardEvent('keydown', keystroke)),
        ),
      [...buildUsKeystrokes(labelUrl, TURKISH_Q_KEYS), { key: 'Enter' }],
    );

    await expect(page.getByRole('heading', { name: `1-${index + 1}`, exact: true })).toBeVisible();
  }
});

test('carpets racked offline, with the rack field focused, reach the server', async ({
  page,
  context,
  api,
  openApp,
}) => {
  const order = await api.createOrder({ items: [{}, {}] });
  await api.changeStages(order.id, 'washing');
  const labelUrls = await listLabelUrls(api, order);
  await openApp();
  await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'Scan a label').click();
  await page.getByRole('radio', { name: 'Ready', exact: true }).click();
  await page.getByRole('textbox', { name: 'Rack' }).fill('b4');

  for (const labelUrl of labelUrls) await scanWithKeyboard(page, labelUrl);
  await expect(page.getByText('1-2 is ready')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => (await api.getOrder(order.id)).items)
    .toMatchObject([
      { status: 'ready', rack: 'B4' },
      { status: 'ready', rack: 'B4' },
    ]);
});

test('a scanned row never shows the state from before its scan', async ({ page, api, openApp }) => {
  const labelUrls = await listLabelUrls(api, await api.createOrder({ items: [{}, {}] }));
  await openApp('scan');
  await page.getByRole('radio', { name: 'Ready', exact: true }).click();
  const shownTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(document.body.innerText));
    observer.observe(document.body, { childList: true, characterData: true, subtree: true });
    return texts;
  });

  for (const labelUrl of labelUrls) await scanWithKeyboard(page, labelUrl);
  await expect(page.getByRole('button', { name: /^1-2.*Ready$/ })).toBeVisible();

  expect((await shownTexts.jsonValue()).filter((text) => text.includes('Received'))).toEqual([]);
});

test('a carpet is measured from the keyboard alone, and the price SMS is offered', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder({ items: [UNMEASURED] });
  await openApp();
  await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();
  await getButton(page, 'Scan a label').click();
  await page.getByRole('radio', { name: 'Measure' }).click();

  await scanWithKeyboard(page, (await listLabelUrls(api, order))[0]);
  await expect(page.getByRole('textbox', { name: 'Width' })).toBeFocused();
  await scanWithKeyboard(page, '200');
  await expect(page.getByRole('textbox', { name: 'Length' })).toBeFocused();
  await scanWithKeyboard(page, '250');

  await expect.poll(async () => (await api.getOrder(order.id)).total).toBe('250.00');
  await getButton(page, 'Send price SMS').click();

  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(/250[.,]00 TL/);
});

test('a partial delivery leaves the order in Distribution, showing what remains', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder({ items: [{}, {}] });
  await api.changeStages(order.id, 'washing', 'distribution');
  await openApp(`orders/${order.id}`);

  await getButton(page, 'Hand over some').click();
  await page.getByRole('checkbox', { name: '1-1' }).click();
  await getButton(page, 'Hand over 1 of 2').click();

  await expect(page.getByText('Partly delivered: 1 item remains')).toBeVisible();
  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({ stage: 'distribution', items: [{ status: 'delivered' }, { status: 'received' }] });
});

test('a cancelled order stays under "To return" until it is handed back', async ({ page, api, openApp }) => {
  const order = await api.createOrder();
  await api.changeStages(order.id, 'washing', 'cancelled');
  await openApp();
  await page.getByRole('radio', { name: 'To return 1' }).click();
  await page.getByRole('button', { name: 'Ayşe Yılmaz' }).click();

  await getButton(page, 'Hand back').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Hand back 1 of 1').click();
  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({ stage: 'cancelled', items: [{ status: 'delivered' }] });
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: 'To return 0' })).toBeVisible();
});

test('"Complete" writes each stage event of an upholstery order', async ({ page, api, openApp }) => {
  const order = await api.createOrder({ module: 'upholstery', items: [{ pricing: 'perPiece' }] });
  await openApp(`orders/${order.id}`);

  await getButton(page, 'Complete').click();
  await getButton(page, 'Yes, complete').click();

  await expect
    .poll(async () => (await api.getOrder(order.id)).stageEvents.map(({ to }) => to))
    .toEqual(['washing', 'distribution', 'delivered']);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  for (const path of ['orders', 'customers']) {
    test(`Back and Forward step through the selected ${path}`, async ({ page, api, openApp }) => {
      const ids = [];
      for (const name of ['Ayşe Yılmaz', 'İsmail Kaya']) {
        const customer = await api.createCustomer({ name });
        ids.push(path === 'orders' ? (await api.createOrder({ customer })).id : customer.id);
      }
      await openApp(path);
      await page.getByRole('button', { name: 'Ayşe Yılmaz' }).click();
      await page.getByRole('button', { name: 'İsmail Kaya' }).click();
      await expect(page).toHaveURL(new RegExp(ids[1]));

      await page.goBack();
      await expect(page.getByText('İsmail Kaya')).toHaveCount(1);
      await expect(page).toHaveURL(new RegExp(ids[0]));
      await page.goBack();
      await expect(page.getByText('Ayşe Yılmaz')).toHaveCount(1);
      await page.goForward();

      await expect(page.getByText('Ayşe Yılmaz').nth(1)).toBeVisible();
    });
  }

  test('the document order of the list is its visual order after a filter', async ({
    page,
    api,
    openApp,
  }) => {
    const [firstOrder] = [await api.createOrder(), await api.createOrder(), await api.createOrder()];
    await api.changeStages(firstOrder.id, 'washing');
    await openApp();
    await page.getByRole('radio', { name: 'In washing' }).click();
    await expect(page.getByText(/^#\d/)).toHaveText(['#1']);

    await page.getByRole('radio', { name: 'All' }).click();

    await expect(page.getByText(/^#\d/)).toHaveText(['#3', '#2', '#1']);
  });
});
