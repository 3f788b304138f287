import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionLabel } from '../../../components';
import type { Figure } from '../../../domain/accounts';
import { useFormat } from '../../../i18n';
import { FIGURE_FIELDS, formatFigure, type ReportSectionProps } from './figures';

const FIGURES = Object.keys(FIGURE_FIELDS) as Figure[];

export function PeriodComparison({ report, onOpen }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionLabel label={t('revenue.comparison')} className="-mb-1 mt-1" />
      <ListCard>
        {FIGURES.map((figure) => (
          <ListRow
            key={figure}
            title={t(`revenue.figures.${figure}`)}
            subtitle={t('revenue.before', {
              value: formatFigure(format, figure, report.previous[FIGURE_FIELDS[figure]]),
            })}
            value={formatFigure(format, figure, report[FIGURE_FIELDS[figure]])}
            hasChevron
            onPress={() => onOpen({ figure })}
          />
        ))}
      </ListCard>
    </>
  );
}
