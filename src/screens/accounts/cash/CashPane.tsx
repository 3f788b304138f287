import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, EmptyState, FloatingButton, Screen, SectionLabel, StatTile } from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { getPeriodDates } from '../../../domain/accounts';
import type { Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useGetCashSummaryQuery, useListLedgerInfiniteQuery } from '../../../store/accounts/accountEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { ExportButton, SectionChips } from '../AccountsHeader';
import { PagedList } from '../PagedList';
import { TotalCard } from '../TotalCard';
import { useLiveQuery } from '../useLiveQuery';
import { CashHolders } from './CashHolders';
import { CashMovementSheet, type MovementKind } from './CashMovementSheet';
import { EntryReversalSheet } from './EntryReversalSheet';
import { ExpenseSheet } from './ExpenseSheet';
import { LEDGER_KIND_ICONS, LedgerEntryRow } from './LedgerEntryRow';
import { type LedgerFilter, LedgerFilters } from './LedgerFilters';
import { RejectedPaymentsNotice } from './RejectedPaymentsNotice';

type EntryKind = MovementKind | 'expense';

const ENTRY_KINDS: EntryKind[] = ['expense', 'deposit', 'withdrawal', 'advance', 'opening'];

export function CashPane(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const navigation = useNavigation();
  const canWrite = useCanWrite('manageAccounts');
  const [filter, setFilter] = useState<LedgerFilter>({
    ...getPeriodDates('month', getToday()),
    method: 'cash',
  });
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const newEntry = useSheetTarget<EntryKind>();
  const reversal = useSheetTarget<Schemas['LedgerRow']>();
  const { data: summary, error: summaryError } = useLiveQuery(useGetCashSummaryQuery(undefined));
  const query = useLiveQuery(useListLedgerInfiniteQuery(filter));
  const page = query.currentData?.pages[0];

  function getPressHandler(row: Schemas['LedgerRow']) {
    const { orderId } = row;
    if (orderId) return () => navigation.navigate('OrderDetail', { orderId });
    return canWrite && row.isReversible ? () => reversal.open(row) : undefined;
  }

  const header = (
    <>
      <SectionChips value="cash" />
      <ReadOnlyNotice />
      <RejectedPaymentsNotice count={summary?.rejectedPaymentCount} />
      {!summaryError && (
        <TotalCard label={t('cash.office')} value={summary && formatMoney(summary.officeAmount)} />
      )}
      <CashHolders holders={summary?.holders} />
      <SectionLabel label={t('cash.ledger')} className="-mb-2 mt-1" />
      <LedgerFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      {page && (
        <View className="flex-row gap-2.5">
          <StatTile label={t('cash.opening')} value={formatMoney(page.openingBalance)} />
          <StatTile label={t('cash.closing')} value={formatMoney(page.closingBalance)} />
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={t('tabs.accounts')}
      scrolls={false}
      actions={
        <ExportButton
          request={{ report: 'ledger', query: filter }}
          fileName={`${t('cash.ledger')} ${filter.startDate} ${filter.endDate}`}
        />
      }
      floatingButton={
        canWrite && <FloatingButton label={t('cash.addEntry')} onPress={() => setIsChoosingKind(true)} />
      }
    >
      <PagedList
        query={query}
        header={header}
        emptyState={
          <EmptyState icon="wallet-outline" title={t('cash.emptyTitle')} message={t('cash.emptyMessage')} />
        }
        getKey={({ id }) => id}
        renderRow={(row) => <LedgerEntryRow entry={row} onPress={getPressHandler(row)} />}
      />
      <ActionSheet
        isVisible={isChoosingKind}
        title={t('cash.addEntry')}
        actions={ENTRY_KINDS.map((kind) => ({
          label: t(`ledgerKinds.${kind}`),
          description: t(`cash.movementHints.${kind}`),
          icon: LEDGER_KIND_ICONS[kind],
          onPress: () => newEntry.open(kind),
        }))}
        onClose={() => setIsChoosingKind(false)}
      />
      {newEntry.target === 'expense' && (
        <ExpenseSheet isVisible={newEntry.isVisible} onClose={newEntry.close} />
      )}
      {newEntry.target && newEntry.target !== 'expense' && (
        <CashMovementSheet isVisible={newEntry.isVisible} kind={newEntry.target} onClose={newEntry.close} />
      )}
      {reversal.target && (
        <EntryReversalSheet isVisible={reversal.isVisible} entry={reversal.target} onClose={reversal.close} />
      )}
    </Screen>
  );
}
