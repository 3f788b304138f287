import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, FilterChip, StatTile, useIsWide } from '../../../components';
import type { DebtKind } from '../../../domain/accounts';
import type { Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { TileGrid } from '../TileGrid';
import { TotalCard } from '../TotalCard';

const KINDS: DebtKind[] = ['all', 'delivered', 'inProgress', 'refundDue'];

interface DebtTotalsProps {
  /** Undefined while they load. */
  totals: Schemas['OpenAccountPage']['totals'] | undefined;
  selectedKind: DebtKind;
  onSelect: (kind: DebtKind) => void;
}

/** Filters the open accounts: all totals as tiles on a wide screen, or one total and chips on a phone. */
export function DebtTotals({ totals, selectedKind, onSelect }: DebtTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatTotal = (kind: DebtKind) => totals?.[kind] && formatMoney(totals[kind]);

  if (useIsWide()) {
    return (
      <TileGrid>
        {KINDS.map((kind) => (
          <StatTile
            key={kind}
            label={t(`debts.totals.${kind}`)}
            value={formatTotal(kind) ?? '…'}
            isSelected={kind === selectedKind}
            onPress={() => onSelect(kind)}
          />
        ))}
      </TileGrid>
    );
  }
  return (
    <>
      <TotalCard label={t(`debts.totals.${selectedKind}`)} value={formatTotal(selectedKind)} />
      <ChipRow>
        {KINDS.map((kind) => (
          <FilterChip
            key={kind}
            label={t(`debts.kinds.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => onSelect(kind)}
          />
        ))}
      </ChipRow>
    </>
  );
}
