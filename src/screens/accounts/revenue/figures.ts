import type { Figure, RevenueReport } from '../../../domain/accounts';
import type { Schemas } from '../../../domain/records';
import type { Formatter } from '../../../i18n';
import type { AppStackParamList } from '../../../types/navigation';

/** The dates default to the report's. */
export type OpenFigure = (selection: Partial<AppStackParamList['FigureRows']> & { figure: Figure }) => void;

export interface ReportSectionProps {
  report: RevenueReport;
  onOpen: OpenFigure;
}

export const FIGURE_FIELDS: Record<Figure, keyof Schemas['RevenueTotals']> = {
  collected: 'collectedAmount',
  billed: 'billedAmount',
  expenses: 'expenseAmount',
  discounts: 'discountAmount',
  area: 'areaM2',
};

export function formatFigure(format: Formatter, figure: Figure, value: string): string {
  return figure === 'area' ? format.formatArea(value) : format.formatMoney(value);
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
