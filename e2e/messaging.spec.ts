import { getButton } from './support/buttons';
import { waitPastDoubleTap } from './support/doubleTap';
import { expect, test } from './support/fixtures';
import { addStaffMember } from './support/staff';

test('acceptance check 3: the driver receives a push for each of two advances', async ({
  page,
  api,
  openApp,
  openOtherDevice,
}) => {
  const driver = await addStaffMember(api, 'field');
  const order = await api.createOrder({ driverId: driver.id });
  const driverPage = await openOtherDevice('orders', driver.credentials);
  await expect(getButton(driverPage, 'Notifications, 1 unread')).toBeVisible();
  await openApp(`orders/${order.id}`);

  await getButton(page, 'Mark picked up').click();
  await expect(getButton(driverPage, 'Notifications, 2 unread')).toBeVisible();
  await waitPastDoubleTap(page);
  await getButton(page, 'Send out').click();

  await getButton(driverPage, 'Notifications, 3 unread').click();
  await driverPage.getByRole('button', { name: /^Unread, Order #1 is in distribution/ }).click();
  await expect(driverPage.getByRole('progressbar', { name: 'Stage' })).toHaveAttribute(
    'aria-valuetext',
    'Distribution',
  );
  await driverPage.goto('/app/orders');
  await expect(getButton(driverPage, 'Notifications')).toBeVisible();
});

test('a browser alert appears for a live change, and a click on it opens the order', async ({
  page,
  api,
  openApp,
}) => {
  // A headless browser shows no system alerts, so the page gets a class that draws each one as a button.
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    button = document.body.appendChild(document.createElement('button'));
    constructor(title) {
      Object.assign(this.button, { textContent: title, style: 'position: fixed; top: 0', onclick: () => this.onclick() });
    }
    close() { this.button.remove(); }
  }`);
  const driver = await addStaffMember(api, 'field');
  await api.createOrder({ driverId: driver.id });
  await openApp('orders', driver.credentials);
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  await api.createOrder({ driverId: driver.id });
  await getButton(page, 'Order #2 is assigned to you').click();

  await expect(page.getByRole('heading', { name: 'Order #2' })).toBeVisible();
});

test('a manual SMS uses the last credit, and the next is blocked with "No SMS credits"', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await openApp(`orders/${order.id}`);

  await page.getByRole('button', { name: /Send an SMS/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Şoförümüz yolda');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  await page.getByRole('button', { name: /Send an SMS.*0 credits left/ }).click();
  await expect(page.getByText('No SMS credits')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a message that failed for lack of credits is resent once there are some', async ({
  page,
  api,
  openApp,
}) => {
  const order = await api.createOrder();
  await api.call('POST', `/orders/${order.id}/sms`, { data: { id: crypto.randomUUID(), body: 'Hello' } });
  await api.changeStages(order.id, 'washing', 'distribution', 'delivered');
  await api.createOrder();
  await openApp(`orders/${order.id}`);

  await getButton(page, 'Resend').click();

  await expect(page.getByText('Sent', { exact: true })).toHaveCount(3);
  await expect(getButton(page, 'Resend')).toBeHidden();
});

test('an edited template is what the next customer gets', async ({ page, api, openApp }) => {
  await openApp('settings/sms');
  await getButton(page, 'Edit text: Order booked').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Thank you, order');
  await getButton(page, 'Order no.').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Message saved')).toBeVisible();

  const order = await api.createOrder();

  await expect
    .poll(async () => (await api.getOrder(order.id)).smsLogs)
    .toMatchObject([{ body: 'Thank you, order 1', status: 'sent' }]);
});
