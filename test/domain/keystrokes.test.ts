import fc from 'fast-check';

import { readLabelKeystrokes } from '../../src/domain/keystrokes';
import { buildUsKeystrokes, TURKISH_Q_KEYS } from '../support/keyboardLayouts';

const LINK = 'https://kirkit.test:8443/public/track/Ab3_iI-9xyzAb3_iI-9xyz#a1b2c3';

test('a link is read under the US layout', () => {
  expect(readLabelKeystrokes(buildUsKeystrokes(LINK))).toBe(LINK);
});

test('any tracking token is read under the Turkish Q layout, whose "#" is a dead key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{22}$/), (token) => {
      const link = `https://kirkit.test/public/track/${token}#a1b2c3`;
      expect(readLabelKeystrokes(buildUsKeystrokes(link, TURKISH_Q_KEYS))).toBe(link);
    }),
    { seed: 5 },
  );
});

test('a link is read from its characters when the key codes are not those of the US layout', () => {
  expect(readLabelKeystrokes([...LINK].map((key) => ({ key, code: 'Quote', shiftKey: false })))).toBe(LINK);
});

test('a label code typed by hand is read', () => {
  expect(readLabelKeystrokes(buildUsKeystrokes('1042-2'))).toBe('1042-2');
});

test('other typing is not a label', () => {
  expect(readLabelKeystrokes(buildUsKeystrokes('hello'))).toBeNull();
});
