import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { DEFAULT_TEMPLATES } from '../src/domain/templates';
import { decodeQrCode, parseEscPos } from '../test/support/printing/escPosParser';
import { expect, test } from './support/fixtures';
import { LOGO_PATH, printLabels } from './support/printing';

/** Headless Chromium has no print dialog, so each frame reports what it would have printed. */
async function recordPrinting(page: Page): Promise<string[]> {
  const printedTexts: string[] = [];
  await page.exposeFunction('reportPrint', (text: string) => printedTexts.push(text));
  await page.addInitScript('window.print = () => top.reportPrint(document.body.textContent)');
  return printedTexts;
}

async function chooseAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Print and share' }).click();
  await page.getByRole('button', { name }).click();
}

for (const [paperMm, headWidth] of [
  [58, 384],
  [80, 576],
]) {
  test(`acceptance check 4: the QR code of the ${paperMm} mm label opens the order's stage, without phone or price`, async ({
    api,
    page,
  }) => {
    await api.call('PUT', '/business/logo', { data: { image: readFileSync(LOGO_PATH, 'base64') } });
    await api.call('PUT', '/templates/label', { data: { ...DEFAULT_TEMPLATES.label, paperMm } });
    const order = await api.createOrder({ customer: await api.createCustomer({ phone: '+905324567890' }) });
    await api.changeStages(order.id, 'washing');
    const [label] = parseEscPos(await printLabels(api, order), headWidth);

    await page.goto(decodeQrCode(label));

    await expect(page.locator('[aria-current]')).toContainText('In washing');
    await expect(page.getByText('Order #1')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/456|7890|300|₺|TL|Yılmaz/);
  });
}

test('acceptance check 11: printing a receipt without a printer offers the PDF', async ({
  api,
  page,
  openApp,
}) => {
  const printedTexts = await recordPrinting(page);
  await openApp(`orders/${(await api.createOrder()).id}`);

  await chooseAction(page, 'Print receipt');
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();

  await expect
    .poll(() => printedTexts)
    .toEqual([expect.stringMatching(/^Lale Halı Yıkama.*Total +300\.00 TL.*not a fiscal document\.$/)]);
});

test("a receipt opens in WhatsApp to the customer's number", async ({ api, page, context, openApp }) => {
  const order = await api.createOrder({ customer: await api.createCustomer({ phone: '+905324567890' }) });
  await context.route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  await openApp(`orders/${order.id}`);
  const request = context.waitForEvent('request', (candidate) =>
    candidate.url().startsWith('https://wa.me/'),
  );

  await chooseAction(page, 'Send receipt on WhatsApp');

  const url = new URL((await request).url());
  expect(url.pathname).toBe('/905324567890');
  expect(url.searchParams.get('text')).toContain(`/public/track/${order.trackingToken}`);
});

test('an uploaded logo shows on the tracking page', async ({ api, page, openApp }) => {
  const order = await api.createOrder();
  await openApp('settings/printing');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload logo' }).click();
  await (await fileChooser).setFiles(LOGO_PATH);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();

  await page.goto(`/public/track/${order.trackingToken}`);

  await expect(page.locator('img.logo')).toHaveJSProperty('naturalWidth', 400);
});

test("a saved template changes another device's receipt", async ({ api, page, openApp, openOtherDevice }) => {
  const otherPage = await openOtherDevice(`orders/${(await api.createOrder()).id}`);
  await openApp('settings/printing');
  await page.getByRole('button', { name: 'Receipt template' }).click();
  await page.getByLabel('Footer text').fill('Yine bekleriz');
  await page.keyboard.press('Enter');

  await chooseAction(otherPage, 'Print receipt');

  await expect(otherPage.getByTitle('Preview')).toHaveAttribute('srcdoc', /Yine bekleriz/);
});
