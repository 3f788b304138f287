import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile, Touchable } from '../../../components';
import type { RevenueReport } from '../../../domain/accounts';
import { useFormat } from '../../../i18n';
import { useOpenSection } from '../AccountsHeader';
import type { OpenFigure } from './figures';

/** A `StatTile` with its own `onPress` is a filter. This one is a button. */
function LinkTile({ onPress, ...tileProps }: ComponentProps<typeof StatTile> & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="flex-1 flex-row">
      <StatTile {...tileProps} />
    </Touchable>
  );
}

export function RevenueTiles({ report, onOpen }: { report: RevenueReport; onOpen: OpenFigure }): ReactNode {
  const { t } = useTranslation();
  const { formatArea, formatMoney } = useFormat();
  const openSection = useOpenSection();
  const formatAmount = (amount: string) => formatMoney(amount, { isCompact: true });

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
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
      </View>
      <View className="flex-row gap-2.5">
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
      </View>
    </View>
  );
}
