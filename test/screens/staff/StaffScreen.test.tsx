import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { StaffScreen } from '../../../src/screens/staff/StaffScreen';
import { HttpError } from '../../support/FakeServer';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import { buildUser } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const driver = buildUser({ id: 'driver', displayName: 'Hasan Aydın', role: 'field' });
const INVITATION = {
  id: 'invitation',
  email: 'emre@example.com',
  role: 'field',
  code: '7K2MQ-X94TB',
  url: 'https://kirkit.test/app/join?code=7K2MQ-X94TB',
  isEmailed: true,
  expiresAt: '2090-01-17T09:00:00Z',
};

async function renderStaff({ invitations = [], users = [driver], ...options } = {}) {
  let items = invitations;
  const app = await renderScreen(StaffScreen, {
    records: { users },
    setUpServer(server) {
      server.on('GET /invitations', () => ({ items, nextCursor: null }));
      server.on('POST /invitations', ({ body }) => (items = [{ ...INVITATION, ...body }])[0]);
      server.on('DELETE /invitations/*', () => void (items = []));
      server.on('PATCH /users/*', ({ body }) => server.setRecords({ users: [{ ...driver, ...body }] }));
    },
    ...options,
  });
  await flushLocalData();
  return app;
}

function refuseRoute(server, route, code) {
  server.on(route, () => {
    throw new HttpError(409, code);
  });
}

async function inviteAddress(email) {
  await pressControl('Invite someone');
  await fillField('E-mail', email);
  await pressControl('Plant staff', 'radio');
  await pressControl('Send invitation');
}

test('an administrator without staff is told to invite them', async () => {
  await renderStaff({ users: [] });

  expect(screen.getByText('Bring your team in')).toBeOnTheScreen();
});

test('an invitation is sent with the chosen role, and shows its code', async () => {
  const { server } = await renderStaff();

  await inviteAddress(' yusuf@example.com ');

  expect(server.getRequests('POST /invitations')[0].body).toMatchObject({
    email: 'yusuf@example.com',
    role: 'plant',
  });
  expect(await screen.findByText('7K2MQ-X94TB')).toBeOnTheScreen();
});

test('an address with an account is explained to the administrator', async () => {
  const { server } = await renderStaff();
  refuseRoute(server, 'POST /invitations', 'email_taken');

  await inviteAddress('yusuf@example.com');

  expect(screen.getByText(/already has a Kirkit account/)).toBeOnTheScreen();
});

test('an invitation that was not e-mailed says so', async () => {
  await renderStaff({ invitations: [{ ...INVITATION, isEmailed: false }] });

  await pressControl(/emre@example.com/);

  expect(screen.getByText(/nothing went to emre@example.com/)).toBeOnTheScreen();
});

test("the WhatsApp draft has the code and the link, in the business's language", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderStaff({ invitations: [INVITATION], business: { language: 'tr' } });

  await pressControl(/emre@example.com/);
  await pressControl('Share by WhatsApp');

  expect(decodeURIComponent(openUrl.mock.lastCall[0])).toContain(
    `şu kodu girin: 7K2MQ-X94TB\n${INVITATION.url}`,
  );
});

test('a withdrawn invitation leaves the list', async () => {
  await renderStaff({ invitations: [INVITATION] });

  await pressControl(/emre@example.com/);
  await pressControl('Withdraw invitation');
  await pressControl('Withdraw invitation');

  expect(screen.queryByText('emre@example.com')).toBeNull();
});

test('a new role appears in the list', async () => {
  await renderStaff();

  await pressControl(/Hasan Aydın/);
  await pressControl('Accounting', 'radio');
  await pressControl('Save role');

  expect(screen.getByRole('button', { name: /Hasan Aydın/ })).toHaveTextContent(/Accounting/);
});

test('a deactivated user is listed apart', async () => {
  await renderStaff();

  await pressControl(/Hasan Aydın/);
  await pressControl('Switch off account');
  await pressControl('Switch off account');

  expect(screen.getByRole('heading', { name: 'Switched off' })).toBeOnTheScreen();
});

test('the only administrator is offered no other role', async () => {
  await renderStaff();

  await pressControl(/You/);

  expect(screen.getByText(/Your business needs an administrator/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a role change that the server refuses shows the cause', async () => {
  const { server } = await renderStaff({ users: [{ ...driver, role: 'admin' }] });
  refuseRoute(server, 'PATCH /users/*', 'last_administrator');

  await pressControl(/You/);
  await pressControl('Accounting', 'radio');
  await pressControl('Save role');
  await pressControl('Continue');

  expect(screen.getByText(/Your business needs an administrator/)).toBeOnTheScreen();
});

test('offline, the team is listed and inviting is disabled', async () => {
  await renderStaff({ isOffline: true });

  expect(screen.getByText('Hasan Aydın')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

test('a read-only business can only switch an account off', async () => {
  await renderStaff({ business: { trialEndsAt: '2020-01-01T00:00:00Z' } });

  await pressControl(/Hasan Aydın/);

  expect(screen.getByRole('button', { name: 'Switch off account' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Invite someone|Save role/ })).toBeNull();
});
