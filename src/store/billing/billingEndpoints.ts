import { fetchBilling, postPurchase, postPurchaseCancellation } from '../../api/billing/billing.api';
import { createRemoteCall, remoteApi } from '../baseApi';

export const { useGetBillingQuery, useCreatePurchaseMutation, useCancelPurchaseMutation } = remoteApi
  .enhanceEndpoints({ addTagTypes: ['Billing'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // The argument is the business's version, so the operator's confirmation reloads the purchases.
      getBilling: build.query({
        ...createRemoteCall((httpClient, _version: number) => fetchBilling(httpClient)),
        providesTags: ['Billing'],
      }),
      createPurchase: build.mutation({ ...createRemoteCall(postPurchase), invalidatesTags: ['Billing'] }),
      cancelPurchase: build.mutation({
        ...createRemoteCall(postPurchaseCancellation),
        invalidatesTags: ['Billing'],
      }),
    }),
  });
