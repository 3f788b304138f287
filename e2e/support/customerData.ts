import type { Page } from '@playwright/test';

export async function chooseImportFile(page: Page, buttonName: string, content: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'musteriler.csv', mimeType: 'text/csv', buffer: content });
}
