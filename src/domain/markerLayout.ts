import type { ScreenPoint, Size } from './mapViewport';

/** A circle of diameter `size`, centred on `x` and `y`. */
export interface MarkerCircle extends ScreenPoint {
  size: number;
}

const MARKER_GAP = 2;
// The scale bar lies along the top edge, and a card overlaps the bottom edge.
const VERTICAL_INSET = 24;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A Fermat spiral, which covers a disc of about 150 points evenly, nearest offset first. */
const CANDIDATE_OFFSETS = Array.from({ length: 900 }, (_, index) => ({
  x: 5 * Math.sqrt(index) * Math.cos(index * GOLDEN_ANGLE),
  y: 5 * Math.sqrt(index) * Math.sin(index * GOLDEN_ANGLE),
}));

function doCirclesOverlap(first: MarkerCircle, second: MarkerCircle): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < (first.size + second.size) / 2 + MARKER_GAP;
}

function isCircleInside({ x, y, size }: MarkerCircle, { width, height }: Size): boolean {
  return (
    Math.abs(x - width / 2) <= (width - size) / 2 &&
    Math.abs(y - height / 2) <= (height - size) / 2 - VERTICAL_INSET
  );
}

function findFreePoint(marker: MarkerCircle, obstacles: MarkerCircle[], mapSize: Size): ScreenPoint | null {
  for (const offset of CANDIDATE_OFFSETS) {
    const circle = { x: marker.x + offset.x, y: marker.y + offset.y, size: marker.size };
    if (isCircleInside(circle, mapSize) && !obstacles.some((obstacle) => doCirclesOverlap(circle, obstacle)))
      return circle;
  }
  return null;
}

/**
 * Moves each marker to the nearest point where it covers no other. Later markers have priority.
 * A marker that finds no such point keeps its own.
 */
export function separateMarkers<T extends MarkerCircle>(markers: readonly T[], mapSize: Size): T[] {
  const separatedMarkers: T[] = [];
  for (const marker of [...markers].reverse())
    separatedMarkers.unshift({ ...marker, ...findFreePoint(marker, separatedMarkers, mapSize) });
  return separatedMarkers;
}
