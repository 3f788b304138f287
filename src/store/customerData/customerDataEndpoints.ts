import {
  eraseCustomer,
  type ExportOptions,
  fetchBusinessExport,
  fetchDuplicateGroups,
  fetchImportProgress,
  importCustomers,
  mergeCustomers,
  previewImport,
} from '../../api/customerData/customerData.api';
import { shareFile } from '../../platform/fileSharing';
import { XLSX_MIME_TYPE } from '../../platform/sharedFile';
import { createRemoteCall, createSyncedWrite, remoteApi } from '../baseApi';

const DUPLICATES_TAG = 'Duplicates';

export const {
  usePreviewImportMutation,
  useImportCustomersMutation,
  useGetImportProgressQuery,
  useExportBusinessMutation,
  useListDuplicateGroupsQuery,
  useMergeCustomersMutation,
  useEraseCustomerMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: [DUPLICATES_TAG] }).injectEndpoints({
  endpoints: (build) => ({
    previewImport: build.mutation(createRemoteCall(previewImport)),
    // The result does not wait for a pull of thousands of customers, which the live connection starts.
    importCustomers: build.mutation({
      ...createRemoteCall(importCustomers),
      invalidatesTags: [DUPLICATES_TAG],
    }),
    getImportProgress: build.query(createRemoteCall(fetchImportProgress)),
    exportBusiness: build.mutation(
      createRemoteCall(async (httpClient, { fileName, ...options }: ExportOptions & { fileName: string }) => {
        const content = new Uint8Array(await fetchBusinessExport(httpClient, options));
        await shareFile({ fileName, mimeType: XLSX_MIME_TYPE, content });
      }),
    ),
    listDuplicateGroups: build.query({
      ...createRemoteCall(fetchDuplicateGroups),
      providesTags: [DUPLICATES_TAG],
    }),
    mergeCustomers: build.mutation({
      ...createSyncedWrite(mergeCustomers),
      invalidatesTags: [DUPLICATES_TAG],
    }),
    eraseCustomer: build.mutation({ ...createSyncedWrite(eraseCustomer), invalidatesTags: [DUPLICATES_TAG] }),
  }),
});
