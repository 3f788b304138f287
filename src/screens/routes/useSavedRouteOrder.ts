import { usePosition } from '../../containers/location/usePosition';
import { buildReorderMutation } from '../../domain/routes/routeMutations';
import { getLastVisitedPoint, isStopPending, isStopPlaced, type RouteEntry } from '../../domain/routes/stops';
import { useCurrentUser } from '../../store/session/sessionHooks';
import { useOptimiser, type OptimiserOutcome } from './stops/useOptimiser';
import { useRouteCommands } from './useRouteCommands';

interface SavedRouteOrder {
  reorderStops: (orderIds: string[]) => Promise<unknown>;
  /** From the driver's position when this is their running route, and otherwise from the van's last known point. */
  optimisePendingStops: () => Promise<void>;
  canOptimise: boolean;
  outcome: OptimiserOutcome | null;
}

export function useSavedRouteOrder(entry: RouteEntry): SavedRouteOrder {
  const { route, stops } = entry;
  const user = useCurrentUser();
  const { trySave } = useRouteCommands();
  const { readPosition } = usePosition();
  const pendingStops = stops.filter(isStopPending);
  const { optimiseTrips, outcome } = useOptimiser(pendingStops);

  const reorderStops = (orderIds: string[]): Promise<unknown> =>
    trySave([buildReorderMutation(entry, orderIds)]);

  async function optimisePendingStops(): Promise<void> {
    const position = route.state === 'running' && route.driverId === user.id ? await readPosition() : null;
    const start = position
      ? { lat: position.lat, lng: position.lng }
      : getLastVisitedPoint(stops, route.start);
    const orderIds = await optimiseTrips([pendingStops], { start, end: route.end });
    if (orderIds) await reorderStops(orderIds);
  }

  return {
    reorderStops,
    optimisePendingStops,
    canOptimise: pendingStops.filter(isStopPlaced).length > 1,
    outcome,
  };
}
