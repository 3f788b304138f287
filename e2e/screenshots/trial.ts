import type { Page } from '@playwright/test';

const TRIAL_DURATION_MS = 14 * 24 * 60 * 60 * 1000;

/** Makes the server's responses say that the trial has ended, for a screen that must keep today's date. */
export function endTrial(page: Page): Promise<unknown> {
  return page.route(/\/(sync\/changes|business|auth\/)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/("trialEndsAt":")\d{4}/g, '$12020');
    await route.fulfill({ response, body });
  });
}

/** Opens `appPath` with the browser's clock past the end of the trial. */
export async function openAfterTrial(page: Page, appPath: string): Promise<void> {
  await page.clock.setSystemTime(Date.now() + TRIAL_DURATION_MS);
  await page.goto(`/app/${appPath}`);
}
