import type { Customer } from '../../domain/records';
import { type CustomerFilter, getCustomer, listCustomers } from '../../storage/customerQueries';
import { createLocalQuery, localApi } from '../baseApi';
import { requireSession } from '../services';
import type { AppThunk } from '../storeTypes';

export const { useListCustomersQuery, useGetCustomerQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listCustomers: build.query(createLocalQuery(listCustomers)),
    getCustomer: build.query(createLocalQuery(getCustomer)),
  }),
});

/** Bypasses the query cache, for the return key, which can be pressed before the matches are rendered. */
export function readCustomers(filter: CustomerFilter): AppThunk<Promise<Customer[]>> {
  return (_dispatch, _getState, services) =>
    requireSession(services).database.read((connection) => listCustomers(connection, filter));
}
