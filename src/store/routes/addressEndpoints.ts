import { listNeighbourhoodCentres, searchSavedAddresses } from '../../storage/addressQueries';
import { createLocalQuery, localApi } from '../baseApi';

export const { useListNeighbourhoodCentresQuery, useSearchSavedAddressesQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listNeighbourhoodCentres: build.query(createLocalQuery(listNeighbourhoodCentres)),
    searchSavedAddresses: build.query(createLocalQuery(searchSavedAddresses)),
  }),
});
