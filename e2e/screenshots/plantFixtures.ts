import type { Page } from '@playwright/test';

import { BusinessApi } from '../support/BusinessApi';
import { test as base } from './fixtures';

const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** For walks that change data, which would accumulate in the sample business with every project. */
export const test = base.extend({
  api: async ({ request, language }, use) => use(await BusinessApi.register(request, { language })),
});

/** An order in washing that totals ₺1.234.567,89, of a customer with a 40-character name. */
export async function createLongTextOrder(api: BusinessApi) {
  const order = await api.createOrder({
    customer: await api.createCustomer({ name: 'Abdurrahman Şerafettin Karamustafaoğlu E' }),
    items: [
      { kind: 'El dokuması Hereke ipek salon halısı', widthCm: 300, lengthCm: 500, unitPrice: '82304.52' },
      { kind: 'Yolluk', pricing: 'perPiece', unitPrice: '0.09' },
    ],
  });
  await api.changeStages(order.id, 'washing');
  return order;
}

/** Opens `appPath` with the browser's clock past the end of the trial. */
export async function openAfterTrial(page: Page, appPath: string): Promise<void> {
  await page.clock.setSystemTime(Date.now() + TRIAL_DURATION_MS);
  await page.goto(`/app/${appPath}`);
}

/** Leaves the app's pulls unanswered until the returned function is called. */
export async function delayPulls(page: Page): Promise<() => void> {
  let releasePulls: () => void;
  const release = new Promise<void>((resolve) => (releasePulls = resolve));
  await page.route('**/sync/changes*', async (route) => {
    await release;
    await route.continue();
  });
  return releasePulls;
}
