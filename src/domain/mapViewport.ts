import { convertDegreesToRadians, METRES_PER_DEGREE, type Coordinates } from './geography';

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** An equirectangular projection, which is true to scale across a city. */
export interface Viewport extends Size {
  centre: Coordinates;
  metresPerPixel: number;
}

// About 450 m, so that one point or identical points still have a scale.
const MIN_SPAN_DEGREES = 0.004;

function getRange(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** `points` must not be empty. */
export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const [south, north] = getRange(points.map((point) => point.lat));
  const [west, east] = getRange(points.map((point) => point.lng));
  return { southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east } };
}

function getMetresPerLngDegree({ lat }: Coordinates): number {
  return METRES_PER_DEGREE * Math.cos(convertDegreesToRadians(lat));
}

export function fitViewport({ southWest, northEast }: Bounds, size: Size, padding: number): Viewport {
  const centre = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  const metresPerPixel = Math.max(
    ((northEast.lng - southWest.lng) * getMetresPerLngDegree(centre)) / Math.max(1, size.width - 2 * padding),
    ((northEast.lat - southWest.lat) * METRES_PER_DEGREE) / Math.max(1, size.height - 2 * padding),
  );
  return { ...size, centre, metresPerPixel };
}

export function projectCoordinates({ lat, lng }: Coordinates, viewport: Viewport): ScreenPoint {
  const { centre, metresPerPixel, width, height } = viewport;
  return {
    x: width / 2 + ((lng - centre.lng) * getMetresPerLngDegree(centre)) / metresPerPixel,
    y: height / 2 - ((lat - centre.lat) * METRES_PER_DEGREE) / metresPerPixel,
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, viewport: Viewport): Coordinates {
  const { centre, metresPerPixel, width, height } = viewport;
  return {
    lat: centre.lat - ((y - height / 2) * metresPerPixel) / METRES_PER_DEGREE,
    lng: centre.lng + ((x - width / 2) * metresPerPixel) / getMetresPerLngDegree(centre),
  };
}

/** Returns the largest length of the form 1, 2 or 5 times a power of ten that fits in `maxPixelCount`. */
export function getScaleLengthM({ metresPerPixel }: Viewport, maxPixelCount: number): number {
  const maxLengthM = metresPerPixel * maxPixelCount;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  return ([5, 2].find((factor) => factor * magnitude <= maxLengthM) ?? 1) * magnitude;
}
