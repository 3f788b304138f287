import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { BusinessDetailsScreen } from '../../../src/screens/settings/BusinessDetailsScreen';
import { HttpError } from '../../support/FakeServer';
import { fillField, fillFields, pressControl } from '../../support/interactions';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';

test('saving sends the parsed values and goes back', async () => {
  const { server, getCurrentRouteName } = await renderScreen(BusinessDetailsScreen);

  fillFields({ 'Business name': 'Lale Halı', Phone: '02163330000', 'Staff discount limit': '%15' });
  await pressControl('Save');

  await waitFor(() => expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME));
  expect(server.business).toMatchObject({
    name: 'Lale Halı',
    phone: '+902163330000',
    discountLimitPercent: 15,
  });
});

test('a discount limit above 100 is refused', async () => {
  await renderScreen(BusinessDetailsScreen);

  fillFields({ 'Staff discount limit': '101' });
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
});

test('a refused save shows the cause and keeps the input', async () => {
  const { server } = await renderScreen(BusinessDetailsScreen);
  server.on('PATCH /business', () => {
    throw new HttpError(403, 'not_allowed');
  });

  fillFields({ 'Business name': 'Lale Halı' });
  await pressControl('Save');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Lale Halı');
});

test.each([
  ['Discard', PREVIOUS_ROUTE_NAME],
  ['Keep editing', 'TestedScreen'],
])('going back with unsaved input and choosing %s ends on %s', async (buttonName, expected) => {
  const { getCurrentRouteName } = await renderScreen(BusinessDetailsScreen);
  fillFields({ 'Business name': 'Lale Halı' });

  await pressControl('Back');
  await pressControl(buttonName);

  expect(getCurrentRouteName()).toBe(expected);
});

/** Edits the name, and returns to the storage what a kill would have left there. */
async function editNameAndKillApp(name: string) {
  await renderScreen(BusinessDetailsScreen);
  await fillField('Business name', name);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await AsyncStorage.multiSet(entries);
}

test('unsaved input survives the app being killed', async () => {
  await editNameAndKillApp('Lale Halı');

  await renderScreen(BusinessDetailsScreen);

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Lale Halı');
});

test('a draft does not overwrite details that have changed since', async () => {
  await editNameAndKillApp('Lale Halı');

  await renderScreen(BusinessDetailsScreen, { business: { name: 'Gül Halı' } });

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Gül Halı');
});

test('discarding removes the draft', async () => {
  await renderScreen(BusinessDetailsScreen);
  await fillField('Business name', 'Lale Halı');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('nothing can be saved after the trial', async () => {
  await renderScreen(BusinessDetailsScreen, { business: { trialEndsAt: '2020-01-01T00:00:00Z' } });

  expect(screen.getByText(/read-only until a plan is active/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
