import type { LocalDate } from '../dates';
import type { AddressLocation } from '../geography';
import type { MutationDraft } from '../mutations/applyMutation';
import { isItemCollected } from '../pricing';
import type { Address, Order, OrderItem, OrderStage } from '../records';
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

function buildStageMutation({ id }: Order, from: OrderStage, to: OrderStage): MutationDraft {
  return { type: 'order.change_stage', payload: { orderId: id, from, to } };
}

/** Returns nothing for an order that has left the plant already, or that is cancelled. */
function buildDistributionMutations({ order }: Stop): MutationDraft[] {
  return order.stage === 'washing' ? [buildStageMutation(order, 'washing', 'distribution')] : [];
}

export function listUndeliveredItems({ items }: Order): OrderItem[] {
  return items.filter((item) => isItemCollected(item) && item.status !== 'delivered');
}

export function isItemLoaded(item: OrderItem): boolean {
  return item.status === 'loaded';
}

function buildVisitMutations(stop: Stop, isLoadedOnly: boolean): MutationDraft[] {
  const { order } = stop;
  if (stop.kind === 'pickup') return [buildStageMutation(order, 'pickup', 'washing')];
  // A delivery that joined the route after its start is still in washing.
  const distributionMutations = buildDistributionMutations(stop);
  if (order.stage !== 'cancelled' && !isLoadedOnly) {
    return [...distributionMutations, buildStageMutation(order, 'distribution', 'delivered')];
  }
  const itemMutations = listUndeliveredItems(order)
    .filter((item) => !isLoadedOnly || isItemLoaded(item))
    .map(({ id }): MutationDraft => ({
      type: 'item.update',
      payload: { id, orderId: order.id, status: 'delivered' },
    }));
  return [...distributionMutations, ...itemMutations];
}

/** `isLoadedOnly` hands over the items that are in the van. The order then stays in Distribution with the rest. */
export function buildCompletionMutations(routeId: string, stop: Stop, isLoadedOnly = false): MutationDraft[] {
  return [...buildVisitMutations(stop, isLoadedOnly), buildResolveMutation(routeId, stop.orderId, 'done')];
}

export function listPendingDeliveries(stops: readonly Stop[]): Stop[] {
  return stops.filter((stop) => isStopPending(stop) && stop.kind === 'delivery');
}

export function buildStartMutations(
  routeId: string,
  stops: readonly Stop[],
  leftBehindOrderIds: readonly string[] = [],
): MutationDraft[] {
  const deliveryMutations = listPendingDeliveries(stops).flatMap((stop) =>
    leftBehindOrderIds.includes(stop.orderId)
      ? [buildResolveMutation(routeId, stop.orderId, 'removed')]
      : buildDistributionMutations(stop),
  );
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
