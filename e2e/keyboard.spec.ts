import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test('a price is changed with the keyboard alone', async ({ page, t, openApp }) => {
  await openApp('settings/prices');
  const row = page.getByRole('button', { name: t('pricing.perM2') }).first();
  const nameField = page.getByRole('dialog').getByRole('textbox').first();

  await row.press('Enter');
  await expect(nameField).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(row).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(nameField).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.type('135');
  await page.keyboard.press('Enter');

  await expect(row).toContainText('₺135.00');
});
