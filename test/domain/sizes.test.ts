import fc from 'fast-check';

import { parseTypedSize, splitTypedSizePair } from '../../src/domain/sizes';

test.each([
  ['200', 200],
  [' 200 cm ', 200],
  ['200CM', 200],
  ['200,0', 200],
  ['2,5 m', 250],
  ['2.5', 250],
  ['2m', 200],
  ['1,15 metre', 115],
  [',8', 80],
  ['10', 10],
  ['20 m', 2000],
])('reads %j as %i cm', (text, sizeCm) => {
  expect(parseTypedSize(text)).toEqual({ sizeCm });
});

test.each([
  ['', 'unreadable'],
  ['two', 'unreadable'],
  ['-200', 'unreadable'],
  ['2,5,0', 'unreadable'],
  ['200 inch', 'unreadable'],
  ['2', 'looksLikeMetres'],
  ['12,5', 'notWholeCm'],
  ['1.200', 'notWholeCm'],
  ['2,505 m', 'notWholeCm'],
  ['0', 'outOfRange'],
  ['9 cm', 'outOfRange'],
  ['2001', 'outOfRange'],
  ['200 m', 'outOfRange'],
])('refuses %j as %s', (text, error) => {
  expect(parseTypedSize(text)).toEqual({ error });
});

test('every valid size gives the same result in centimetres and in metres', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 2000 }), fc.constantFrom(',', '.'), (sizeCm, separator) => {
      const metres = (sizeCm / 100).toFixed(2).replace('.', separator);
      expect([parseTypedSize(`${sizeCm}`), parseTypedSize(`${metres} m`)]).toEqual([{ sizeCm }, { sizeCm }]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['200x300', ['200', '300']],
  ['2,5 m × 3 m', ['2,5 m', '3 m']],
  ['200*300 cm', ['200', '300 cm']],
  ['200', null],
  ['200x', null],
])('splits %j into %j', (text, sides) => {
  expect(splitTypedSizePair(text)).toEqual(sides);
});
