import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { ContactDetails } from '../../domain/contacts';
import type { ContactAccess, ContactBook } from './contactBook';

// The link marks a contact as Kirkit's own. Unlike a contact's ID, it survives a reinstall and a new phone.
const CUSTOMER_LINK_PREFIX = 'kirkit://customers/';
const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.URL_ADDRESSES] as const;

function convertPermission({ granted, status }: ContactsPermissionResponse): ContactAccess {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'unavailable';
}

function buildRecord({ customerId, name, phones }: ContactDetails) {
  return {
    givenName: name,
    phones: phones.map((number) => ({ label: 'mobile', number })),
    urlAddresses: [{ label: 'Kirkit', url: CUSTOMER_LINK_PREFIX + customerId }],
  };
}

export const deviceContactBook: ContactBook = {
  getAccess: async () => convertPermission(await getPermissionsAsync()),
  requestAccess: async () => convertPermission(await requestPermissionsAsync()),

  async listContacts() {
    return (await Contact.getAllDetails(FIELDS)).map(({ id, fullName, phones, urlAddresses }) => {
      const link = urlAddresses?.find(({ url }) => url?.startsWith(CUSTOMER_LINK_PREFIX));
      return {
        id,
        customerId: link?.url?.slice(CUSTOMER_LINK_PREFIX.length) ?? null,
        name: fullName ?? '',
        phones: phones?.flatMap(({ number }) => number ?? []) ?? [],
      };
    });
  },

  async applyChange(change) {
    if (change.type === 'create') await Contact.create(buildRecord(change.details));
    else if (change.type === 'delete') await new Contact(change.contactId).delete();
    else
      await new Contact(change.contactId).patch({
        ...buildRecord(change.details),
        middleName: null,
        familyName: null,
      });
  },
};
