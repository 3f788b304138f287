import { i18n, type Language } from '../../i18n/i18n';
import type { PushService } from '../../platform/pushServiceInterface';
import { deleteOldNotifications, type InboxEntry, listInboxEntries } from '../../storage/notificationQueries';
import { requireSession } from '../services';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../storeTypes';
import { syncFinished } from '../sync/syncSlice';

/** More than this at once, as after assigning many orders, become one alert. */
const MAX_SEPARATE_ALERT_COUNT = 3;

export function getPushService(): AppThunk<PushService> {
  return (_dispatch, _getState, { dependencies }) => dependencies.pushService;
}

export function describeInboxEntry(
  { title, body, customerName }: InboxEntry,
  language: Language,
): { title: string; body: string } {
  return { title: title[language], body: [customerName, body[language]].filter(Boolean).join(' · ') };
}

async function showAlerts(pushService: PushService, userId: string, entries: InboxEntry[]): Promise<void> {
  if (entries.length > MAX_SEPARATE_ALERT_COUNT)
    return pushService.send(
      [userId],
      i18n.t('notifications.summaryTitle'),
      i18n.t('notifications.summaryBody'),
    );
  for (const entry of [...entries].reverse()) {
    const { title, body } = describeInboxEntry(entry, i18n.language as Language);
    await pushService.send([userId], title, body, entry.orderId);
  }
}

export function registerNotificationListeners(startListening: StartListening): void {
  // The time of the newest notification that needs no alert. Null until the session's first sync has ended.
  let alertedThroughMs: number | null = null;

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { extra, getState }) => {
      const { user } = getState().session;
      await Promise.all([
        user && extra.dependencies.pushService.register(user.id),
        requireSession(extra).database.write((connection) => deleteOldNotifications(connection, Date.now())),
      ]);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => {
      alertedThroughMs = null;
      return extra.dependencies.pushService.unregister();
    },
  });

  startListening({
    // The first full pull counts by itself: its sync may go on to pull a live change, which needs an alert.
    predicate: (action, state, previousState) =>
      (syncFinished.match(action) && action.payload === null) ||
      (state.sync.hasCaughtUp && !previousState.sync.hasCaughtUp),
    effect: async (_action, { extra: { session, dependencies }, getState }) => {
      const { user } = getState().session;
      if (!session || !user) return;
      // What waited while the app was closed raises the badge only.
      const isFirstSync = alertedThroughMs === null;
      // The database runs one operation at a time, so two syncs cannot claim the same entries.
      const entries = await session.database.read(async (connection) => {
        const filter = { unreadAfterMs: alertedThroughMs ?? 0, limit: MAX_SEPARATE_ALERT_COUNT + 1 };
        const newEntries = await listInboxEntries(connection, filter);
        alertedThroughMs = newEntries[0] ? Date.parse(newEntries[0].at) : filter.unreadAfterMs;
        return newEntries;
      });
      if (!isFirstSync) await showAlerts(dependencies.pushService, user.id, entries);
    },
  });
}
