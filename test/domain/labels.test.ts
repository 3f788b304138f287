import fc from 'fast-check';

import {
  buildLabelUrl,
  buildTrackingUrl,
  getDisplayCode,
  getItemTitle,
  parseLabelReference,
} from '../../src/domain/labels';

const PREFIX = 'https://kirkit.example/public/track/';
const TOKEN = 'Zk3-hIi_9aQwErTyUiOp12';
const ITEM_ID = 'a1b2c3d4-0000-4000-8000-000000000000';

test('a label URL is the tracking URL with the short code as its fragment', () => {
  expect(buildLabelUrl(buildTrackingUrl(PREFIX, TOKEN), ITEM_ID)).toBe(
    'https://kirkit.example/public/track/Zk3-hIi_9aQwErTyUiOp12#a1b2c3',
  );
});

test('an item shows its short code until it has a label code', () => {
  expect(getDisplayCode({ id: ITEM_ID, labelCode: null })).toBe('A1B2C3');
  expect(getDisplayCode({ id: ITEM_ID, labelCode: '1042-2' })).toBe('1042-2');
});

test('an item without a label code is titled by its short code', () => {
  expect(getItemTitle({ id: ITEM_ID, labelCode: null, kind: 'Wool' })).toBe('A1B2C3 · Wool');
});

test('every label URL parses back to its token and short code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{22}$/), fc.uuid(), (trackingToken, itemId) => {
      const url = buildLabelUrl(buildTrackingUrl(PREFIX, trackingToken), itemId);

      expect(parseLabelReference(url)).toEqual({
        kind: 'trackingLink',
        trackingToken,
        shortCode: itemId.slice(0, 6),
      });
    }),
    { seed: 1 },
  );
});

test("a receipt's link names no item", () => {
  expect(parseLabelReference(`${PREFIX}${TOKEN}\r\n`)).toEqual({
    kind: 'trackingLink',
    trackingToken: TOKEN,
    shortCode: null,
  });
});

test('a link typed by a US scanner under the Turkish Q layout is restored', () => {
  expect(parseLabelReference('httpsŞ..kırkıtçexample.publıc.track.Zk3*hIı?9aQwErTyUıOp12â1b2c3')).toEqual({
    kind: 'trackingLink',
    trackingToken: TOKEN,
    shortCode: 'a1b2c3',
  });
});

test.each(['1042-2', ' #1042 - 2 ', '1042 2', '1042.2', '1042,2', '1042/2', '1042–2', '01042-02'])(
  'typed code "%s" is label 1042-2',
  (text) => {
    expect(parseLabelReference(text)).toEqual({
      kind: 'labelCode',
      orderNumber: 1042,
      itemIndex: 2,
    });
  },
);

test('a typed short code is read in either case', () => {
  expect(parseLabelReference('A1B2C3')).toEqual({ kind: 'shortCode', shortCode: 'a1b2c3' });
});

test.each(['', '1042', 'Ayşe', 'https://example.com/menu', `${PREFIX}short`])('"%s" is no label', (text) => {
  expect(parseLabelReference(text)).toBeNull();
});
