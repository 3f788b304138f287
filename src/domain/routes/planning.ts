import type { LocalDate } from '../dates';
import { getNeighbourhoodKey } from '../savedAddresses';
import type { Route, RouteType } from './route';
import {
  buildPendingStop,
  buildStop,
  getVisitDate,
  getVisitKind,
  isStopPending,
  type Stop,
  type Visit,
} from './stops';
import { getStopNeighbourhood } from './trips';

export interface PlanFilter {
  type: RouteType;
  date: LocalDate;
  /** Null while no driver is chosen. */
  driverId: string | null;
  /** Empty for every neighbourhood. */
  neighbourhoodKeys: string[];
  /** The planner's own choices, which override every rule but the type and the neighbourhoods. */
  isIncludedByOrderId: Record<string, boolean>;
}

export type ExclusionReason = 'removed' | 'otherDriver' | 'dueLater';

export interface ExcludedStop extends Stop {
  exclusionReason: ExclusionReason;
}

function isWaitingOnRoute({ kind, orderId }: Stop, route: Route): boolean {
  return (
    route.state !== 'done' &&
    route.stops.some((stop) => stop.orderId === orderId && stop.kind === kind && isStopPending(stop))
  );
}

/**
 * Returns the visits of `type` that wait on none of `routes`: pickups due by `date`, and every delivery,
 * because a washed carpet may go back before its promised day.
 */
export function listCandidateStops(
  visits: readonly Visit[],
  routes: readonly Route[],
  { type, date }: Pick<PlanFilter, 'type' | 'date'>,
): Stop[] {
  return visits
    .flatMap((visit) => {
      const kind = getVisitKind(visit.order);
      return kind ? [buildStop(buildPendingStop(visit.order.id, kind), visit)] : [];
    })
    .filter((stop) => type === 'mixed' || stop.kind === type)
    .filter((stop) => stop.kind === 'delivery' || stop.order.pickupDate <= date)
    .filter((stop) => !routes.some((route) => isWaitingOnRoute(stop, route)));
}

function getExclusionReason(
  stop: Stop,
  { date, driverId, isIncludedByOrderId }: PlanFilter,
): ExclusionReason | null {
  const isIncluded = isIncludedByOrderId[stop.orderId];
  if (isIncluded !== undefined) return isIncluded ? null : 'removed';
  if ((getVisitDate(stop) ?? date) > date) return 'dueLater';
  const assignedDriverId = stop.order.driverId;
  return driverId && assignedDriverId && assignedDriverId !== driverId ? 'otherDriver' : null;
}

export function selectStops(
  candidates: readonly Stop[],
  filter: PlanFilter,
): { includedStops: Stop[]; excludedStops: ExcludedStop[] } {
  const { neighbourhoodKeys } = filter;
  const stops = candidates.filter(
    (stop) =>
      neighbourhoodKeys.length === 0 ||
      neighbourhoodKeys.includes(getNeighbourhoodKey(getStopNeighbourhood(stop))),
  );
  return {
    includedStops: stops.filter((stop) => !getExclusionReason(stop, filter)),
    excludedStops: stops.flatMap((stop) => {
      const exclusionReason = getExclusionReason(stop, filter);
      return exclusionReason ? [{ ...stop, exclusionReason }] : [];
    }),
  };
}

export function getRouteType(stops: readonly Pick<Stop, 'kind'>[]): RouteType {
  const [firstStop] = stops;
  return firstStop && stops.every((stop) => stop.kind === firstStop.kind) ? firstStop.kind : 'mixed';
}
