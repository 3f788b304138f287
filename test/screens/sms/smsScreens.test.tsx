import { screen } from '@testing-library/react-native';

import { SmsCreditsScreen } from '../../../src/screens/sms/SmsCreditsScreen';
import { SmsSettingsScreen } from '../../../src/screens/sms/SmsSettingsScreen';
import { SmsTemplateScreen } from '../../../src/screens/sms/SmsTemplateScreen';
import { HttpError } from '../../support/FakeServer';
import { fillField, pressControl } from '../../support/interactions';
import { buildSmsSettings } from '../../support/messaging';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';

function renderSmsScreen(
  Component,
  { settings = buildSmsSettings(), getCredits = undefined, ...options } = {},
) {
  return renderScreen(Component, {
    business: { smsCredits: 20, language: 'tr' },
    params: { type: 'orderCreated' },
    setUpServer(server) {
      server.on('GET /sms/settings', () => settings);
      server.on('GET /sms/credits', getCredits);
      server.on('PATCH /sms/templates/*', ({ route, body }) => ({
        ...settings,
        templates: settings.templates.map((entry) =>
          route.endsWith(entry.type) ? { ...entry, ...body } : entry,
        ),
      }));
    },
    ...options,
  });
}

describe('settings', () => {
  test('a template shows its preview and cost', async () => {
    await renderSmsScreen(SmsSettingsScreen);

    expect(await screen.findByText('Order 1043 is booked.')).toBeOnTheScreen();
    expect(screen.getByText('21 characters · 1 credit')).toBeOnTheScreen();
  });

  test('switching a template on raises the credits that an order uses', async () => {
    await renderSmsScreen(SmsSettingsScreen);

    await pressControl('Out for delivery', 'switch');

    expect(await screen.findByText('Its messages use 2')).toBeOnTheScreen();
  });

  test('an administrator can go on to buy credits', async () => {
    const { navigations } = await renderSmsScreen(SmsSettingsScreen);

    await pressControl(/Buy SMS credits/);

    expect(navigations).toMatchObject([{ name: 'Plan' }]);
  });

  test('low credits are warned of', async () => {
    await renderSmsScreen(SmsSettingsScreen, { business: { smsCredits: 9 } });

    expect(await screen.findByText('Only 9 SMS credits are left.')).toBeOnTheScreen();
  });

  test('a server without a gateway says so', async () => {
    await renderSmsScreen(SmsSettingsScreen, { settings: buildSmsSettings({ isGatewayConfigured: false }) });

    expect(await screen.findByText(/SMS is not set up on this server/)).toBeOnTheScreen();
  });

  test('call centre staff can read the templates and not change them', async () => {
    await renderSmsScreen(SmsSettingsScreen, { role: 'callcenter' });

    await screen.findByText('Order 1043 is booked.');
    expect([...screen.queryAllByRole('switch'), ...screen.queryAllByText('Edit text')]).toEqual([]);
  });
});

describe('template editor', () => {
  test("a placeholder is inserted in the business's language, previewed and saved", async () => {
    const { server, getCurrentRouteName } = await renderSmsScreen(SmsTemplateScreen);
    await fillField('Message', 'Merhaba');

    await pressControl('First name');
    expect(screen.getByText('Merhaba Zeynep')).toBeOnTheScreen();
    await pressControl('Save');

    expect(server.getRequests('PATCH /sms/templates/orderCreated')[0].body).toEqual({ body: 'Merhaba {ad}' });
    expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME);
  });

  test('an unknown placeholder is named', async () => {
    await renderSmsScreen(SmsTemplateScreen);

    await fillField('Message', 'Hello {surname}');
    await pressControl('Save');

    expect(screen.getByText(/Kirkit cannot fill in {surname}/)).toBeOnTheScreen();
  });

  test('the standard text can be restored', async () => {
    await renderSmsScreen(SmsTemplateScreen);

    await pressControl('Use the standard text');

    expect(screen.getByDisplayValue('Booked.')).toBeOnTheScreen();
  });
});

describe('credit history', () => {
  test('an entry shows its change and the balance after it', async () => {
    const entry = {
      id: '1',
      reason: 'message',
      change: -1,
      balanceAfter: 19,
      orderNumber: 7,
      at: '2027-01-07T09:00:00Z',
    };
    await renderSmsScreen(SmsCreditsScreen, { getCredits: () => ({ items: [entry], nextCursor: null }) });

    expect(await screen.findByText('−1')).toBeOnTheScreen();
    expect(screen.getByText('19 left')).toBeOnTheScreen();
  });

  test('a failed load is not shown as an empty history', async () => {
    await renderSmsScreen(SmsCreditsScreen, {
      getCredits: () => Promise.reject(new HttpError(403, 'not_allowed')),
    });

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(screen.queryByText('No credits yet')).toBeNull();
  });
});
