import { listItemEntries } from '../../storage/labelQueries';
import { createLocalQuery, localApi } from '../baseApi';

export const { useListItemEntriesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    // Each scan changes the argument, so an earlier result is never used again.
    listItemEntries: build.query({ ...createLocalQuery(listItemEntries), keepUnusedDataFor: 0 }),
  }),
});
