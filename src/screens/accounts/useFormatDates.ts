import { type DateRange, getPeriodDates } from '../../domain/accounts';
import { useFormat } from '../../i18n';

/** The returned function gives "Today", "January 2027" or "4–10 Jan". */
export function useFormatDates(): (dates: DateRange) => string {
  const { formatDate, formatRelativeDate } = useFormat();
  return ({ startDate, endDate }) => {
    if (startDate === endDate) return formatRelativeDate(startDate);
    const month = getPeriodDates('month', startDate);
    if (month.startDate === startDate && month.endDate === endDate) return formatDate(startDate, 'month');
    if (endDate <= month.endDate) return `${Number(startDate.slice(-2))}–${formatDate(endDate)}`;
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  };
}
