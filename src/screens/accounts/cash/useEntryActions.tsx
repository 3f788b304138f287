import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../../components';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { CashMovementSheet, type MovementKind } from './CashMovementSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { LEDGER_KIND_ICONS } from './LedgerEntryRow';

type EntryKind = MovementKind | 'expense';

const ENTRY_KINDS: EntryKind[] = ['expense', 'advance', 'deposit', 'withdrawal', 'opening'];

/** One action for each kind of entry that the office adds, and the sheet that it opens. */
export function useEntryActions(): { entryActions: SheetAction[]; entrySheet: ReactNode } {
  const { t } = useTranslation();
  const { isVisible, target, open, close } = useSheetTarget<EntryKind>();
  return {
    entryActions: ENTRY_KINDS.map((kind) => ({
      label: t(`ledgerKinds.${kind}`),
      description: t(`cash.movementHints.${kind}`),
      icon: LEDGER_KIND_ICONS[kind],
      onPress: () => open(kind),
    })),
    entrySheet:
      target === 'expense' ? (
        <ExpenseSheet isVisible={isVisible} onClose={close} />
      ) : (
        target && <CashMovementSheet isVisible={isVisible} kind={target} onClose={close} />
      ),
  };
}
