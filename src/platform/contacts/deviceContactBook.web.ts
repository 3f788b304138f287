import type { ContactBook } from './contactBook';

/** No browser lets a page write to the device's contacts. */
export const deviceContactBook: ContactBook = {
  getAccess: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  listContacts: async () => [],
  applyChange: () => Promise.reject(new Error('contacts cannot be written in a browser')),
};
