import moment from 'moment';

import type { Business } from './records';

/** A calendar day in the business's time zone, as "YYYY-MM-DD". */
export type LocalDate = string;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

const MILLISECONDS_PER_DAY = 86_400_000;

// Constructing an Intl.DateTimeFormat is slow enough to matter in a list.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time of `instant` in `timeZone`, as "YYYY-MM-DDTHH:mm". */
export function getLocalDateTime(instant: string | Date, timeZone: string): string {
  const formattedTime = getFormatter(timeZone).format(new Date(instant));
  return moment.utc(formattedTime, 'DD/MM/YYYY, HH:mm').format('YYYY-MM-DDTHH:mm');
}

export function getLocalDate(instant: string | Date, timeZone: string): LocalDate {
  return getLocalDateTime(instant, timeZone).slice(0, LOCAL_DATE_FORMAT.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/**
 * Rounds up to whole days. Five minutes are deducted first, so that a device clock slightly behind
 * the server's does not add a day.
 */
export function countDaysLeft(endsAt: string, now: Date): number {
  const remainingMs = Date.parse(endsAt) - now.getTime();
  if (remainingMs <= 0) return 0;
  return Math.max(1, Math.ceil((remainingMs - 5 * 60_000) / MILLISECONDS_PER_DAY));
}

/** Uses the dates and not `business.plan`, which is stale on a device that is offline at expiry. */
export function isBusinessReadOnly(
  business: Pick<Business, 'trialEndsAt' | 'planEndsAt'>,
  now: Date,
): boolean {
  return [business.trialEndsAt, business.planEndsAt].every((endsAt) => !endsAt || new Date(endsAt) <= now);
}
