import { postNotificationsRead } from '../../api/notifications/notifications.api';
import { countUnreadNotifications, listInboxEntries } from '../../storage/notificationQueries';
import { createLocalQuery, createSyncedWrite, localApi, remoteApi } from '../baseApi';

export const { useListInboxEntriesQuery, useCountUnreadNotificationsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listInboxEntries: build.query(createLocalQuery(listInboxEntries)),
    countUnreadNotifications: build.query(createLocalQuery(countUnreadNotifications)),
  }),
});

export const { useMarkNotificationsReadMutation } = remoteApi.injectEndpoints({
  endpoints: (build) => ({ markNotificationsRead: build.mutation(createSyncedWrite(postNotificationsRead)) }),
});
