import type { LocalDate } from '../../../domain/dates';
import type { MutationDraft } from '../../../domain/mutations/applyMutation';
import { getCoordinates } from '../../../domain/geography';
import { listCandidateStops, selectStops, type ExcludedStop } from '../../../domain/routes/planning';
import { buildSaveMutations } from '../../../domain/routes/routeMutations';
import {
  arrangeStops,
  putUnplacedLast,
  type RouteEnds,
  type RouteEntry,
  type Stop,
  type Visit,
} from '../../../domain/routes/stops';
import { splitIntoTrips } from '../../../domain/routes/trips';
import { createId } from '../../../platform/random';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';
import { useBusiness, useCurrentUser, usePermission } from '../../../store/session/sessionHooks';
import { useDefaultStartPoint } from './useDefaultStartPoint';
import { usePlanChoices, type PlanChoices, type StartPoint } from './usePlanChoices';

export interface RoutePlan extends PlanChoices {
  candidates: Stop[];
  trips: Stop[][];
  excludedStops: ExcludedStop[];
  startPoint: StartPoint | null;
  ends: RouteEnds;
  updateChoices: (choices: Partial<PlanChoices>) => void;
  setStopsIncluded: (stops: Stop[], isIncluded: boolean) => void;
  /** Returns the mutations that save each trip as a route, with the ID of the first. */
  buildSave: (driverId: string) => { firstRouteId: string; mutations: MutationDraft[] };
}

/** The office chooses a driver, unless the business has none. */
function useDefaultDriverId(): string | null {
  const user = useCurrentUser();
  const canPlanForOthers = usePermission('planRoutes');
  const { data: users = [] } = useListUsersQuery(undefined);
  return canPlanForOthers && users.some(({ role, active }) => role === 'field' && active) ? null : user.id;
}

function getNextTripNumber(entries: RouteEntry[], driverId: string, date: LocalDate): number {
  const routes = entries
    .map(({ route }) => route)
    .filter((route) => route.driverId === driverId && route.date === date);
  return Math.max(0, ...routes.map((route) => route.tripNumber)) + 1;
}

export function useRoutePlan(visits: Visit[], entries: RouteEntry[]): RoutePlan {
  const user = useCurrentUser();
  const plant = getCoordinates(useBusiness());
  const { choices, updateChoices } = usePlanChoices();
  const defaultDriverId = useDefaultDriverId();
  const filter = { ...choices, driverId: choices.driverId ?? defaultDriverId };

  const candidates = listCandidateStops(
    visits,
    entries.map(({ route }) => route),
    filter,
  );
  const { includedStops, excludedStops } = selectStops(candidates, filter);
  const defaultStartPoint = useDefaultStartPoint(
    candidates.length > 0 && (filter.driverId === user.id || !plant),
  );
  const startPoint = choices.chosenStartPoint ?? defaultStartPoint;
  const ends = { start: getCoordinates(startPoint), end: choices.endsAtPlant ? plant : null };
  const trips = splitIntoTrips(includedStops, ends.start).map((trip) =>
    putUnplacedLast(arrangeStops(trip, choices.orderIds)),
  );

  return {
    ...filter,
    candidates,
    trips,
    excludedStops,
    startPoint,
    ends,
    updateChoices,
    setStopsIncluded(stops, isIncluded) {
      const changes = Object.fromEntries(stops.map((stop) => [stop.orderId, isIncluded]));
      updateChoices({ isIncludedByOrderId: { ...choices.isIncludedByOrderId, ...changes } });
    },
    buildSave(driverId) {
      const { date } = filter;
      const firstRouteId = createId();
      const firstTripNumber = getNextTripNumber(entries, driverId, date);
      const mutations = trips.flatMap((stops, index) =>
        buildSaveMutations({
          id: index === 0 ? firstRouteId : createId(),
          tripNumber: firstTripNumber + index,
          driverId,
          date,
          stops,
          ...ends,
        }),
      );
      return { firstRouteId, mutations };
    },
  };
}
