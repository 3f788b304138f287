// The loading, error and empty states of the lists that no feature walk shows without rows.
import { holdRequests } from '../support/heldRequests';
import { expect, testInOwnBusiness as test } from './fixtures';

const PULL_URL = '**/sync/changes*';
const MISSING_ROUTE_ID = '00000000-0000-4000-8000-000000000000';

const LISTS = [
  { name: 'prices', appPath: 'settings/prices', url: PULL_URL },
  { name: 'notifications', appPath: 'notifications', url: PULL_URL },
  { name: 'missing-route', appPath: `routes/${MISSING_ROUTE_ID}`, url: PULL_URL },
  { name: 'rejected-payments', appPath: 'accounts/rejected-payments', url: '/rejected-payments' },
  { name: 'duplicates', appPath: 'settings/duplicates', url: '/customer-duplicates' },
  { name: 'sms-credits', appPath: 'settings/sms/credits', url: '/sms/credits*' },
];

for (const { name, appPath, url } of LISTS) {
  test(`${name} while loading, after an error and in a new business`, async ({
    page,
    t,
    openApp,
    captureScreen,
  }) => {
    const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    const failRequests = await holdRequests(page, url);
    await openApp(appPath);
    await expect(skeleton).toBeVisible();
    await captureScreen(`${name}-loading`);

    failRequests();
    await expect(retryButton).toBeVisible();
    await captureScreen(`${name}-error`);

    await page.unroute(url);
    await page.reload();
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(skeleton).toBeHidden();
    await captureScreen(`${name}-loaded`);
  });
}
