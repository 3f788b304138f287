import {
  findItemThumbnail,
  fitWithinEdge,
  type GalleryEntry,
  getDefaultPhase,
  groupEntriesByItem,
  isVideoTooLong,
} from '../../src/domain/media';
import { buildItem, buildOrder } from '../support/records';

function buildEntry(id: string, itemId: string | null, kind = 'photo') {
  return { id, itemId, kind, thumbnailUri: `${id}.jpg` } as GalleryEntry;
}

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [9000, 1, 1600, 1],
])('%i x %i fits a long edge of 1600 as %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitWithinEdge({ width, height }, 1600)).toEqual({ width: expectedWidth, height: expectedHeight });
});

test('a camera may overshoot 30 seconds by a few frames', () => {
  expect([30.4, 45, null].map(isVideoTooLong)).toEqual([false, true, false]);
});

test.each([
  ['washing', ['received', 'ready'], 'first', 'before'],
  ['washing', ['ready', 'received'], 'first', 'after'],
  ['washing', ['ready', 'received'], null, 'before'],
  ['washing', ['ready', 'ready'], null, 'after'],
  ['distribution', ['received', 'received'], 'first', 'after'],
] as const)(
  'in %s with statuses %j, a capture of item %s starts as %s',
  (stage, statuses, itemId, expected) => {
    const items = [buildItem({ id: 'first', status: statuses[0] }), buildItem({ status: statuses[1] })];

    expect(getDefaultPhase(buildOrder({ stage, items }), itemId)).toBe(expected);
  },
);

test('the captures of a removed item join those of the whole order', () => {
  const items = [buildItem({ id: 'kept' }), buildItem({ id: 'without photos' })];

  const groups = groupEntriesByItem(
    [buildEntry('a', 'kept'), buildEntry('b', 'removed'), buildEntry('c', null)],
    items,
  );

  expect(groups.map(({ entries }) => entries.map(({ id }) => id))).toEqual([['b', 'c'], ['a']]);
});

test("an item's thumbnail is its first photo", () => {
  const entries = [
    buildEntry('a', null),
    buildEntry('b', 'item', 'video'),
    buildEntry('c', 'item'),
    buildEntry('d', 'item'),
  ];

  expect(findItemThumbnail(entries, 'item')).toEqual({ uri: 'c.jpg', cacheKey: 'c-thumbnail' });
});
