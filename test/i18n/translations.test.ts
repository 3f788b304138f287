import { getErrorMessage } from '../../src/i18n';
import * as english from '../../src/i18n/en';
import * as turkish from '../../src/i18n/tr';

/** Maps each key to the placeholders of its text. A plural form may spell its count out. */
function mapPlaceholders(strings) {
  if (typeof strings === 'string') return [...new Set(strings.match(/\{\{(?!count\}).+?\}\}/g))].sort();
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, mapPlaceholders(value)]));
}

test('every Turkish text has the placeholders of its English text', () => {
  expect(mapPlaceholders(turkish)).toEqual(mapPlaceholders(english));
});

test("an error's code selects its message", () => {
  expect(getErrorMessage({ code: 'amount_exceeds_balance' })).toBe('Amount exceeds balance');
});

test.each([{ code: 'added_in_a_later_version' }, new Error('technical'), null])(
  'the unknown error %j gets the general message',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);
