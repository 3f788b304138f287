import { countCredits, countCreditsPerOrder, findUnknownToken, renderPreview } from '../../src/domain/sms';
import { buildSmsSettings } from '../support/messaging';

const { placeholders } = buildSmsSettings();

test.each([
  ['160 Turkish letters', 'ş'.repeat(160), 1],
  ['161 letters', 'a'.repeat(161), 2],
  ['160 emoji', '👍'.repeat(160), 1],
  ['160 letters and a line break', `${'a'.repeat(160)}\n`, 1],
])('counts the credits of %s as the server does', (_name, body, expectedCount) => {
  expect(countCredits(body)).toBe(expectedCount);
});

test('a preview fills in the tokens of either language', () => {
  expect(renderPreview('{ad}, {number}', placeholders)).toBe('Zeynep, 1043');
});

test('a misspelt token is found', () => {
  expect(findUnknownToken('{name} {Number}', placeholders)).toBe('{Number}');
});

test('only templates that are on count towards an order', () => {
  expect(countCreditsPerOrder(buildSmsSettings())).toBe(1);
});
