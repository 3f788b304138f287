import { pruneOldRecords } from '../../storage/recordPruning';
import { requireSession } from '../services';
import { sessionStarted } from '../session/sessionSlice';
import type { StartListening } from '../storeTypes';

export function registerSyncListeners(startListening: StartListening): void {
  // At the start only, when no screen shows an old order that was fetched on demand.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { extra }) =>
      requireSession(extra).database.write((connection) => pruneOldRecords(connection, new Date())),
  });
}
