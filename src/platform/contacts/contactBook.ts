import type { ContactChange, PhoneContact } from '../../domain/contacts';

/** `unavailable` covers both a refusal and a platform without contacts. */
export type ContactAccess = 'granted' | 'undetermined' | 'unavailable';

export interface ContactBook {
  getAccess(): Promise<ContactAccess>;
  requestAccess(): Promise<ContactAccess>;
  listContacts(): Promise<PhoneContact[]>;
  applyChange(change: ContactChange): Promise<void>;
}
