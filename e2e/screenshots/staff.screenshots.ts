import { BusinessApi } from '../support/BusinessApi';
import { LONG_NAME } from '../support/longValues';
import { addStaffMember } from '../support/staff';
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

test('a new team', async ({ page, context, request, t, openApp, captureScreen }) => {
  const api = await BusinessApi.register(request);
  await openApp('settings/staff', api.credentials);
  await expect(page.getByText(t('staff.emptyTitle'))).toBeVisible();
  await captureScreen('staff-empty');

  await addStaffMember(api, 'field', LONG_NAME);
  await page.getByRole('button', { name: LONG_NAME }).click();
  await captureScreen('member-long-name');

  const deactivateButton = page.getByRole('button', { name: t('staff.deactivate') });
  await deactivateButton.click();
  await expect(page.getByText(t('staff.deactivateMessage'))).toBeVisible();
  await captureScreen('deactivate');

  await deactivateButton.click();
  await expect(page.getByRole('heading', { name: t('staff.deactivated') })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('sync.connectionNotice'))).toBeVisible();
  await captureScreen('staff-offline');
});
