import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countDaysBetween,
  getLocalDate,
  getLocalDateTime,
  LOCAL_DATE_FORMAT,
  type LocalDate,
} from '../domain/dates';
import type { Money } from '../domain/money';
import type { Pricing } from '../domain/records';
import {
  convertToUpperCase,
  type DateStyle,
  formatAmountInput,
  formatArea,
  formatLocalDate,
  formatMoney,
  formatNumber,
  formatStorageSize,
} from './format';
import { i18n, type Language } from './i18n';

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

/** The business's time zone, provided by the navigator. */
export const TimeZoneContext = createContext(DEFAULT_TIME_ZONE);

/** Each `value` is a "YYYY-MM-DD" date, or an ISO instant, which is shown in the business's time zone. */
export interface Formatter {
  language: Language;
  formatMoney: (amount: Money, options?: { isCompact?: boolean }) => string;
  formatAmountInput: (amount: Money) => string;
  formatUnitPrice: (unitPrice: Money, pricing: Pricing) => string;
  formatNumber: (value: number | string, maxFractionDigits?: number) => string;
  formatArea: (areaM2: number | string) => string;
  formatStorageSize: (sizeMb: number) => string;
  /** Defaults to "7 Jan", with the year when it is not the current one. */
  formatDate: (value: string, style?: DateStyle) => string;
  /** "Today", "Tomorrow" or "Yesterday", and otherwise as `formatDate`. */
  formatRelativeDate: (value: string, style?: DateStyle) => string;
  formatTime: (value: string) => string;
  /** "Today, 14:05" or "7 Jan, 14:05". */
  formatDateTime: (value: string) => string;
  getToday: () => LocalDate;
  convertToUpperCase: (text: string) => string;
}

export function createFormatter(language: Language, timeZone: string): Formatter {
  const t = i18n.getFixedT(language);
  const getToday = () => getLocalDate(new Date(), timeZone);
  const convertToLocal = (value: string) =>
    value.length > LOCAL_DATE_FORMAT.length ? getLocalDateTime(value, timeZone) : value;

  function formatDate(value: string, style?: DateStyle): string {
    const localValue = convertToLocal(value);
    const isCurrentYear = () => localValue.startsWith(getToday().slice(0, 'YYYY'.length));
    return formatLocalDate(localValue, language, style ?? (isCurrentYear() ? 'short' : 'medium'));
  }

  function formatRelativeDate(value: string, style?: DateStyle): string {
    const dayOffset = countDaysBetween(getToday(), convertToLocal(value).slice(0, LOCAL_DATE_FORMAT.length));
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return formatDate(value, style);
  }

  return {
    language,
    formatMoney: (amount, options) => formatMoney(amount, language, options),
    formatAmountInput: (amount) => formatAmountInput(amount, language),
    formatUnitPrice: (unitPrice, pricing) =>
      t(`unitPrices.${pricing}`, { price: formatMoney(unitPrice, language) }),
    formatNumber: (value, maxFractionDigits) => formatNumber(value, language, maxFractionDigits),
    formatArea: (areaM2) => formatArea(areaM2, language),
    formatStorageSize: (sizeMb) => formatStorageSize(sizeMb, language),
    formatDate,
    formatRelativeDate,
    formatTime: (value) => formatDate(value, 'time'),
    formatDateTime: (value) => `${formatRelativeDate(value)}, ${formatDate(value, 'time')}`,
    getToday,
    convertToUpperCase: (text) => convertToUpperCase(text, language),
  };
}

export function useFormat(): Formatter {
  // Subscribes the component to changes of language.
  const language = useTranslation().i18n.language as Language;
  const timeZone = useContext(TimeZoneContext);
  return useMemo(() => createFormatter(language, timeZone), [language, timeZone]);
}
