import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { Button } from '../../../src/components';
import { JoinScreen } from '../../../src/screens/auth/JoinScreen';
import { PasswordResetScreen } from '../../../src/screens/auth/PasswordResetScreen';
import { HttpError } from '../../support/FakeServer';
import { fillField, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { waitForState } from '../../support/testStore';

const CODE = '7K2MQ-X94TB';

function renderSignedOut(Screen, options = {}) {
  return renderScreen(Screen, {
    isSignedIn: false,
    setUpServer(server) {
      const answerCode =
        (getBody) =>
        ({ body }) => {
          if (body.code !== CODE) throw new HttpError(400, 'invalid_code');
          return getBody();
        };
      const preview = { businessName: 'Moda Halı Yıkama', email: 'emre@example.com', role: 'field' };
      server.on(
        'POST /invitations/preview',
        answerCode(() => preview),
      );
      server.on(
        'POST /invitations/accept',
        answerCode(() => server.issueTokens()),
      );
      server.on('POST /auth/password-reset', () => null);
      server.on(
        'POST /auth/password-reset/confirm',
        answerCode(() => server.issueTokens()),
      );
    },
    ...options,
  });
}

/** Adds a button that does what Android's Back and iOS's swipe do. */
function addSystemBack(Screen) {
  return function ScreenWithSystemBack() {
    const navigation = useNavigation();
    return (
      <>
        <Screen />
        <Button label="System back" onPress={() => navigation.goBack()} />
      </>
    );
  };
}

async function submitInvitationCode(code) {
  await fillField('Invitation code', code);
  await pressControl('Continue');
}

async function requestResetCode() {
  await fillField('E-mail', 'emre@example.com');
  await pressControl('Send code');
}

test('a code from a link leads to the business, the role and the address', async () => {
  await renderSignedOut(JoinScreen, { params: { code: CODE } });

  await pressControl('Continue');

  expect(screen.getByText('Moda Halı Yıkama')).toBeOnTheScreen();
  expect(
    screen.getByText('Your role: Field staff. You will sign in with emre@example.com.'),
  ).toBeOnTheScreen();
});

test('a whole pasted message works as the code', async () => {
  await renderSignedOut(JoinScreen);

  await submitInvitationCode(`Moda has invited you to Kirkit. Enter: ${CODE}\nhttps://kirkit.test/app/join`);

  expect(screen.getByText('Moda Halı Yıkama')).toBeOnTheScreen();
});

test.each([
  ['7K2MQ', /all 10 letters and digits/],
  ['AAAAA-AAAAA', /This code is wrong/],
])('the code %s is refused with its cause', async (code, expected) => {
  await renderSignedOut(JoinScreen);

  await submitInvitationCode(code);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("the system's Back returns from the account step to the entered code", async () => {
  await renderSignedOut(addSystemBack(JoinScreen));
  await submitInvitationCode(CODE);

  await pressControl('System back');

  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(CODE);
});

test("the system's Back returns from the reset code to the entered address", async () => {
  await renderSignedOut(addSystemBack(PasswordResetScreen));
  await requestResetCode();

  await pressControl('System back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('emre@example.com');
});

test('a password reset starts with the address typed at sign-in', async () => {
  await renderSignedOut(PasswordResetScreen, { params: { email: 'emre@example.com' } });

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('emre@example.com');
});

test('joining signs in', async () => {
  const { server, store } = await renderSignedOut(JoinScreen);
  await submitInvitationCode(CODE);

  await fillField('Your name', 'Emre Çelik');
  await fillField('Password', 'uzun bir şifre');
  await pressControl('Join');

  await waitForState(store, ({ session }) => session.status === 'signedIn');
  expect(server.getRequests('POST /invitations/accept')[0].body).toEqual({
    code: CODE,
    displayName: 'Emre Çelik',
    password: 'uzun bir şifre',
  });
});

test('a reset code and a new password sign in', async () => {
  const { server, store } = await renderSignedOut(PasswordResetScreen);
  await requestResetCode();

  await fillField('Code', CODE);
  await fillField('New password', 'uzun bir şifre');
  await pressControl('Save and sign in');

  await waitForState(store, ({ session }) => session.status === 'signedIn');
  expect(server.getRequests('POST /auth/password-reset/confirm')[0].body).toEqual({
    email: 'emre@example.com',
    code: CODE,
    password: 'uzun bir şifre',
  });
});

test('a server without e-mail never claims to have sent a code', async () => {
  const { server } = await renderSignedOut(PasswordResetScreen);
  server.on('POST /auth/password-reset', () => {
    throw new HttpError(409, 'email_not_configured');
  });

  await requestResetCode();

  expect(screen.getByText(/cannot send e-mail/)).toBeOnTheScreen();
  expect(screen.queryByText('Check your e-mail')).toBeNull();
});
