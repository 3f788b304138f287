import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { AppOptions } from '../support/fixtures';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
const LANGUAGES = ['en', 'tr'] as const;

export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  projects: VIEWPORTS.flatMap((viewport) =>
    LANGUAGES.map((language) => ({ name: `${viewport.width}-${language}`, use: { viewport, language } })),
  ),
});
