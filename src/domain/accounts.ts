import Big from 'big.js';
import moment from 'moment';

import { LOCAL_DATE_FORMAT, type LocalDate } from './dates';
import { isPositiveMoney, type Money } from './money';
import type { Schemas } from './records';

export type CashHolder = Schemas['CashHolder'];
export type DebtKind = Schemas['DebtKind'];
export type ExpenseCategory = Schemas['ExpenseCategory'];
export type Figure = Schemas['Figure'];
export type LedgerEntry = Schemas['LedgerEntry'];
export type LedgerKind = Schemas['LedgerKind'];
export type OpenAccount = Schemas['OpenAccount'];
export type Period = Schemas['Period'];
export type RejectedPayment = Schemas['RejectedPayment'];
export type RevenueBucket = Schemas['RevenueBucket'];
export type RevenueReport = Schemas['RevenueReport'];

/** A rejected payment that accounting has not resolved. `byUserId` is null for one in this device's queue. */
export interface UnappliedPayment {
  amount: Money;
  at: string;
  byUserId: string | null;
}

export const EXPENSE_CATEGORIES: ExpenseCategory[] = [
  'fuel',
  'vehicle',
  'supplies',
  'meals',
  'wages',
  'rent',
  'utilities',
  'other',
];

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns the day, the week from Monday or the month that contains `date`. */
export function getPeriodDates(period: Period, date: LocalDate): DateRange {
  const unit = period === 'week' ? 'isoWeek' : period;
  return {
    startDate: moment.utc(date).startOf(unit).format(LOCAL_DATE_FORMAT),
    endDate: moment.utc(date).endOf(unit).format(LOCAL_DATE_FORMAT),
  };
}

const MAX_CHANGE_PERCENT = 999;

/** Returns whole percent, or null when `previous` is too small a base for a meaningful comparison. */
export function calculateChangePercent(current: Money, previous: Money): number | null {
  if (!isPositiveMoney(previous)) return null;
  const percent = new Big(current).minus(previous).div(previous).times(100).round().toNumber();
  return Math.abs(percent) > MAX_CHANGE_PERCENT ? null : percent;
}
