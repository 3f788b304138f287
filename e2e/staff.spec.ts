import { buildCredentials } from './support/BusinessApi';
import { expect, test } from './support/fixtures';
import { addStaffMember, createInvitation } from './support/staff';

const CODE_PATTERN = /^\w{5}-\w{5}$/;

test('acceptance check 7: a field user assigned to one of three orders sees only that one', async ({
  page,
  api,
  openApp,
  openOtherDevice,
}) => {
  const driver = await addStaffMember(api, 'field');
  for (let count = 0; count < 3; count++) await api.createOrder();
  await openApp('orders');

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: '#2' }).click();
  await page.getByRole('button', { name: 'Assign driver' }).click();
  await page.getByRole('radio', { name: 'Hasan Aydın' }).click();
  const driverPage = await openOtherDevice('orders', driver.credentials);

  await expect(driverPage.getByText(/^#\d/)).toHaveText([/^#2/]);
});

test('an invited person joins from Welcome with the code that the administrator sees', async ({
  page,
  browser,
  openApp,
}) => {
  const { email, password } = buildCredentials();
  await openApp('settings/staff');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  const code = await page.getByText(CODE_PATTERN).innerText();

  const driverPage = await browser.newPage();
  await driverPage.goto('/app/');
  await driverPage.getByRole('button', { name: 'I have an invitation code' }).click();
  await driverPage.getByRole('textbox', { name: 'Invitation code' }).fill(code.toLowerCase());
  await driverPage.getByRole('button', { name: 'Continue' }).click();
  await driverPage.getByLabel('Your name').fill('Emre Çelik');
  await driverPage.getByLabel('Password', { exact: true }).fill(password);
  await driverPage.getByRole('button', { name: 'Join' }).click();

  await expect(driverPage.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  await expect(page.getByText('Emre Çelik')).toBeAttached();
  await driverPage.close();
});

test("an invitation's link fills in the code", async ({ page, api }) => {
  const { code, url } = await createInvitation(api, buildCredentials().email, 'plant');

  await page.goto(String(url));

  await expect(page.getByLabel('Invitation code')).toHaveValue(code);
});

test('a role change reaches an open device', async ({ page, api, openApp }) => {
  const user = await addStaffMember(api, 'callcenter');
  await api.createOrder();
  await openApp('orders', user.credentials);
  await expect(page.getByText(/^#1/)).toBeVisible();

  await api.call('PATCH', `/users/${user.id}`, { data: { role: 'field' } });

  await expect(page.getByText(/^#1/)).toBeHidden();
});

test('deactivation signs an open device out', async ({ page, api, openApp }) => {
  const user = await addStaffMember(api, 'field');
  await openApp('settings', user.credentials);
  await expect(page.getByText('Field staff')).toBeVisible();

  await api.call('PATCH', `/users/${user.id}`, { data: { active: false } });

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('a purchase waits for its transfer under a reference', async ({ page, openApp }) => {
  await openApp('settings/plan');

  await page.getByRole('button', { name: 'Buy: 12-month plan' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /12-month plan ₺7,500.00 · \w{10}/ })).toBeVisible();
});

test('a deleted business returns to Welcome and cannot sign in', async ({ page, api, request, openApp }) => {
  await api.createOrder();
  await openApp('settings/delete');

  await page.getByLabel('Business name').fill('Lale Halı Yıkama');
  await page.getByLabel('Password', { exact: true }).fill(api.credentials.password);
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Start 14-day free trial' })).toBeVisible();
  expect((await request.post('/auth/login', { data: api.credentials })).status()).toBe(401);
});
