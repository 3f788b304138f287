import { Contact, getPermissionsAsync } from 'expo-contacts';

import { deviceContactBook } from '../../src/platform/contacts/deviceContactBook';

jest.mock('expo-contacts', () => ({
  Contact: { create: jest.fn(), getAllDetails: jest.fn() },
  ContactField: {},
  getPermissionsAsync: jest.fn(),
}));

test('a created contact is recognised by its link', async () => {
  const details = { customerId: 'ayse', name: 'Ayşe Yılmaz', phones: ['+905320000001'] };
  await deviceContactBook.applyChange({ type: 'create', details });
  const [record] = jest.mocked(Contact.create).mock.calls[0];
  jest
    .mocked(Contact.getAllDetails)
    .mockResolvedValue([{ ...record, id: '1', fullName: record.givenName }] as never);

  expect(await deviceContactBook.listContacts()).toEqual([{ id: '1', ...details }]);
});

test('denied access makes the contacts unavailable', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: false, status: 'denied' } as never);

  expect(await deviceContactBook.getAccess()).toBe('unavailable');
});
