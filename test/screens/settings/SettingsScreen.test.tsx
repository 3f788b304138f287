import { act, screen } from '@testing-library/react-native';

import { SettingsScreen } from '../../../src/screens/settings/SettingsScreen';
import { saveMutations } from '../../../src/store/sync/syncThunks';
import { pressControl } from '../../support/interactions';
import { buildCustomer, CUSTOMER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

test('a row opens its screen', async () => {
  const { navigations } = await renderScreen(SettingsScreen);

  await pressControl('Business details');

  expect(navigations).toMatchObject([{ name: 'BusinessDetails' }]);
});

test('field staff do not see the business details', async () => {
  await renderScreen(SettingsScreen, { role: 'field' });

  expect(screen.getByText('Field staff')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Business details' })).toBeNull();
});

test('an ended trial is shown as read-only', async () => {
  await renderScreen(SettingsScreen, { business: { trialEndsAt: '2020-01-01T00:00:00Z' } });

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
});

test('signing out warns of changes that have not been sent', async () => {
  const { store } = await renderScreen(SettingsScreen, {
    isOffline: true,
    records: { customers: [buildCustomer()] },
  });
  await act(() =>
    store.dispatch(
      saveMutations([{ type: 'customer.update', payload: { id: CUSTOMER_ID, notes: 'Ring twice' } }]),
    ),
  );

  await pressControl('Sign out');

  expect(screen.getByText(/^1 change has not reached the server/)).toBeOnTheScreen();
});
