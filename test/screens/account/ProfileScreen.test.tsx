import { screen } from '@testing-library/react-native';

import { ProfileScreen } from '../../../src/screens/account/ProfileScreen';
import { HttpError } from '../../support/FakeServer';
import { fillField, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

function renderProfile(options = {}) {
  return renderScreen(ProfileScreen, {
    setUpServer(server) {
      server.on('PATCH /profile', ({ body }) => server.setRecords({ users: [{ ...server.user, ...body }] }));
      server.on('PUT /auth/password', ({ body }) => {
        if (body.currentPassword !== 'eski şifre') throw new HttpError(403, 'wrong_password');
      });
    },
    ...options,
  });
}

async function changePassword(currentPassword) {
  await pressControl('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'uzun bir şifre');
  await pressControl('Save');
}

test('a changed name appears on the profile', async () => {
  await renderProfile();

  await pressControl('Change name');
  await fillField('Your name', 'Kemal Usta');
  await pressControl('Save');

  expect(await screen.findByText('Kemal Usta')).toBeOnTheScreen();
});

test('a changed password is confirmed', async () => {
  await renderProfile();

  await changePassword('eski şifre');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a wrong current password is named', async () => {
  await renderProfile();

  await changePassword('yanlış şifre');

  expect(screen.getByText('The password is wrong.')).toBeOnTheScreen();
});

test('only an administrator is offered deletion', async () => {
  await renderProfile({ role: 'accounting' });

  expect(screen.queryByText('Delete account')).toBeNull();
});
