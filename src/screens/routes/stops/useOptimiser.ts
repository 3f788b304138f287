import { useState } from 'react';

import {
  arrangeStops,
  estimateRoute,
  isStopPlaced,
  type RouteEnds,
  type Stop,
} from '../../../domain/routes/stops';
import { useOptimiseStopsMutation } from '../../../store/routes/routeEndpoints';
import { useIsOnline } from '../../../store/sync/syncHooks';

export type OptimiserOutcome = { status: 'optimised'; savedM: number } | { status: 'offline' | 'failed' };

interface Optimiser {
  /** Resolves with the order IDs of the placed stops of every trip, or with null when the order must stay. */
  optimiseTrips: (trips: Stop[][], ends: RouteEnds) => Promise<string[] | null>;
  /** Null once the stops are no longer in the order that the last attempt left. */
  outcome: OptimiserOutcome | null;
}

function getSequenceKey(stops: Stop[]): string {
  return stops
    .filter(isStopPlaced)
    .map((stop) => stop.orderId)
    .join();
}

/** `pendingStops` are the stops on the screen, in their present order. */
export function useOptimiser(pendingStops: Stop[]): Optimiser {
  const isOnline = useIsOnline();
  const [optimiseStops] = useOptimiseStopsMutation();
  const [attempt, setAttempt] = useState<{ sequenceKey: string; outcome: OptimiserOutcome } | null>(null);

  async function optimiseTrip(trip: Stop[], ends: RouteEnds): Promise<{ stops: Stop[]; savedM: number }> {
    const stops = trip.filter(isStopPlaced);
    const start = ends.start ?? stops[0]?.coordinates;
    if (!start || stops.length < 2) return { stops, savedM: 0 };
    const { stopOrderIds } = await optimiseStops({
      start,
      end: ends.end,
      stops: stops.map(({ orderId, coordinates }) => ({ orderId, ...coordinates })),
    }).unwrap();
    const optimisedStops = arrangeStops(stops, stopOrderIds);
    return {
      stops: optimisedStops,
      savedM: estimateRoute(stops, ends).distanceM - estimateRoute(optimisedStops, ends).distanceM,
    };
  }

  async function optimiseTrips(trips: Stop[][], ends: RouteEnds): Promise<string[] | null> {
    const results =
      isOnline && (await Promise.all(trips.map((trip) => optimiseTrip(trip, ends))).catch(() => null));
    if (!results) {
      setAttempt({
        sequenceKey: getSequenceKey(trips.flat()),
        outcome: { status: isOnline ? 'failed' : 'offline' },
      });
      return null;
    }
    const stops = results.flatMap((result) => result.stops);
    const savedM = results.reduce((sum, result) => sum + result.savedM, 0);
    setAttempt({ sequenceKey: getSequenceKey(stops), outcome: { status: 'optimised', savedM } });
    return stops.map((stop) => stop.orderId);
  }

  return {
    optimiseTrips,
    outcome: attempt?.sequenceKey === getSequenceKey(pendingStops) ? attempt.outcome : null,
  };
}
