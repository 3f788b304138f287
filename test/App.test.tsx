import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '../App';
import * as storeModule from '../src/store/createAppStore';
import { saveTokens } from '../src/store/session/tokenStorage';
import { FakeDevice } from './support/FakeDevice';
import { FakeServer } from './support/FakeServer';
import { fillFields, pressControl } from './support/interactions';
import { buildUser } from './support/records';
import { clearQueryCaches } from './support/testStore';

// The tab navigator ends a transition with a timer of 32 ms.
const TAB_TRANSITION_MS = 50;

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

const createAppStore = jest.spyOn(storeModule, 'createAppStore');

afterAll(() => createAppStore.mock.results.forEach(({ value }) => clearQueryCaches(value)));

async function renderApp({
  isSignedIn = true,
  role = 'admin',
  url = null,
  width = 390,
  server = new FakeServer({ user: buildUser({ role }) }),
} = {}) {
  Dimensions.set({ window: { width, height: 844, scale: 1, fontScale: 1 } });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const device = new FakeDevice(server);
  if (isSignedIn) await saveTokens(device.secureStorage, server.issueTokens());
  await renderAsync(<App dependencies={device.createDependencies()} />);
}

test('a link that needs a session opens after signing in', async () => {
  await renderApp({ isSignedIn: false, url: 'kirkit://app/settings/prices' });

  await pressControl('Sign in');
  fillFields({ 'E-mail': 'deniz@example.com', Password: 'correct horse' });
  await pressControl('Sign in');

  expect(await screen.findByRole('button', { name: 'Add item type' })).toBeOnTheScreen();
});

test('a link to a screen of another role opens the tabs', async () => {
  await renderApp({ role: 'field', url: 'kirkit://app/settings/business' });

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Business name')).toBeNull();
});

test('the side rail leads out of a stacked screen on a wide display', async () => {
  await renderApp({ width: 1280, url: 'kirkit://app/settings/prices' });

  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add item type' })).toBeNull();
});

test('signing out returns to the welcome screen', async () => {
  await renderApp({ url: 'kirkit://app/settings' });

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(await screen.findByRole('button', { name: 'Start 14-day free trial' })).toBeOnTheScreen();
});

test('a start that failed can be retried', async () => {
  const server = new FakeServer();
  server.isReachable = false;
  await renderApp({ server });
  await screen.findByText('No connection. Check your internet and try again.');

  server.isReachable = true;
  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});
