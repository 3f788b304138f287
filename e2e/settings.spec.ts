import { expect, test } from './support/fixtures';

test('an item type is added, repriced and removed', async ({ page, openApp }) => {
  await openApp('settings/prices');
  const row = page.getByRole('button', { name: /^Antique kilim/ });
  const priceField = page.getByRole('textbox', { name: 'Price' });

  await page.getByRole('button', { name: 'Add item type' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Antique kilim');
  await priceField.fill('1.250,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(row).toContainText('₺1,250.50');

  await row.click();
  await priceField.fill('900');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(row).toContainText('₺900.00');

  await row.click();
  await page.getByRole('button', { name: 'Remove from list' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(row).toBeHidden();
});

test('a new business name shows in Settings after saving', async ({ page, openApp }) => {
  await openApp('settings');

  await page.getByRole('button', { name: 'Business details' }).click();
  await page.getByLabel('Business name').fill('Lale Halı Yıkama');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toContainText('Saved');
  await expect(page).toHaveURL(/\/app\/settings$/);
  await expect(page.getByText('Lale Halı Yıkama')).toBeVisible();
});

test('the chosen language survives a reload', async ({ page, openApp }) => {
  await openApp('settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
});

test("the browser's Back returns to Settings", async ({ page, openApp }) => {
  await openApp('settings');
  await page.getByRole('button', { name: 'Price list' }).click();
  await expect(page).toHaveURL(/\/app\/settings\/prices$/);

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a link that needs a session opens after signing in', async ({ page, api }) => {
  await page.goto('/app/settings/prices');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(api.credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(api.credentials.password);
  await page.getByLabel('Password', { exact: true }).press('Enter');

  await expect(page.getByRole('heading', { name: 'Price list' })).toBeVisible();
});

test('signing out ends the session for good', async ({ page, openApp }) => {
  await openApp('settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/\/app\/welcome$/);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
