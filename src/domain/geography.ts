export interface Coordinates {
  lat: number;
  lng: number;
}

/** A point that may be a guess, such as the centre of a neighbourhood. */
export interface AddressLocation extends Coordinates {
  isApproximate: boolean;
}

const EARTH_RADIUS_M = 6_371_000;
// 18 km/h along the straight line is about 25 km/h on city streets, which are 1.4 times as long.
const STRAIGHT_LINE_SPEED_M_PER_S = 5;
const STOP_DURATION_S = 300;

export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function convertDegreesToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the coordinates of an address or of the plant, or null when it has none. */
export function getCoordinates(
  record?: { lat: number | null; lng: number | null } | null,
): Coordinates | null {
  return record?.lat != null && record.lng != null ? { lat: record.lat, lng: record.lng } : null;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(origin: Coordinates, destination: Coordinates): number {
  const originLat = convertDegreesToRadians(origin.lat);
  const destinationLat = convertDegreesToRadians(destination.lat);
  const lngDifference = convertDegreesToRadians(destination.lng - origin.lng);
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDifference / 2) ** 2;
  // Rounding can take the haversine of antipodal points above 1.
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** Sums the straight lines between consecutive points, leaving out the unknown ones. */
export function calculatePathDistanceM(points: readonly (Coordinates | null)[]): number {
  const knownPoints = points.filter((point) => point !== null);
  return knownPoints.reduce(
    (distanceM, point, index) => distanceM + calculateDistanceM(knownPoints[index - 1] ?? point, point),
    0,
  );
}

export function estimateDurationS(distanceM: number, stopCount: number): number {
  return Math.round(distanceM / STRAIGHT_LINE_SPEED_M_PER_S) + stopCount * STOP_DURATION_S;
}

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleValues = sortedValues.slice(
    Math.ceil(values.length / 2) - 1,
    Math.floor(values.length / 2) + 1,
  );
  return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}

/** Takes the median of each axis, so that one misplaced point does not move the centre. */
export function calculateCentre(points: readonly Coordinates[]): Coordinates | null {
  if (points.length === 0) return null;
  return {
    lat: calculateMedian(points.map((point) => point.lat)),
    lng: calculateMedian(points.map((point) => point.lng)),
  };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
