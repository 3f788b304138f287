import { buildCredentials, BusinessApi } from '../support/BusinessApi';
import { LONG_BUSINESS_NAME } from '../support/longValues';
import { createInvitation } from '../support/staff';
import { expect, test } from './fixtures';

test('welcome and register', async ({ page, t, captureScreen }) => {
  await page.goto('/app/');
  await expect(page.getByText(t('auth.headline'))).toBeVisible();
  await captureScreen('welcome');

  await page.getByRole('button', { name: t('auth.startTrial') }).click();
  await expect(page.getByLabel(t('auth.businessName'))).toBeVisible();
  await captureScreen('register');

  await page.getByRole('button', { name: t('auth.register') }).click();
  await expect(page.getByText(t('validation.email'))).toBeVisible();
  await captureScreen('register-invalid');
});

test('sign in and reset the password', async ({ page, t, captureScreen }) => {
  const { email, password } = buildCredentials();
  await page.goto('/app/sign-in');
  await expect(page.getByText(t('auth.signInHeadline'))).toBeVisible();
  await captureScreen('sign-in');

  await page.getByLabel(t('auth.email')).fill(email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen('sign-in-error');

  await page.getByRole('button', { name: t('passwordReset.link') }).click();
  await captureScreen('password-reset-email');

  await page.getByRole('button', { name: t('passwordReset.sendCode') }).click();
  await expect(page.getByText(t('passwordReset.codeHeadline'))).toBeVisible();
  await captureScreen('password-reset-code');
});

test('join', async ({ page, request, t, captureScreen }) => {
  const api = await BusinessApi.register(request, { businessName: LONG_BUSINESS_NAME });
  const { code } = await createInvitation(api, buildCredentials().email, 'field');
  await page.goto(`/app/join?code=${code}`);
  const continueButton = page.getByRole('button', { name: t('common.continue') });
  await expect(continueButton).toBeVisible();
  await captureScreen('join-code');

  await continueButton.click();
  await expect(page.getByLabel(t('auth.displayName'))).toBeVisible();
  await captureScreen('join-account');
});
