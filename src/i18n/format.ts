import 'moment/locale/tr';

import Big from 'big.js';
import moment from 'moment';

import type { Language } from './i18n';

// Importing a locale also makes it the global one. Every call below names its language instead.
moment.updateLocale('en', { week: { dow: 1, doy: 4 } });
moment.locale('en');

const MB_PER_GB = 1024;

const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  tr: { group: '.', decimal: ',' },
} as const;

const DATE_PATTERNS = {
  short: { en: 'D MMM', tr: 'D MMM' },
  medium: { en: 'D MMM YYYY', tr: 'D MMM YYYY' },
  long: { en: 'D MMMM YYYY', tr: 'D MMMM YYYY' },
  numeric: { en: 'DD.MM.YYYY', tr: 'DD.MM.YYYY' },
  month: { en: 'MMMM YYYY', tr: 'MMMM YYYY' },
  weekday: { en: 'ddd', tr: 'ddd' },
  weekdayDay: { en: 'ddd D', tr: 'D ddd' },
  withWeekday: { en: 'ddd D MMM YYYY', tr: 'D MMM YYYY ddd' },
  time: { en: 'HH:mm', tr: 'HH:mm' },
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

function localizeDecimal(decimal: string, language: Language): string {
  const separators = SEPARATORS[language];
  const [integerPart = '', fractionPart] = decimal.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, separators.group);
  return fractionPart ? `${groupedPart}${separators.decimal}${fractionPart}` : groupedPart;
}

function formatKurus(amount: Big, isCompact: boolean): string {
  const decimal = amount.toFixed(2, Big.roundHalfUp);
  return isCompact ? decimal.replace(/\.00$/, '') : decimal;
}

/** "₺1,210.80" or "₺1.210,80". `isCompact` leaves out a fraction of zero. */
export function formatMoney(amount: string, language: Language, { isCompact = false } = {}): string {
  const value = new Big(amount);
  return `${value.lt(0) ? '-' : ''}₺${localizeDecimal(formatKurus(value.abs(), isCompact), language)}`;
}

/** The initial text of a `MoneyField`: "1210,80" or "700". */
export function formatAmountInput(amount: string, language: Language): string {
  return formatKurus(new Big(amount), true).replace('.', SEPARATORS[language].decimal);
}

export function formatNumber(value: number | string, language: Language, maxFractionDigits = 2): string {
  return localizeDecimal(new Big(value).round(maxFractionDigits, Big.roundHalfUp).toFixed(), language);
}

export function formatArea(areaM2: number | string, language: Language): string {
  return `${formatNumber(areaM2, language)} m²`;
}

export function formatStorageSize(sizeMb: number, language: Language): string {
  return sizeMb < MB_PER_GB
    ? `${formatNumber(sizeMb, language, 1)} MB`
    : `${formatNumber(sizeMb / MB_PER_GB, language, 1)} GB`;
}

/** Formats a "YYYY-MM-DD" date or a "YYYY-MM-DDTHH:mm" wall-clock time. */
export function formatLocalDate(localDate: string, language: Language, style: DateStyle): string {
  return moment.utc(localDate).locale(language).format(DATE_PATTERNS[style][language]);
}

/** The upper case of the Turkish "i" is "İ". */
export function convertToUpperCase(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}
