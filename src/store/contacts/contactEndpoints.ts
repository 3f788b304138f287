import type { ContactCustomer } from '../../domain/contacts';
import { createEndpoint, remoteApi } from '../baseApi';
import {
  getSavesAllContacts,
  setSavesAllContacts,
  updateAllContacts,
  updateContacts,
} from './contactUpdates';

const CONTACTS_TAG = 'Contacts';

// On remoteApi, because saving thousands of contacts is slow and must not delay the local queries.
export const {
  useGetContactStatusQuery,
  useRequestContactAccessMutation,
  useSaveContactMutation,
  useSetSavesAllContactsMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: [CONTACTS_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    getContactStatus: build.query({
      ...createEndpoint(async (services, userId: string) => ({
        access: await services.dependencies.contactBook.getAccess(),
        savesAll: await getSavesAllContacts(services, userId),
      })),
      providesTags: [CONTACTS_TAG],
    }),
    requestContactAccess: build.mutation({
      ...createEndpoint(({ dependencies }) => dependencies.contactBook.requestAccess()),
      invalidatesTags: [CONTACTS_TAG],
    }),
    saveContact: build.mutation(
      createEndpoint(({ dependencies }, customer: ContactCustomer) =>
        updateContacts(dependencies.contactBook, [customer]),
      ),
    ),
    setSavesAllContacts: build.mutation({
      ...createEndpoint(async (services, { userId, isEnabled }: { userId: string; isEnabled: boolean }) => {
        await setSavesAllContacts(services, userId, isEnabled);
        if (isEnabled) await updateAllContacts(services);
      }),
      invalidatesTags: [CONTACTS_TAG],
    }),
  }),
});
