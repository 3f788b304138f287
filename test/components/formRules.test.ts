import {
  buildAmountRule,
  buildEmailRule,
  buildNewPasswordRule,
  buildPhoneRule,
} from '../../src/components/form/rules';
import { i18n } from '../../src/i18n';

const t = i18n.getFixedT('en');

test.each([
  ['50', '50.00'],
  [' ₺1.250,5 ', '1250.50'],
])('the amount %j yields %j', (text, expected) => {
  expect(buildAmountRule(t).validateSync(text)).toBe(expected);
});

test.each([
  ['', 'Enter an amount such as 250 or 1,250.50'],
  ['1,2,3', 'Enter an amount such as 250 or 1,250.50'],
  ['0', 'Enter an amount above 0'],
  ['99999999', 'This amount is too large'],
])('the amount %j is refused with %j', (text, expected) => {
  expect(() => buildAmountRule(t).validateSync(text)).toThrow(expected);
});

test('a phone number yields E.164', () => {
  expect(buildPhoneRule(t).validateSync('0532 000 00 01')).toBe('+905320000001');
});

test('an optional phone number may be empty', () => {
  expect(buildPhoneRule(t, { isRequired: false }).validateSync(' ')).toBe('');
});

test('an e-mail address loses the space that a keyboard appends', () => {
  expect(buildEmailRule(t).validateSync('ayse@example.com ')).toBe('ayse@example.com');
});

test.each(['ayse@example', 'ayse example.com', 'yılmaz@example.com'])(
  'the e-mail address %j is refused',
  (text) => {
    expect(() => buildEmailRule(t).validateSync(text)).toThrow('Enter an e-mail address');
  },
);

test("a password's limit is counted in bytes", () => {
  expect(() => buildNewPasswordRule(t).validateSync('ş'.repeat(37))).toThrow('This password is too long');
});
