import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RegisterScreen } from '../../../src/screens/auth/RegisterScreen';
import { SignInScreen } from '../../../src/screens/auth/SignInScreen';
import { WelcomeScreen } from '../../../src/screens/auth/WelcomeScreen';
import { sessionEnded } from '../../../src/store/session/sessionSlice';
import { HttpError } from '../../support/FakeServer';
import { fillFields, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const CREDENTIALS = { 'E-mail': 'deniz@example.com', Password: 'correct horse' };
const REGISTRATION = { 'Business name': ' Moda Halı ', 'Your name': 'Deniz Aksoy', ...CREDENTIALS };

const renderSignedOut = (Component) => renderScreen(Component, { isSignedIn: false });

describe('Welcome', () => {
  test('the trial button leads to registration', async () => {
    const { navigations } = await renderSignedOut(WelcomeScreen);

    await pressControl('Start 14-day free trial');

    expect(navigations).toMatchObject([{ name: 'Register' }]);
  });

  test('the language can be changed before signing in', async () => {
    await renderSignedOut(WelcomeScreen);

    await pressControl('Language, English');
    fireEvent.press(screen.getByRole('radio', { name: 'Türkçe' }));

    expect(await screen.findByRole('button', { name: 'Giriş yap' })).toBeOnTheScreen();
  });
});

describe('Register', () => {
  test('registering sends the trimmed details and starts a session', async () => {
    const { server, store } = await renderSignedOut(RegisterScreen);

    fillFields(REGISTRATION);
    await pressControl('Create account');

    await waitFor(() => expect(store.getState().session.status).toBe('signedIn'));
    expect(server.getRequests('POST /auth/register')).toMatchObject([
      {
        body: {
          businessName: 'Moda Halı',
          displayName: 'Deniz Aksoy',
          email: 'deniz@example.com',
          password: 'correct horse',
          language: 'en',
        },
      },
    ]);
  });

  test('a short password is refused before any request', async () => {
    const { server } = await renderSignedOut(RegisterScreen);

    fillFields({ ...REGISTRATION, Password: 'short' });
    await pressControl('Create account');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('a taken e-mail address is reported and the input is kept', async () => {
    const { server } = await renderSignedOut(RegisterScreen);
    server.on('POST /auth/register', () => {
      throw new HttpError(409, 'email_taken');
    });

    fillFields(REGISTRATION);
    await pressControl('Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Deniz Aksoy');
  });
});

describe('Sign in', () => {
  test('the return key of the password field signs in', async () => {
    const { store } = await renderSignedOut(SignInScreen);

    fillFields(CREDENTIALS);
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    await waitFor(() => expect(store.getState().session.status).toBe('signedIn'));
  });

  test('wrong credentials are reported', async () => {
    const { server } = await renderSignedOut(SignInScreen);
    server.on('POST /auth/login', () => {
      throw new HttpError(401, 'invalid_credentials');
    });

    fillFields(CREDENTIALS);
    await pressControl('Sign in');

    expect(await screen.findByText('The e-mail address or the password is wrong.')).toBeOnTheScreen();
  });

  test('an expired session is explained', async () => {
    const { store } = await renderSignedOut(SignInScreen);

    act(() => void store.dispatch(sessionEnded('expired')));

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });
});
