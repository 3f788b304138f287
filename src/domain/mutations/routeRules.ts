import type { Route } from '../routes/route';
import { arrangeStops, buildPendingStop, isStopPending } from '../routes/stops';
import type { MutationPayloads, MutationRules } from './mutationRule';

function replaceStops(route: Route, stops: Route['stops']): Route {
  const sortedStops = [...stops.filter((stop) => !isStopPending(stop)), ...stops.filter(isStopPending)];
  return { ...route, stops: sortedStops, stopOrderIds: sortedStops.map((stop) => stop.orderId) };
}

/** The stop moves behind the other resolved ones, so they stay in the order of their visits. Done is final. */
function resolveStop(
  route: Route,
  { orderId, status, skipReason = '' }: MutationPayloads['route.resolve_stop'],
): Route {
  const stop = route.stops.find((candidate) => candidate.orderId === orderId);
  if (!stop || stop.status === status || stop.status === 'done') return route;
  const otherStops = route.stops.filter((candidate) => candidate !== stop);
  return replaceStops(route, [...otherStops, { ...stop, status, skipReason, isSeen: true }]);
}

export const ROUTE_RULES: MutationRules<
  'routes',
  'route.create' | 'route.reorder' | 'route.change_state' | 'route.resolve_stop' | 'route.acknowledge'
> = {
  'route.create': {
    collection: 'routes',
    getRecordId: (payload) => payload.id,
    create: (payload) => ({
      tripNumber: 1,
      start: null,
      end: null,
      ...payload,
      state: 'draft',
      stops: payload.stops.map(({ orderId, kind }) => buildPendingStop(orderId, kind)),
      stopOrderIds: payload.stops.map((stop) => stop.orderId),
      startedAt: null,
      version: 0,
    }),
  },
  'route.reorder': {
    collection: 'routes',
    getRecordId: (payload) => payload.id,
    update: (route, { stopOrderIds, distanceM, durationS }) =>
      replaceStops({ ...route, distanceM, durationS }, [
        ...route.stops.filter((stop) => !isStopPending(stop)),
        ...arrangeStops(route.stops.filter(isStopPending), stopOrderIds),
      ]),
  },
  'route.change_state': {
    collection: 'routes',
    getRecordId: (payload) => payload.id,
    update: (route, { state }, { occurredAt }) => {
      if (route.state === state || route.state === 'done') return route;
      return { ...route, state, startedAt: state === 'running' ? occurredAt : route.startedAt };
    },
  },
  'route.resolve_stop': { collection: 'routes', getRecordId: (payload) => payload.id, update: resolveStop },
  'route.acknowledge': {
    collection: 'routes',
    getRecordId: (payload) => payload.id,
    update: (route, { orderIds }) =>
      replaceStops(
        route,
        route.stops.map((stop) => ({ ...stop, isSeen: stop.isSeen || orderIds.includes(stop.orderId) })),
      ),
  },
};
