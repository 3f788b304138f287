import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, Touchable } from '../../../components';
import { useFormat } from '../../../i18n';
import { useOpenSection } from '../SectionChips';
import { TileGrid } from '../TileGrid';
import type { ReportSectionProps } from './figures';

/** A `StatTile` with its own `onPress` is a filter. This one is a button. */
function LinkTile({ onPress, ...tileProps }: ComponentProps<typeof StatTile> & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="flex-1 flex-row">
      <StatTile {...tileProps} />
    </Touchable>
  );
}

export function RevenueTiles({ report, onOpen }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatArea, formatMoney } = useFormat();
  const openSection = useOpenSection();
  const formatAmount = (amount: string) => formatMoney(amount, { isCompact: true });

  return (
    <TileGrid>
      <LinkTile
        label={t('revenue.outstanding')}
        value={formatAmount(report.outstandingAmount)}
        valueColor="warning"
        onPress={() => openSection('debts')}
      />
      <LinkTile
        label={t('revenue.figures.expenses')}
        value={formatAmount(report.expenseAmount)}
        onPress={() => onOpen({ figure: 'expenses' })}
      />
      <LinkTile
        label={t('revenue.figures.billed')}
        value={formatAmount(report.billedAmount)}
        onPress={() => onOpen({ figure: 'billed' })}
      />
      <LinkTile
        label={t('revenue.figures.area')}
        value={formatArea(report.areaM2)}
        onPress={() => onOpen({ figure: 'area' })}
      />
    </TileGrid>
  );
}
