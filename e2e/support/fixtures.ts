import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n, type Language } from '../../src/i18n/i18n';
import { BusinessApi, type Credentials } from './BusinessApi';
import { openAppAs } from './openApp';

export interface AppOptions {
  /** The browser's language, which the app follows. */
  language: Language;
}

interface AppFixtures {
  /** The administrator of a business that is registered for this test alone. */
  api: BusinessApi;
  /** Opens `appPath` in `page`, signed in with `credentials`, by default those of `api`. */
  openApp: (appPath?: string, credentials?: Credentials) => Promise<void>;
  /** Does the same in a new browser context, as on a second device, and returns its page. */
  openOtherDevice: (appPath?: string, credentials?: Credentials) => Promise<Page>;
  /** The app's strings in `language`. */
  t: TFunction;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(LOCALES[language]),
  t: ({ language }, use) => use(i18n.getFixedT(language)),

  context: async ({ context }, use) => {
    const errorStacks: string[] = [];
    context.on('weberror', (webError) => errorStacks.push(String(webError.error().stack)));
    await use(context);
    expect(errorStacks, 'uncaught errors in the page').toEqual([]);
  },

  api: async ({ request, language }, use) => use(await BusinessApi.register(request, { language })),

  openApp: ({ page, api }, use) =>
    use((appPath, credentials = api.credentials) => openAppAs(page, credentials, appPath)),

  openOtherDevice: async ({ browser, api }, use) => {
    const pages: Page[] = [];
    await use(async (appPath, credentials = api.credentials) => {
      const page = await browser.newPage();
      pages.push(page);
      await openAppAs(page, credentials, appPath);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
