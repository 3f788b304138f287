import type { Page, Route } from '@playwright/test';

async function deferRequests(
  page: Page,
  url: string,
  answer: (route: Route) => Promise<void>,
): Promise<() => void> {
  let releaseRequests: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, async (route) => {
    await release;
    await answer(route);
  });
  return releaseRequests;
}

/** Leaves the requests to `url` unanswered. The returned function fails them, and every later one. */
export function holdRequests(page: Page, url: string): Promise<() => void> {
  return deferRequests(page, url, (route) =>
    route.fulfill({ status: 400, json: { code: 'unexpected', message: '' } }),
  );
}

/** Leaves the app's pulls unanswered until the returned function is called. */
export function delayPulls(page: Page): Promise<() => void> {
  return deferRequests(page, '**/sync/changes*', (route) => route.continue());
}
