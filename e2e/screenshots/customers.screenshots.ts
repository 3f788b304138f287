import { delayPulls } from '../support/heldRequests';
import { createLongTextOrder } from '../support/longValues';
import { expect, test, testInOwnBusiness } from './fixtures';
import { openAfterTrial } from './trial';

test('list, card and sheets', async ({ page, t, openApp, captureScreen }) => {
  await openApp('customers');
  const debtorCard = page.getByRole('button', { name: '₺' }).first();
  await expect(debtorCard).toBeVisible();
  await captureScreen('list');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('common.noResults'))).toBeVisible();
  await captureScreen('list-no-results');

  await page.getByRole('searchbox').clear();
  await debtorCard.click();
  await expect(page.getByRole('heading', { name: t('addresses.title') })).toBeVisible();
  await captureScreen('card');

  await page.getByRole('heading', { name: t('customers.paymentHistory') }).scrollIntoViewIfNeeded();
  await captureScreen('card-history');

  await page.getByRole('button', { name: t('addresses.add') }).click();
  await captureScreen('address');
});

testInOwnBusiness(
  'loading, empty, offline and error',
  async ({ page, context, t, openApp, captureScreen }) => {
    const releasePulls = await delayPulls(page);
    await openApp('customers');
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen('list-loading');

    releasePulls();
    await expect(page.getByText(t('customers.emptyTitle'))).toBeVisible();
    await captureScreen('list-empty');

    await context.setOffline(true);
    await page.getByRole('button', { name: t('customers.add') }).click();
    await page.getByLabel(t('customers.phone'), { exact: true }).fill('0532 12');
    await page.getByRole('button', { name: t('customers.save') }).click();
    await expect(page.getByRole('dialog').getByRole('alert').first()).toBeVisible();
    await captureScreen('new-errors');

    await page.getByLabel(t('customers.phone'), { exact: true }).fill('0532 123 45 67');
    await page.getByLabel(t('customers.name'), { exact: true }).fill('Zeynep Demir');
    await page.getByRole('button', { name: t('customers.save') }).click();
    await expect(page.getByText(t('orders.pendingMessage'))).toBeVisible();
    await captureScreen('card-pending');

    await context.setOffline(false);
    await page.goto('/app/customers/00000000-0000-4000-8000-000000000000');
    await expect(page.getByText(t('errors.not_found'))).toBeVisible();
    await captureScreen('card-error');
  },
);

testInOwnBusiness('long text and read-only', async ({ page, t, api, openApp, captureScreen }) => {
  const { customerId } = await createLongTextOrder(api);
  await openApp('customers');
  const customerCard = page.getByRole('button', { name: 'Abdurrahman' });
  await expect(customerCard).toBeVisible();
  await captureScreen('list-long-text');

  await customerCard.click();
  await expect(page.getByRole('heading', { name: t('addresses.title') })).toBeVisible();
  await captureScreen('card-long-text');

  await openAfterTrial(page, `customers/${customerId}`);
  await expect(page.getByText(t('errors.read_only')).last()).toBeVisible();
  await captureScreen('card-read-only');
});
