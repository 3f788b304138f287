import { separateMarkers, type MarkerCircle } from '../../src/domain/markerLayout';

const MAP_SIZE = { width: 320, height: 224 };
const CENTRE = { x: 160, y: 112 };

function countOverlaps(markers: MarkerCircle[]) {
  const pairs = markers.flatMap((first, index) => markers.slice(index + 1).map((second) => [first, second]));
  return pairs.filter(
    ([first, second]) => Math.hypot(first.x - second.x, first.y - second.y) < (first.size + second.size) / 2,
  ).length;
}

it('does not move markers that are apart', () => {
  const markers = [
    { x: 60, y: 60, size: 28 },
    { ...CENTRE, size: 28 },
  ];

  expect(separateMarkers(markers, MAP_SIZE)).toEqual(markers);
});

it('moves the earlier of two markers on one point', () => {
  const stop = { ...CENTRE, size: 36 };

  const markers = separateMarkers([{ ...CENTRE, size: 18 }, stop], MAP_SIZE);

  expect(markers[1]).toEqual(stop);
  expect(countOverlaps(markers)).toBe(0);
});

it('separates 50 stops at one address on a phone', () => {
  expect(countOverlaps(separateMarkers(Array(50).fill({ ...CENTRE, size: 22 }), MAP_SIZE))).toBe(0);
});

it('keeps a marker below the scale bar', () => {
  const [marker] = separateMarkers([{ x: 60, y: 36, size: 36 }], MAP_SIZE);

  expect(marker.y).toBeGreaterThanOrEqual(42);
});

it('keeps the point of a marker for which the map has no space', () => {
  const marker = { x: 10, y: 10, size: 28 };

  expect(separateMarkers([marker], { width: 20, height: 20 })).toEqual([marker]);
});
