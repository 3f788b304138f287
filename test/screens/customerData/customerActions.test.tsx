import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { clearRecordCaches } from '../../../src/platform/deviceCaches';
import { CustomerDetailScreen } from '../../../src/screens/customers/CustomerDetailScreen';
import { CustomersScreen } from '../../../src/screens/customers/CustomersScreen';
import { FakeContactBook } from '../../support/FakeContactBook';
import { flushLocalData, pressControl } from '../../support/interactions';
import { buildCustomer, CUSTOMER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const ERASED_CUSTOMER = buildCustomer({
  name: 'Erased customer',
  phone: '',
  erasedAt: '2027-01-07T09:00:00Z',
});

async function renderWithContacts(Component, contactFields = {}, options = {}) {
  const contactBook = new FakeContactBook({ access: 'undetermined', ...contactFields });
  const app = await renderScreen(Component, {
    records: { customers: [buildCustomer()] },
    params: { customerId: CUSTOMER_ID },
    dependencies: { contactBook, clearRecordCaches },
    ...options,
  });
  await flushLocalData();
  return { ...app, contactBook };
}

async function pressMenuAction(name: RegExp, menuName = 'More') {
  await pressControl(menuName);
  await pressControl(name);
}

test('saving a customer twice creates one contact', async () => {
  const { contactBook } = await renderWithContacts(CustomerDetailScreen);

  await pressMenuAction(/Save to contacts/);
  await pressMenuAction(/Save to contacts/);

  expect(contactBook.contacts).toMatchObject([{ name: 'Ayşe Yılmaz', phones: ['+905320000001'] }]);
});

test('saving to contacts is hidden once access is denied', async () => {
  await renderWithContacts(CustomerDetailScreen, { answer: 'unavailable' });

  await pressMenuAction(/Save to contacts/);
  await pressControl('More');

  expect(screen.queryByText('Save to contacts')).toBeNull();
});

test('after Save all, a changed customer reaches the contacts', async () => {
  const { contactBook, server } = await renderWithContacts(CustomersScreen);
  await pressMenuAction(/Save all to contacts/, 'Customer list');
  await pressControl('Save');

  await act(async () => server.setRecords({ customers: [buildCustomer({ name: 'Ayşe Demir' })] }));
  await flushLocalData();

  expect(contactBook.contacts).toMatchObject([{ name: 'Ayşe Demir' }]);
});

test('erasing a customer also deletes the contact and the draft on the device', async () => {
  const contacts = [{ id: '1', customerId: CUSTOMER_ID, name: 'Ayşe Yılmaz', phones: ['+905320000001'] }];
  const { contactBook, server } = await renderWithContacts(CustomerDetailScreen, {
    access: 'granted',
    contacts,
  });
  await AsyncStorage.setItem('orderDraft:user:new', JSON.stringify({ values: { customerId: CUSTOMER_ID } }));
  server.on('POST /customers/*/erase', () => server.setRecords({ customers: [ERASED_CUSTOMER] }));

  await pressMenuAction(/Erase personal data/);
  await pressControl('Erase');
  await flushLocalData();

  expect(screen.queryByText('Ayşe Yılmaz')).toBeNull();
  expect([contactBook.contacts, await AsyncStorage.getItem('orderDraft:user:new')]).toEqual([[], null]);
});

test('call centre staff can neither merge nor erase', async () => {
  await renderWithContacts(CustomerDetailScreen, {}, { role: 'callcenter' });

  await pressControl('More');

  expect(screen.queryByText(/Merge with|Erase personal/)).toBeNull();
});
