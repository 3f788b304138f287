import { BusinessApi, buildCredentials } from '../support/BusinessApi';
import { createInvitation } from '../support/staff';
import { expect, test } from './fixtures';

test('staff', async ({ page, t, openApp, captureScreen }) => {
  const closeSheet = () => page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await openApp('settings/staff');
  const invitationRow = page.getByRole('button', { name: 'driver3@kirkit.test' });
  await expect(invitationRow).toBeVisible();
  await expect(page.getByText(t('staff.you'), { exact: true })).toBeVisible();
  await captureScreen('staff');

  await invitationRow.click();
  await captureScreen('invitation');
  await closeSheet();

  await page.getByRole('button', { name: 'Hasan Aydın' }).click();
  await captureScreen('member');
  await closeSheet();

  await page.getByRole('button', { name: t('staff.invite') }).click();
  await captureScreen('invite');
});

test('selection', async ({ page, t, openApp, captureScreen }) => {
  await openApp('orders');
  await page.getByRole('button', { name: t('selection.start'), exact: true }).click();
  await page.getByRole('checkbox', { name: /#\d+/ }).first().click();
  await captureScreen('selection');

  await page.getByRole('button', { name: t('assignment.assignDriver') }).click();
  await captureScreen('driver-picker');
});

test('a new business', async ({ page, request, t, openApp, captureScreen }) => {
  await openApp('orders', (await BusinessApi.register(request)).credentials);
  const setupCard = page.getByRole('button', { name: t('setup.title') });
  await expect(setupCard).toBeVisible();
  await captureScreen('first-run');

  await setupCard.click();
  await captureScreen('setup');

  await page.goto('/app/settings/plan');
  const buyButton = page.getByRole('button', { name: t('plan.buy') }).first();
  await expect(buyButton).toBeVisible();
  await captureScreen('plan');

  await buyButton.click();
  await expect(page.getByText(t('plan.transferTitle'))).toBeVisible();
  await captureScreen('transfer');
});

test('profile', async ({ page, t, openApp, captureScreen }) => {
  await openApp('settings/profile');
  await expect(page.getByText(t('profile.access'))).toBeVisible();
  await captureScreen('profile');

  await page.getByRole('button', { name: t('deletion.title') }).click();
  await captureScreen('deletion');
});

test('signed out', async ({ page, request, t, captureScreen }) => {
  const { code } = await createInvitation(
    await BusinessApi.register(request),
    buildCredentials().email,
    'field',
  );
  await page.goto('/app/');
  const joinButton = page.getByRole('button', { name: t('join.link') });
  await expect(joinButton).toBeVisible();
  await captureScreen('welcome');

  await joinButton.click();
  await page.getByRole('textbox', { name: t('join.code') }).fill(code);
  await captureScreen('join-code');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await expect(page.getByLabel(t('auth.displayName'))).toBeVisible();
  await captureScreen('join-account');

  await page.goto('/app/reset-password');
  await page.getByLabel(t('auth.email')).fill(buildCredentials().email);
  await page.getByRole('button', { name: t('passwordReset.sendCode') }).click();
  await expect(page.getByText(t('passwordReset.codeHeadline'))).toBeVisible();
  await captureScreen('password-reset');
});
