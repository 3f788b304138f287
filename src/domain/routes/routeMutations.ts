import type { LocalDate } from '../dates';
import type { AddressLocation } from '../geography';
import type { MutationDraft } from '../mutations/applyMutation';
import { buildStageMutations } from '../plant/stageAdvance';
import { isItemCollected } from '../pricing';
import type { Address, Order, OrderItem } from '../records';
import { getRouteType } from './planning';
import type { Route } from './route';
import {
  arrangeStops,
  estimateRoute,
  isStopPending,
  isStopVisited,
  type RouteEnds,
  type RouteEntry,
  type Stop,
} from './stops';

export interface TripPlan extends RouteEnds {
  id: string;
  driverId: string;
  date: LocalDate;
  tripNumber: number;
  stops: Stop[];
}

/** The route comes first: an order assigned before it exists would join the driver's running route. */
export function buildSaveMutations({ stops, ...trip }: TripPlan): MutationDraft[] {
  const assignments = stops
    .filter(({ order }) => order.driverId !== trip.driverId)
    .map(({ orderId }): MutationDraft => ({
      type: 'order.update',
      payload: { id: orderId, driverId: trip.driverId },
    }));
  return [
    {
      type: 'route.create',
      payload: {
        ...trip,
        ...estimateRoute(stops, trip),
        type: getRouteType(stops),
        stops: stops.map(({ orderId, kind }) => ({ orderId, kind })),
      },
    },
    ...assignments,
  ];
}

export function buildResolveMutation(
  routeId: string,
  orderId: string,
  status: 'done' | 'removed',
): MutationDraft {
  return { type: 'route.resolve_stop', payload: { id: routeId, orderId, status } };
}

export function buildStateMutation(routeId: string, state: 'running' | 'done'): MutationDraft {
  return { type: 'route.change_state', payload: { id: routeId, state } };
}

export function isItemLoaded(item: OrderItem): boolean {
  return item.status === 'loaded';
}

export function listUndeliveredItems({ items }: Order): OrderItem[] {
  return items.filter((item) => isItemCollected(item) && item.status !== 'delivered');
}

export function listPendingDeliveries(stops: readonly Stop[]): Stop[] {
  return stops.filter((stop) => isStopPending(stop) && stop.kind === 'delivery');
}

export function buildStartMutations(
  routeId: string,
  stops: readonly Stop[],
  leftBehindOrderIds: readonly string[] = [],
): MutationDraft[] {
  const deliveryMutations = listPendingDeliveries(stops).flatMap(({ order }) => {
    if (leftBehindOrderIds.includes(order.id)) return [buildResolveMutation(routeId, order.id, 'removed')];
    return order.stage === 'washing' ? buildStageMutations(order, 'distribution') : [];
  });
  return [...deliveryMutations, buildStateMutation(routeId, 'running')];
}

export function buildSkipMutations(
  route: Route,
  { orderId, kind }: Stop,
  { reason, date }: { reason: string; date: LocalDate },
): MutationDraft[] {
  return [
    { type: 'route.resolve_stop', payload: { id: route.id, orderId, status: 'skipped', skipReason: reason } },
    {
      type: 'order.update',
      payload: kind === 'pickup' ? { id: orderId, pickupDate: date } : { id: orderId, deliveryDate: date },
    },
  ];
}

export function buildReorderMutation(
  { route, stops }: RouteEntry,
  orderIds: readonly string[],
): MutationDraft {
  const pendingStops = arrangeStops(stops.filter(isStopPending), orderIds);
  return {
    type: 'route.reorder',
    payload: {
      id: route.id,
      stopOrderIds: pendingStops.map((stop) => stop.orderId),
      ...estimateRoute([...stops.filter(isStopVisited), ...pendingStops], route),
    },
  };
}

export function buildLocationMutation(
  { id, customerId }: Address,
  location: AddressLocation | null,
): MutationDraft {
  return {
    type: 'address.update',
    payload: { id, customerId, lat: null, lng: null, isApproximate: false, ...location },
  };
}
