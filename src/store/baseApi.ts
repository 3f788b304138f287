import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { HttpClient } from '../api/httpClient';
import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import type { SqlConnection } from '../storage/sql';
import { requireSession, type StoreServices } from './services';

export const LOCAL_DATA_TAG = 'LocalData';

// Two APIs, because RTK Query delays an invalidation until every request of its API has settled,
// and a local query must never wait for the network.

/** Queries on SQLite. Each runs again after every local write and every pull. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  tagTypes: [LOCAL_DATA_TAG],
  endpoints: () => ({}),
});

/** Calls that need a connection. A feature adds its own tags with `enhanceEndpoints`. */
export const remoteApi = createApi({
  reducerPath: 'remoteApi',
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export interface Endpoint<Argument, Result> {
  queryFn(argument: Argument, api: { extra: unknown }): Promise<{ data: Result } | { error: ErrorDetails }>;
}

export function createEndpoint<Argument, Result>(
  call: (services: StoreServices, argument: Argument) => Promise<Result>,
): Endpoint<Argument, Result> {
  return {
    async queryFn(argument, { extra }) {
      try {
        // RTK Query reads undefined as a missing result.
        return { data: ((await call(extra as StoreServices, argument)) ?? null) as Result };
      } catch (error) {
        return { error: getErrorDetails(error) };
      }
    },
  };
}

export function createLocalQuery<Argument = void, Result = unknown>(
  read: (connection: SqlConnection, argument: Argument) => Promise<Result>,
): Endpoint<Argument, Result> & { providesTags: [typeof LOCAL_DATA_TAG] } {
  return {
    ...createEndpoint((services, argument: Argument) =>
      requireSession(services).database.read((connection) => read(connection, argument)),
    ),
    providesTags: [LOCAL_DATA_TAG],
  };
}

export function createRemoteCall<Argument = void, Result = unknown>(
  call: (httpClient: HttpClient, argument: Argument) => Promise<Result>,
): Endpoint<Argument, Result> {
  return createEndpoint((services, argument: Argument) =>
    call(requireSession(services).httpClient, argument),
  );
}

/** For a call that changes synced records: it resolves after a pull, so that local queries show the change. */
export function createSyncedWrite<Argument = void, Result = unknown>(
  call: (httpClient: HttpClient, argument: Argument) => Promise<Result>,
): Endpoint<Argument, Result> {
  return createEndpoint(async (services, argument: Argument) => {
    const session = requireSession(services);
    const result = await call(session.httpClient, argument);
    await session.syncChanges();
    return result;
  });
}
