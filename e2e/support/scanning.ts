import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import QRCode from 'qrcode';

import { buildLabelUrl, buildTrackingUrl } from '../../src/domain/labels';
import type { Order } from '../../src/domain/records';
import { layout } from '../../src/theme/tokens';
import type { BusinessApi } from './BusinessApi';

/** The text of each item's QR code. */
export async function listLabelUrls(api: BusinessApi, order: Order): Promise<string[]> {
  const trackingUrl = buildTrackingUrl((await api.getBusiness()).trackingUrlPrefix, order.trackingToken);
  return order.items.map(({ id }) => buildLabelUrl(trackingUrl, id));
}

export async function scanWithKeyboard(page: Page, text: string): Promise<void> {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

/** Gives the page a camera that films a canvas, on which `showToCamera` draws. Call it before the app opens. */
export async function installCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 460 });
      const context = canvas.getContext('2d');
      setInterval(() => {
        context.fillRect(0, 0, canvas.width, canvas.height);
        const label = window['cameraImage'];
        if (label?.complete)
          context.drawImage(label, (canvas.width - label.width) / 2, (canvas.height - label.height) / 2);
      }, 100);
      return canvas.captureStream();
    };
  });
}

/** A wide screen starts with the camera off. */
export async function turnCameraOn(page: Page, t: TFunction): Promise<void> {
  if (page.viewportSize().width < layout.wideBreakpoint) return;
  await page.getByRole('button', { name: t('scanner.useCamera') }).click();
}

export async function showToCamera(page: Page, text: string): Promise<void> {
  const imageUrl = await QRCode.toDataURL(text, { scale: 5 });
  await page.evaluate((src) => {
    window['cameraImage'] = Object.assign(new Image(), { src });
  }, imageUrl);
}
