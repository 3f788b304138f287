import { countDaysLeft, getLocalDate, getLocalDateTime, isBusinessReadOnly } from '../../src/domain/dates';
import reportPeriods from '../cases/report_periods.json';

const NOW = new Date('2027-01-10T12:00:00Z');

test.each(reportPeriods)('$paidAt is on $expected.day in Istanbul', ({ paidAt, expected }) => {
  expect(getLocalDate(paidAt, 'Europe/Istanbul')).toBe(expected.day);
});

test('midnight is hour 00 of the new day', () => {
  expect(getLocalDateTime('2026-01-31T21:05:00Z', 'Europe/Istanbul')).toBe('2026-02-01T00:05');
});

test.each([
  ['2027-01-24T12:00:00Z', 14],
  ['2027-01-24T12:00:30Z', 14],
  ['2027-01-23T13:00:00Z', 14],
  ['2027-01-10T12:01:00Z', 1],
  ['2027-01-09T12:00:00Z', 0],
])('a trial that ends at %s has %i days left', (endsAt, expected) => {
  expect(countDaysLeft(endsAt, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T00:00:00Z', null, false],
  ['2027-01-09T00:00:00Z', null, true],
  ['2027-01-09T00:00:00Z', '2027-02-09T00:00:00Z', false],
  ['2026-11-09T00:00:00Z', '2026-12-09T00:00:00Z', true],
])('with trialEndsAt=%s and planEndsAt=%s, read-only is %s', (trialEndsAt, planEndsAt, expected) => {
  expect(isBusinessReadOnly({ trialEndsAt, planEndsAt }, NOW)).toBe(expected);
});
