import type { Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/doubleTap';

/** Call it between two presses of one button, which Playwright could make fast enough to be a double tap. */
export function waitPastDoubleTap(page: Page): Promise<void> {
  return page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}
