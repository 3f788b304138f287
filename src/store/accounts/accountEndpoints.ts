import * as accountsApi from '../../api/accounts/accounts.api';
import type { HttpClient } from '../../api/httpClient';
import { shareFile } from '../../platform/fileSharing';
import { XLSX_MIME_TYPE } from '../../platform/sharedFile';
import { listInterruptedCardCharges } from '../../storage/cardCharges';
import { getOwnCash, listRejectedQueuePayments } from '../../storage/cashQueries';
import { createLocalQuery, createRemoteCall, createSyncedWrite, localApi, remoteApi } from '../baseApi';

type Cursor = string | null;

export const { useGetOwnCashQuery, useListInterruptedCardChargesQuery, useListRejectedQueuePaymentsQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getOwnCash: build.query(createLocalQuery(getOwnCash)),
      listRejectedQueuePayments: build.query(createLocalQuery(listRejectedQueuePayments)),
      listInterruptedCardCharges: build.query(createLocalQuery(listInterruptedCardCharges)),
    }),
  });

function createPagedCall<Query extends { cursor?: Cursor }, Page extends { nextCursor: Cursor }>(
  fetchPage: (httpClient: HttpClient, query: Query) => Promise<Page>,
) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null as Cursor,
      getNextPageParam: (page: Page) => page.nextCursor,
    },
    ...createRemoteCall((httpClient, { queryArg, pageParam }: { queryArg: Query; pageParam: Cursor }) =>
      fetchPage(httpClient, { ...queryArg, cursor: pageParam }),
    ),
  };
}

async function shareExport(
  httpClient: HttpClient,
  { fileName, language, ...request }: accountsApi.ExportRequest & { fileName: string; language: string },
): Promise<void> {
  const content = new Uint8Array(await accountsApi.fetchExport(httpClient, request, language));
  await shareFile({ fileName, mimeType: XLSX_MIME_TYPE, content });
}

export const {
  useGetRevenueReportQuery,
  useGetCashSummaryQuery,
  useListRejectedPaymentsQuery,
  useListFigureRowsInfiniteQuery,
  useListOpenAccountsInfiniteQuery,
  useListLedgerInfiniteQuery,
  useExportReportMutation,
  useCreateHandoverMutation,
  useCreateCashMovementMutation,
  useReverseLedgerEntryMutation,
  useReversePaymentMutation,
  useResolveRejectedPaymentMutation,
} = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    getRevenueReport: build.query(createRemoteCall(accountsApi.fetchRevenueReport)),
    getCashSummary: build.query(createRemoteCall(accountsApi.fetchCashSummary)),
    listRejectedPayments: build.query(createRemoteCall(accountsApi.fetchRejectedPayments)),
    listFigureRows: build.infiniteQuery(createPagedCall(accountsApi.fetchFigurePage)),
    listOpenAccounts: build.infiniteQuery(createPagedCall(accountsApi.fetchOpenAccountPage)),
    listLedger: build.infiniteQuery(createPagedCall(accountsApi.fetchLedgerPage)),
    exportReport: build.mutation(createRemoteCall(shareExport)),
    createHandover: build.mutation(createSyncedWrite(accountsApi.postHandover)),
    createCashMovement: build.mutation(createSyncedWrite(accountsApi.postCashMovement)),
    reverseLedgerEntry: build.mutation(createSyncedWrite(accountsApi.postEntryReversal)),
    reversePayment: build.mutation(createSyncedWrite(accountsApi.postPaymentReversal)),
    resolveRejectedPayment: build.mutation(createSyncedWrite(accountsApi.postPaymentResolution)),
  }),
});
