import type { Page } from '@playwright/test';

import { saveTokens } from '../../src/store/session/tokenStorage';
import { BusinessApi, type Credentials } from './BusinessApi';

/** Opens `appPath` (such as `orders/<id>`) in `page`, in a new session of the user with `credentials`. */
export async function openAppAs(page: Page, credentials: Credentials, appPath = ''): Promise<void> {
  const { tokens } = await BusinessApi.signIn(page.request, credentials);
  // localStorage can be written only from a page of the app's origin.
  await page.goto('/health');
  const setItem = (key: string, value: string) =>
    page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  await saveTokens({ setItem }, tokens);
  await page.goto(`/app/${appPath}`);
}
