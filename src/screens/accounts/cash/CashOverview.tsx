import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumMoney } from '../../../domain/money';
import type { Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { TotalCard } from '../TotalCard';
import { CashHolders } from './CashHolders';

/** `summary` is undefined while it loads. The total with the holders is the ledger's current cash balance. */
export function CashOverview({ summary }: { summary: Schemas['CashSummary'] | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const heldAmounts = summary?.holders.map(({ amount }) => amount) ?? [];
  const total = summary && heldAmounts.length > 0 && sumMoney([summary.officeAmount, ...heldAmounts]);
  return (
    <>
      <TotalCard
        label={t('cash.office')}
        value={summary && formatMoney(summary.officeAmount)}
        caption={total ? t('cash.totalWithDrivers', { amount: formatMoney(total) }) : undefined}
      />
      <CashHolders holders={summary?.holders} />
    </>
  );
}
