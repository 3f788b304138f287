import { type ContactCustomer, planContactChanges } from '../../domain/contacts';
import type { ContactBook } from '../../platform/contacts/contactBook';
import { listContactCustomers } from '../../storage/customerDataQueries';
import { requireSession, type StoreServices } from '../services';

const lastUpdates = new WeakMap<ContactBook, Promise<unknown>>();

/** Returns the number of contacts changed. Runs one update at a time, or two would create the same contact. */
export function updateContacts(contactBook: ContactBook, customers: ContactCustomer[]): Promise<number> {
  const update = Promise.allSettled([lastUpdates.get(contactBook)]).then(async () => {
    const changes = planContactChanges(customers, await contactBook.listContacts());
    for (const change of changes) await contactBook.applyChange(change);
    return changes.length;
  });
  lastUpdates.set(contactBook, update);
  return update;
}

export async function updateAllContacts(services: StoreServices): Promise<number> {
  const customers = await requireSession(services).database.read(listContactCustomers);
  return updateContacts(services.dependencies.contactBook, customers);
}

function getSettingKey(userId: string): string {
  return `savesAllContacts:${userId}`;
}

export async function getSavesAllContacts({ dependencies }: StoreServices, userId: string): Promise<boolean> {
  return (await dependencies.settingsStorage.getItem(getSettingKey(userId))) === 'true';
}

export function setSavesAllContacts(
  { dependencies }: StoreServices,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  return dependencies.settingsStorage.setItem(getSettingKey(userId), String(isEnabled));
}
