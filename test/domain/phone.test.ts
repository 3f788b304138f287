import { formatPhoneNumber, parsePhoneNumber } from '../../src/domain/phone';
import phoneNumbers from '../cases/phone_numbers.json';

test.each(phoneNumbers)('the phone number "$input" is $expected', ({ input, expected }) => {
  expect(parsePhoneNumber(input)).toBe(expected);
});

test('a number pasted with direction marks is accepted', () => {
  expect(parsePhoneNumber('\u202a+90 532 000 00 01\u202c')).toBe('+905320000001');
});

test.each([
  ['+905320000001', '0532 000 00 01'],
  ['+902163300001', '0216 330 00 01'],
  ['+4915123456789', '+49 1512 3456789'],
])('%s is shown as %s', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
