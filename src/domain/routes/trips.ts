import { calculateDistanceM, convertDegreesToRadians, type Coordinates } from '../geography';
import { groupByNeighbourhood } from '../savedAddresses';
import { MAX_STOP_COUNT } from './route';
import { isStopPlaced, type Stop } from './stops';

type TripStop = Pick<Stop, 'coordinates' | 'address'>;

export function getStopNeighbourhood(stop: Pick<Stop, 'address'>): string {
  return stop.address?.neighbourhood ?? '';
}

function sortBy<T>(values: readonly T[], getKey: (value: T) => number): T[] {
  return [...values].sort((left, right) => getKey(left) - getKey(right));
}

function listUnplacedStops<T extends TripStop>(stops: readonly T[]): T[] {
  const unplacedStops = stops.filter((stop) => !isStopPlaced(stop));
  return groupByNeighbourhood(unplacedStops, getStopNeighbourhood).flatMap((group) => group.members);
}

function calculateBearing(origin: Coordinates, destination: Coordinates): number {
  const eastOffset = (destination.lng - origin.lng) * Math.cos(convertDegreesToRadians(origin.lat));
  return Math.atan2(eastOffset, destination.lat - origin.lat);
}

/** Sorts clockwise around `origin`, beginning after the widest empty sector so that no cluster is cut there. */
function sortByBearing<T extends { coordinates: Coordinates }>(
  stops: readonly T[],
  origin: Coordinates,
): T[] {
  const sortedStops = sortBy(stops, (stop) => calculateBearing(origin, stop.coordinates));
  const bearings = sortedStops.map((stop) => calculateBearing(origin, stop.coordinates));
  const gaps = bearings.map(
    (bearing, index) => (bearing - (bearings.at(index - 1) ?? 0) + 2 * Math.PI) % (2 * Math.PI),
  );
  const firstIndex = gaps.indexOf(Math.max(...gaps));
  return [...sortedStops.slice(firstIndex), ...sortedStops.slice(0, firstIndex)];
}

/**
 * Splits `stops` into the fewest trips of at most MAX_STOP_COUNT stops, each covering one sector around
 * the start. A trip lists its placed stops by distance from the start, then its unplaced ones by
 * neighbourhood. Without `start`, the first placed stop takes its role.
 */
export function splitIntoTrips<T extends TripStop>(stops: readonly T[], start: Coordinates | null): T[][] {
  const placedStops = stops.filter(isStopPlaced);
  const origin = start ?? placedStops[0]?.coordinates ?? { lat: 0, lng: 0 };
  const sequence = [...sortByBearing(placedStops, origin), ...listUnplacedStops(stops)];
  const tripCount = Math.ceil(stops.length / MAX_STOP_COUNT);
  const getTripOffset = (tripIndex: number): number => Math.ceil((tripIndex * stops.length) / tripCount);

  return Array.from({ length: tripCount }, (_, tripIndex) => {
    const trip = sequence.slice(getTripOffset(tripIndex), getTripOffset(tripIndex + 1));
    const nearestFirst = sortBy(trip.filter(isStopPlaced), (stop) =>
      calculateDistanceM(origin, stop.coordinates),
    );
    return [...nearestFirst, ...listUnplacedStops(trip)];
  });
}
