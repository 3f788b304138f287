import { getCustomer, listCustomers } from '../../storage/customerQueries';
import { createLocalQuery, localApi } from '../baseApi';

export const { useListCustomersQuery, useGetCustomerQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listCustomers: build.query(createLocalQuery(listCustomers)),
    getCustomer: build.query(createLocalQuery(getCustomer)),
  }),
});
