import { parsePhoneNumber } from './phone';
import type { Customer } from './records';

export type ContactCustomer = Pick<
  Customer,
  'id' | 'name' | 'phone' | 'secondPhone' | 'mergedIntoId' | 'erasedAt'
>;

export interface ContactDetails {
  customerId: string;
  name: string;
  phones: string[];
}

export interface PhoneContact extends Omit<ContactDetails, 'customerId'> {
  id: string;
  /** Null for a contact that Kirkit did not create, which it never changes. */
  customerId: string | null;
}

export type ContactChange =
  | { type: 'create'; details: ContactDetails }
  | { type: 'update'; contactId: string; details: ContactDetails }
  | { type: 'delete'; contactId: string };

function listContactPhones(contact: PhoneContact): string[] {
  return contact.phones.map((phone) => parsePhoneNumber(phone) ?? phone);
}

/** Deletes the contacts of erased customers. Of a merged pair's contacts, the first stays. */
function assignContacts(customers: ContactCustomer[], contacts: PhoneContact[]) {
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  const contactsByCustomerId = new Map<string, PhoneContact>();
  const deletions: ContactChange[] = [];
  const otherContacts: PhoneContact[] = [];
  for (const contact of contacts) {
    const customer = customersById.get(contact.customerId ?? '');
    const remainingId = customer?.mergedIntoId ?? customer?.id;
    if (!remainingId) otherContacts.push(contact);
    else if (customer?.erasedAt || contactsByCustomerId.has(remainingId))
      deletions.push({ type: 'delete', contactId: contact.id });
    else contactsByCustomerId.set(remainingId, contact);
  }
  return { contactsByCustomerId, deletions, otherContacts };
}

function isContactCurrent(contact: PhoneContact, { customerId, name, phones }: ContactDetails): boolean {
  const hasSamePhones = listContactPhones(contact).sort().join() === [...phones].sort().join();
  return contact.customerId === customerId && contact.name === name && hasSamePhones;
}

/** Returns the changes after which each number of `customers` is in the phone's contacts, once. */
export function planContactChanges(customers: ContactCustomer[], contacts: PhoneContact[]): ContactChange[] {
  const { contactsByCustomerId, deletions, otherContacts } = assignContacts(customers, contacts);
  const savedPhones = new Set(otherContacts.flatMap(listContactPhones));
  const listedCustomers = customers.filter(({ mergedIntoId, erasedAt }) => !mergedIntoId && !erasedAt);
  // Customers with a contact go first, so that they keep a number that they share with a new customer.
  const orderedCustomers = [
    ...listedCustomers.filter(({ id }) => contactsByCustomerId.has(id)),
    ...listedCustomers.filter(({ id }) => !contactsByCustomerId.has(id)),
  ];
  const writes = orderedCustomers.flatMap(({ id, name, phone, secondPhone }): ContactChange[] => {
    const phones = [...new Set([phone, secondPhone ?? phone])].filter((number) => !savedPhones.has(number));
    for (const number of phones) savedPhones.add(number);
    const details = { customerId: id, name, phones };
    const contact = contactsByCustomerId.get(id);
    if (phones.length === 0) return contact ? [{ type: 'delete', contactId: contact.id }] : [];
    if (!contact) return [{ type: 'create', details }];
    return isContactCurrent(contact, details) ? [] : [{ type: 'update', contactId: contact.id, details }];
  });
  return [...deletions, ...writes];
}
