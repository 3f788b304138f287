import type { Page } from '@playwright/test';

/** Makes the server's responses say that the trial has ended. */
export function endTrial(page: Page): Promise<unknown> {
  return page.route(/\/(sync\/changes|business|auth\/)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/("trialEndsAt":")\d{4}/g, '$12020');
    await route.fulfill({ response, body });
  });
}

export async function openAfterTrial(page: Page, appPath: string): Promise<void> {
  await endTrial(page);
  await page.goto(`/app/${appPath}`);
}
