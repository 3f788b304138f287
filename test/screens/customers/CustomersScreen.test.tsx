import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { CustomersScreen } from '../../../src/screens/customers/CustomersScreen';
import { fillField, pressControl } from '../../support/interactions';
import { buildCustomer, CUSTOMER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const SEARCH_LABEL = 'Name or phone number';
const customers = [
  buildCustomer({ balance: '200.00' }),
  buildCustomer({ id: 'c0000000-0000-4000-8000-000000000002', name: 'İsmail Kaya', phone: '+905320000002' }),
];
const renderCustomers = (options = {}) =>
  renderScreen(CustomersScreen, { records: { customers }, ...options });

test('a row shows the number and the amount due', async () => {
  await renderCustomers();

  expect(screen.getByRole('button', { name: 'Ayşe Yılmaz' })).toHaveTextContent(/0532 000 00 01₺200\.00 due/);
});

test.each(['ISMAIL', '00 02'])('the search "%s" finds its customer', async (query) => {
  await renderCustomers();

  await fillField(SEARCH_LABEL, query);

  expect(screen.getByText('İsmail Kaya')).toBeOnTheScreen();
  expect(screen.queryByText('Ayşe Yılmaz')).toBeNull();
});

test('without customers, the list says what to do next', async () => {
  await renderCustomers({ records: {} });

  expect(screen.getByRole('button', { name: 'Add a customer' })).toBeOnTheScreen();
});

test('a search without results starts a customer with the typed name', async () => {
  await renderCustomers();

  await fillField(SEARCH_LABEL, 'Zeynep Demir');
  await pressControl('Add a customer');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zeynep Demir');
});

test('a customer is saved with the optional details, and its card opens', async () => {
  const { server, navigations } = await renderCustomers();

  await pressControl('New customer');
  await pressControl('More details');
  await fillField('Phone', '05320000009');
  await fillField('Name', 'Zeynep Demir');
  await fillField('Address', 'Bağdat Cd. 5');
  await fillField('Neighbourhood', 'Göztepe');
  await fillField('Directions', 'Third floor');
  await fillField('Second phone', '0216 333 00 00');
  await pressControl('Save customer');

  const { payload } = server.mutations[0];
  expect(payload).toMatchObject({
    phone: '+905320000009',
    secondPhone: '+902163330000',
    addresses: [{ label: 'Home', text: 'Bağdat Cd. 5', neighbourhood: 'Göztepe', directions: 'Third floor' }],
  });
  expect(navigations).toMatchObject([{ name: 'CustomerDetail', params: { customerId: payload.id } }]);
});

test('an unsaved customer survives the app being killed', async () => {
  const app = await renderCustomers();
  await pressControl('New customer');
  await fillField('Name', 'Zeynep');
  // A killed app does not unmount, so its storage stays as it is now.
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await AsyncStorage.multiSet(storedEntries);
  await renderScreen(CustomersScreen, { app: await app.restartApp() });

  await pressControl('New customer');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zeynep');
});

test('an incomplete number is refused beside its field', async () => {
  const { server } = await renderCustomers();

  await pressControl('New customer');
  await fillField('Phone', '0532 000');
  await fillField('Name', 'Zeynep Demir');
  await pressControl('Save customer');

  expect(screen.getByText(/^Enter the whole number/)).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});

test('a known number opens the existing customer', async () => {
  const { navigations } = await renderCustomers();

  await pressControl('New customer');
  await fillField('Phone', '5320000001');
  await pressControl('Use this customer');

  expect(navigations).toMatchObject([{ name: 'CustomerDetail', params: { customerId: CUSTOMER_ID } }]);
});

test.each(['plant', 'accounting'])('the %s role cannot add a customer', async (role) => {
  await renderCustomers({ role });

  expect(screen.queryByRole('button', { name: 'New customer' })).toBeNull();
});
