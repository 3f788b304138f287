import type { Page } from '@playwright/test';

import { getToday } from './support/BusinessApi';
import { getButton } from './support/buttons';
import { waitPastDoubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';

async function submitPayment(page: Page, amount: string) {
  await getButton(page, 'Take payment').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('button', { name: /^Record / }).click();
}

test('acceptance check 2: a carpet of 200 x 300 cm at 50 per m² totals 300.00, in Pickup, with 1 of 2 credits used', async ({
  page,
  api,
  openApp,
}) => {
  await openApp();

  await getButton(page, 'Take the first order').click();
  await page.getByRole('searchbox', { name: 'Phone number or name' }).fill('0532 000 00 01');
  await getButton(page, 'New customer').click();
  await page.getByLabel('Name', { exact: true }).fill('Ayşe Yılmaz');
  await page.getByLabel('Address', { exact: true }).fill('Moda Cd. 14/3');
  await getButton(page, 'Continue').click();
  await page.getByRole('button', { name: /^Add / }).first().click();
  await page.getByRole('button', { name: 'Measure later' }).click();
  await page.getByLabel('Width').fill('200');
  await page.getByLabel('Length').fill('300');
  await page.getByLabel('Unit price').fill('50');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save order').click();

  await expect(page.getByRole('heading', { name: /^Order #\d+$/ })).toBeVisible();
  await expect(page.getByText('Total ₺300.00 · Paid ₺0.00')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Stage' })).toHaveAttribute('aria-valuetext', 'Pickup');
  expect(await api.listOrders()).toMatchObject([{ total: '300.00', stage: 'pickup' }]);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await page.goto('/app/settings/sms/credits');
  await expect(page.getByRole('main')).toContainText(/SMS.*−11 left.*New order.*\+22 left/);
});

test('acceptance check 3: advancing twice gives Distribution and two stage events', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);

  await getButton(page, 'Mark picked up').click();
  await expect(getButton(page, 'Send out')).toBeVisible();
  await waitPastDoubleTap(page);
  await getButton(page, 'Send out').click();

  await expect(page.getByRole('progressbar', { name: 'Stage' })).toHaveAttribute(
    'aria-valuetext',
    'Distribution',
  );
  await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText([
    /^Order created/,
    /^In washing.*Deniz Kaya$/,
    /^Distribution.*Deniz Kaya$/,
  ]);
  await expect
    .poll(async () => (await api.getOrder(order.id)).stageEvents)
    .toMatchObject([
      { from: 'pickup', to: 'washing' },
      { from: 'washing', to: 'distribution' },
    ]);
});

test('acceptance check 4: the order’s link shows the stage, and no phone number or price', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder({ customer: await api.createCustomer({ phone: '+905329876543' }) });
  await api.changeStages(order.id, 'washing');
  await openApp(`orders/${order.id}`);

  await getButton(page, 'More').click();
  const popupOpened = page.context().waitForEvent('page');
  await getButton(page, 'Open tracking page').click();
  const trackingPage = await popupOpened;

  await expect(trackingPage.locator('[aria-current]')).toContainText('In washing');
  await expect(trackingPage.locator('body')).not.toContainText(/987|₺|300|Yılmaz/);
});

test('acceptance check 5: a cash payment of 100 on 300 leaves 200, also on the customer card', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);

  await submitPayment(page, '100');

  await expect(page.getByLabel('Balance ₺200.00')).toBeVisible();
  await page.getByRole('button', { name: 'Ayşe Yılmaz' }).click();
  await expect(page.getByLabel('Balance ₺200.00 due')).toBeVisible();
  await expect
    .poll(() => api.getOrder(order.id))
    .toMatchObject({ balance: '200.00', payments: [{ method: 'cash' }] });
});

test('acceptance check 6: a payment of 250 on a balance of 200 is refused', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await api.createPayment(order.id, '100.00');
  await openApp(`orders/${order.id}`);

  await submitPayment(page, '250');

  await expect(page.getByRole('alert')).toHaveText('Amount exceeds balance');
  expect(await api.getOrder(order.id)).toMatchObject({ balance: '200.00' });
});

test('a repeat customer’s pickup takes three taps after the number is typed', async ({
  page,
  api,
  openApp,
}) => {
  const customer = await api.createCustomer({ phone: '+905320000001' });
  await openApp('orders/new');
  await page.getByRole('searchbox', { name: 'Phone number or name' }).fill('05320000001');

  await page.getByRole('button', { name: 'Ayşe Yılmaz' }).click();
  await page.getByRole('button', { name: /^Add / }).first().click();
  await getButton(page, 'Save order').click();

  await expect
    .poll(() => api.listOrders())
    .toMatchObject([{ customerId: customer.id, pickupDate: getToday(), items: [{ widthCm: null }] }]);
});

test('an unsaved order is back after a reload', async ({ page, openApp }) => {
  await openApp('orders/new');
  await page.getByLabel('Order note').fill('Ring twice');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Ring twice'));
  page.on('dialog', (dialog) => dialog.accept());

  await page.reload();

  await expect(page.getByLabel('Order note')).toHaveValue('Ring twice');
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('the order beside the list has an address that survives a reload', async ({ page, api, openApp }) => {
    const order = await api.createOrder();
    await openApp();
    await page.getByRole('button', { name: 'Ayşe Yılmaz' }).click();
    await expect(page).toHaveURL(new RegExp(order.id));

    await page.reload();

    await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  test('a caller is looked up and a pickup is booked with the keyboard alone', async ({
    page,
    api,
    openApp,
  }) => {
    const customer = await api.createCustomer({ phone: '+905320000001' });
    const order = await api.createOrder({ customer });
    await openApp();
    await expect(page.getByRole('button', { name: 'Ayşe Yılmaz' })).toBeVisible();
    await page.getByRole('searchbox').pressSequentially('0001');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('searchbox')).toBeFocused();

    await getButton(page, 'New order').press('Enter');
    await page.getByRole('searchbox', { name: 'Phone number or name' }).pressSequentially('0001');
    await page.keyboard.press('Enter');
    await expect(page.getByText(`Already booked: #${order.number}`)).toBeVisible();
    await page.keyboard.press('Control+Enter');

    await expect(page.getByRole('heading', { name: `Order #${order.number + 1}` })).toBeVisible();
  });

  test('a saved order opens beside the list', async ({ page, api, openApp }) => {
    const customer = await api.createCustomer();
    await openApp(`customers/${customer.id}`);
    await getButton(page, 'New order').click();

    await getButton(page, 'Save order').click();

    await expect(page.getByRole('heading', { name: /^Order #\d+$/ })).toBeVisible();
    await expect(page.getByRole('searchbox')).toBeVisible();
  });
});
