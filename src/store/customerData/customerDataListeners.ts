import type { ContactCustomer } from '../../domain/contacts';
import type { User } from '../../domain/records';
import {
  deleteRefusedEdits,
  listErasedCustomers,
  listOrderIdsByCustomer,
} from '../../storage/customerDataQueries';
import { listUploads } from '../../storage/mediaUploads';
import { getSavesAllContacts, updateAllContacts, updateContacts } from '../contacts/contactUpdates';
import { discardUpload } from '../media/mediaThunks';
import { requireSession } from '../services';
import type { AppThunk, RootState, StartListening } from '../storeTypes';
import { syncFinished } from '../sync/syncSlice';

// An update reads every contact and every customer, which is too slow to follow each sync.
const CONTACT_UPDATE_INTERVAL_MS = 60_000;

function isSyncCompletion(action: unknown, { session }: RootState): boolean {
  return syncFinished.match(action) && action.payload === null && session.status === 'signedIn';
}

/** The pull has emptied the records themselves. This deletes what only the device holds. */
function deleteDeviceCopies(user: User, customers: ContactCustomer[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = requireSession(services);
    const { contactBook, clearRecordCaches } = services.dependencies;
    const customerIds = customers.map(({ id }) => id);
    const orderIds = await session.database.read((connection) =>
      listOrderIdsByCustomer(connection, customerIds),
    );
    await session.write((connection) => deleteRefusedEdits(connection, user, [...customerIds, ...orderIds]));
    for (const upload of await session.database.read(listUploads)) {
      if (orderIds.includes(upload.orderId)) await dispatch(discardUpload(upload.id));
    }
    await clearRecordCaches(customerIds);
    // The write-ahead log still holds the pages from before the erasure.
    await session.database.read((connection) => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
    if ((await contactBook.getAccess()) === 'granted') await updateContacts(contactBook, customers);
  };
}

function cleanUpErasures(user: User): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const erasedCustomers = await requireSession(services).database.read(listErasedCustomers);
    if (erasedCustomers.length === 0) return;
    const { settingsStorage } = services.dependencies;
    const settingKey = `cleanedErasures:${user.id}`;
    const cleanedIds = (await settingsStorage.getItem(settingKey))?.split(',') ?? [];
    const customers = erasedCustomers.filter(({ id }) => !cleanedIds.includes(id));
    if (customers.length === 0) return;
    await dispatch(deleteDeviceCopies(user, customers));
    await settingsStorage.setItem(settingKey, erasedCustomers.map(({ id }) => id).join());
  };
}

export function registerCustomerDataListeners(startListening: StartListening): void {
  let nextContactUpdateAt = 0;

  startListening({
    predicate: isSyncCompletion,
    effect: async (_action, { dispatch, getState }) => {
      const { user } = getState().session;
      if (user) await dispatch(cleanUpErasures(user));
    },
  });

  startListening({
    predicate: isSyncCompletion,
    effect: async (_action, { getState, extra: services }) => {
      const { user } = getState().session;
      if (!user || !(await getSavesAllContacts(services, user.id)) || Date.now() < nextContactUpdateAt)
        return;
      nextContactUpdateAt = Date.now() + CONTACT_UPDATE_INTERVAL_MS;
      if ((await services.dependencies.contactBook.getAccess()) === 'granted')
        await updateAllContacts(services);
    },
  });
}
