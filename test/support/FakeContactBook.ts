import type { ContactChange, PhoneContact } from '../../src/domain/contacts';
import type { ContactAccess, ContactBook } from '../../src/platform/contacts/contactBook';

export class FakeContactBook implements ContactBook {
  access: ContactAccess = 'unavailable';
  /** The user's answer to the permission prompt. */
  answer: ContactAccess = 'granted';
  contacts: PhoneContact[] = [];
  private createdCount = 0;

  constructor(fields: Partial<Pick<FakeContactBook, 'access' | 'answer' | 'contacts'>> = {}) {
    Object.assign(this, fields);
  }

  getAccess = async () => this.access;
  requestAccess = async () => (this.access = this.answer);
  listContacts = async () => this.contacts;

  async applyChange(change: ContactChange) {
    const id = change.type === 'create' ? `created-${++this.createdCount}` : change.contactId;
    const otherContacts = this.contacts.filter((contact) => contact.id !== id);
    this.contacts = change.type === 'delete' ? otherContacts : [...otherContacts, { id, ...change.details }];
  }
}
