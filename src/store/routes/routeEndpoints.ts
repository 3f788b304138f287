import { postOptimiseRequest } from '../../api/routes/routes.api';
import { getRoute, listRoutes, listVisits } from '../../storage/routeQueries';
import { createLocalQuery, createRemoteCall, localApi, remoteApi } from '../baseApi';

export const { useListRoutesQuery, useGetRouteQuery, useListVisitsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listRoutes: build.query(createLocalQuery(listRoutes)),
    getRoute: build.query(createLocalQuery(getRoute)),
    listVisits: build.query(createLocalQuery(listVisits)),
  }),
});

export const { useOptimiseStopsMutation } = remoteApi.injectEndpoints({
  endpoints: (build) => ({ optimiseStops: build.mutation(createRemoteCall(postOptimiseRequest)) }),
});
