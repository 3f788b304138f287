import {
  fetchSmsCredits,
  fetchSmsOptions,
  fetchSmsSettings,
  patchSmsTemplate,
  postSms,
  postSmsResend,
  type SmsCreditPage,
  type SmsOptions,
  type SmsTemplateUpdate,
} from '../../api/sms/sms.api';
import type { SmsSettings } from '../../domain/sms';
import { createEndpoint, createRemoteCall, createSyncedWrite, remoteApi } from '../baseApi';
import { requireSession, type StoreServices } from '../services';

/** Sends the queued changes first, because the server fills in the texts from its own copy of the order. */
async function loadSmsOptions(services: StoreServices, orderId: string): Promise<SmsOptions> {
  const session = requireSession(services);
  await session.syncChanges();
  return fetchSmsOptions(session.httpClient, orderId);
}

const smsSettingsApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    getSmsSettings: build.query<SmsSettings, void>(createRemoteCall(fetchSmsSettings)),
  }),
});

export const { useGetSmsSettingsQuery } = smsSettingsApi;

export const {
  useUpdateSmsTemplateMutation,
  useListSmsCreditsInfiniteQuery,
  useGetSmsOptionsQuery,
  useSendSmsMutation,
  useResendSmsMutation,
} = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    updateSmsTemplate: build.mutation<SmsSettings, SmsTemplateUpdate>({
      ...createRemoteCall(patchSmsTemplate),
      onQueryStarted: (_update, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) =>
            void dispatch(smsSettingsApi.util.updateQueryData('getSmsSettings', undefined, () => data)),
          // The caller shows the error.
          () => undefined,
        ),
    }),
    listSmsCredits: build.infiniteQuery<SmsCreditPage, void, string | null>({
      ...createRemoteCall((httpClient, { pageParam }: { pageParam: string | null }) =>
        fetchSmsCredits(httpClient, pageParam),
      ),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    }),
    getSmsOptions: build.query(createEndpoint(loadSmsOptions)),
    sendSms: build.mutation(createSyncedWrite(postSms)),
    resendSms: build.mutation(createSyncedWrite(postSmsResend)),
  }),
});
