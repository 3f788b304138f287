import { expect, test } from './fixtures';

test('welcome and register', async ({ page, t, captureScreen }) => {
  await page.goto('/app/');
  await expect(page.getByText(t('auth.headline'))).toBeVisible();
  await captureScreen('welcome');

  await page.getByRole('button', { name: t('auth.startTrial') }).click();
  await expect(page.getByLabel(t('auth.businessName'))).toBeVisible();
  await captureScreen('register');
});

test('sign in', async ({ page, t, captureScreen }) => {
  await page.goto('/app/sign-in');
  await expect(page.getByText(t('auth.signInHeadline'))).toBeVisible();
  await captureScreen('sign-in');
});
