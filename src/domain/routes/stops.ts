import type { LocalDate } from '../dates';
import { calculatePathDistanceM, estimateDurationS, getCoordinates, type Coordinates } from '../geography';
import { isOrderReady, isOrderToReturn } from '../orderSummary';
import type { Address, Customer, Order } from '../records';
import type { Route, RouteStop, StopKind, StopStatus } from './route';

/** An order with the records that a visit needs. */
export interface Visit {
  order: Order;
  customer: Customer | null;
  address: Address | null;
}

/** A stop is "cancelled" when its order stopped needing the visit before the driver came. */
export interface Stop extends Visit, Omit<RouteStop, 'status'> {
  status: StopStatus | 'cancelled';
  coordinates: Coordinates | null;
}

export interface RouteEntry {
  route: Route;
  stops: Stop[];
}

export interface RouteEnds {
  start: Coordinates | null;
  end: Coordinates | null;
}

export interface RouteEstimate {
  distanceM: number;
  durationS: number;
}

/** Returns the visit that `order` waits for, or null when it needs none. */
export function getVisitKind(order: Order): StopKind | null {
  if (order.stage === 'pickup') return 'pickup';
  return order.stage === 'distribution' || isOrderReady(order) || isOrderToReturn(order) ? 'delivery' : null;
}

export function getVisitDate({ kind, order }: Pick<Stop, 'kind' | 'order'>): LocalDate | null {
  return kind === 'pickup' ? order.pickupDate : order.deliveryDate;
}

export function buildPendingStop(orderId: string, kind: StopKind): RouteStop {
  return { orderId, kind, status: 'pending', skipReason: '', isSeen: true };
}

/** The order's stage can change outside the route, for example on its own screen. */
function getStopStatus({ kind, status }: RouteStop, order: Order): Stop['status'] {
  if (status !== 'pending') return status;
  if (kind === 'delivery' && isOrderToReturn(order)) return 'pending';
  if (order.stage === 'cancelled') return 'cancelled';
  if (kind === 'pickup') return order.stage === 'pickup' ? 'pending' : 'done';
  if (order.stage === 'pickup') return 'cancelled';
  return order.stage === 'delivered' ? 'done' : 'pending';
}

export function buildStop(routeStop: RouteStop, visit: Visit): Stop {
  const status = getStopStatus(routeStop, visit.order);
  return { ...visit, ...routeStop, status, coordinates: getCoordinates(visit.address) };
}

export function isStopPending(stop: Pick<Stop, 'status'>): boolean {
  return stop.status === 'pending';
}

export function isStopPlaced<T extends Pick<Stop, 'coordinates'>>(
  stop: T,
): stop is T & { coordinates: Coordinates } {
  return stop.coordinates !== null;
}

/** True for a stop that the van has been to. */
export function isStopVisited(stop: Pick<Stop, 'status'>): boolean {
  return stop.status === 'done' || stop.status === 'skipped';
}

/** Placed stops come before unplaced ones. */
export function putUnplacedLast<T extends Pick<Stop, 'coordinates'>>(stops: readonly T[]): T[] {
  return [...stops.filter(isStopPlaced), ...stops.filter((stop) => !isStopPlaced(stop))];
}

/**
 * Returns the resolved stops, the next stop, the other placed stops and then the other unplaced ones.
 * Leaves out a stop whose order the device does not have.
 */
export function listRouteStops(route: Pick<Route, 'stops'>, visitsByOrderId: Map<string, Visit>): Stop[] {
  const stops = route.stops.flatMap((routeStop) => {
    const visit = visitsByOrderId.get(routeStop.orderId);
    return visit ? [buildStop(routeStop, visit)] : [];
  });
  const pendingStops = stops.filter(isStopPending);
  return [
    ...stops.filter((stop) => !isStopPending(stop)),
    ...pendingStops.slice(0, 1),
    ...putUnplacedLast(pendingStops.slice(1)),
  ];
}

/** Returns the stops that the van has been to or still goes to, which are numbered from 1. */
export function listNumberedStops(stops: readonly Stop[]): Stop[] {
  return stops.filter((stop) => isStopVisited(stop) || isStopPending(stop));
}

/** Returns the last known point of the van: its latest visited stop, or the route's start. */
export function getLastVisitedPoint(stops: readonly Stop[], start: Coordinates | null): Coordinates | null {
  return stops.filter(isStopVisited).filter(isStopPlaced).at(-1)?.coordinates ?? start;
}

export function estimateRoute(
  stops: readonly Pick<Stop, 'coordinates'>[],
  { start, end }: RouteEnds,
): RouteEstimate {
  const distanceM = calculatePathDistanceM([start, ...stops.map((stop) => stop.coordinates), end]);
  return { distanceM, durationS: estimateDurationS(distanceM, stops.length) };
}

/** Puts the stops in `orderIds` first, in that order. The others follow, so none is lost. */
export function arrangeStops<T extends { orderId: string }>(
  stops: readonly T[],
  orderIds: readonly string[],
): T[] {
  const getRank = ({ orderId }: T): number =>
    orderIds.includes(orderId) ? orderIds.indexOf(orderId) : orderIds.length;
  return [...stops].sort((left, right) => getRank(left) - getRank(right));
}

/** Returns the order IDs of `stops`, with `orderId` moved to `targetIndex`. */
export function moveStop(
  stops: readonly { orderId: string }[],
  orderId: string,
  targetIndex: number,
): string[] {
  const otherIds = stops.map((stop) => stop.orderId).filter((id) => id !== orderId);
  return [...otherIds.slice(0, targetIndex), orderId, ...otherIds.slice(targetIndex)];
}
