import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listTextDefects } from './listTextDefects';

const MAX_FRAME_COUNT = 8;
const FRAME_INTERVAL_MS = 150;
const POLL_INTERVAL_MS = 5000;
const POLL_TIMEOUT_MS = 15_000;

/** Returns the first screenshot that equals the one before it, or the last one of a screen that keeps moving. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let previousImage = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const image = await page.screenshot();
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`));
}

async function listDefects(page: Page, language: string): Promise<string[]> {
  return [...(await listSeriousViolations(page)), ...(await listTextDefects(page, language))];
}

/** Saves the screen to `imagePath`. An accessibility or text defect fails the test without ending it. */
export async function captureScreen(page: Page, imagePath: string, language: string): Promise<void> {
  await mkdir(path.dirname(imagePath), { recursive: true });
  await writeFile(imagePath, await takeStableScreenshot(page));
  // Polled, because a toast has a low contrast while it fades out.
  await expect
    .configure({ soft: true })
    .poll(() => listDefects(page, language), {
      message: path.basename(imagePath),
      intervals: [POLL_INTERVAL_MS],
      timeout: POLL_TIMEOUT_MS,
    })
    .toEqual([]);
}
