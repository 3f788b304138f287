import type { Page } from '@playwright/test';

/** Leaves the requests to `url` unanswered. The returned function fails them, and every later one. */
export async function holdRequests(page: Page, url: string): Promise<() => void> {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({ status: 400, json: { code: 'unexpected', message: '' } });
  });
  return failRequests;
}
