import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { AppOptions } from '../support/fixtures';
import type { ScreenshotOptions } from './fixtures';

const SMALLEST_VIEWPORT = { width: 360, height: 640 };
const VIEWPORTS = [SMALLEST_VIEWPORT, { width: 390, height: 844 }, { width: 1280, height: 800 }];
const LANGUAGES = ['en', 'tr'] as const;

export default defineConfig<AppOptions & ScreenshotOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  projects: [
    ...VIEWPORTS.flatMap((viewport) =>
      LANGUAGES.map((language) => ({ name: `${viewport.width}-${language}`, use: { viewport, language } })),
    ),
    { name: '360-tr-large', use: { viewport: SMALLEST_VIEWPORT, language: 'tr', fontScale: 1.3 } },
  ],
});
