import { buildCredentials } from './support/BusinessApi';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new business has no orders and 14 days of trial', async ({ page }) => {
  const { email, password } = buildCredentials();
  await page.goto('/');

  await page.getByRole('button', { name: 'Start 14-day free trial' }).click();
  await page.getByLabel('Business name').fill('Lale Halı Yıkama');
  await page.getByLabel('Your name').fill('Deniz Kaya');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('No orders yet')).toBeVisible();
  await expect(page.getByText('Trial: 14 days left')).toBeVisible();
});

test('a registered business stays signed in after a reload', async ({ api, openApp, page }) => {
  await api.createOrder();
  await openApp();
  await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Ayşe Yılmaz')).toBeVisible();
});

test('an account opens with its orders on a second device', async ({ api, openOtherDevice }) => {
  await api.createOrder();

  const otherPage = await openOtherDevice();

  await expect(otherPage.getByText('Ayşe Yılmaz')).toBeVisible();
});

test.describe('in a Turkish browser', () => {
  test.use({ language: 'tr' });

  test('the empty Orders list is in Turkish', async ({ openApp, page }) => {
    await openApp();

    await expect(page.getByText('Henüz sipariş yok')).toBeVisible();
  });
});
