import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  ActionSheet,
  Button,
  EmptyState,
  FloatingButton,
  Screen,
  SectionLabel,
  StatTile,
  useIsWide,
} from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { getPeriodDates } from '../../../domain/accounts';
import type { Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useGetCashSummaryQuery, useListLedgerInfiniteQuery } from '../../../store/accounts/accountEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { ExportButton } from '../ExportButton';
import { SectionChips } from '../SectionChips';
import { PagedList } from '../PagedList';
import { TileGrid } from '../TileGrid';
import { useLiveQuery } from '../useLiveQuery';
import { CashOverview } from './CashOverview';
import { EntryReversalSheet } from './EntryReversalSheet';
import { LedgerEntryRow } from './LedgerEntryRow';
import { type LedgerFilter, LedgerFilters } from './LedgerFilters';
import { RejectedPaymentsNotice } from './RejectedPaymentsNotice';
import { useEntryActions } from './useEntryActions';

export function CashPane(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const canWrite = useCanWrite('manageAccounts');
  const [filter, setFilter] = useState<LedgerFilter>({
    ...getPeriodDates('month', getToday()),
    method: 'cash',
  });
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const { entryActions, entrySheet } = useEntryActions();
  const reversal = useSheetTarget<Schemas['LedgerRow']>();
  const { data: summary, error: summaryError } = useLiveQuery(useGetCashSummaryQuery(undefined));
  const query = useLiveQuery(useListLedgerInfiniteQuery(filter));
  const page = query.currentData?.pages[0];
  const overview = !summaryError && <CashOverview summary={summary} />;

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
      {!isWide && overview}
      <SectionLabel label={t('cash.ledger')} className="-mb-2 mt-1" />
      <LedgerFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      {page && (
        <TileGrid>
          <StatTile label={t('cash.opening')} value={formatMoney(page.openingBalance)} />
          <StatTile label={t('cash.closing')} value={formatMoney(page.closingBalance)} />
        </TileGrid>
      )}
    </>
  );

  return (
    <Screen
      title={t('tabs.accounts')}
      scrolls={false}
      isFullWidth
      actions={
        <ExportButton
          request={{ report: 'ledger', query: filter }}
          fileName={`${t('cash.ledger')} ${filter.startDate} ${filter.endDate}`}
        />
      }
      floatingButton={
        canWrite &&
        !isWide && <FloatingButton label={t('cash.addEntry')} onPress={() => setIsChoosingKind(true)} />
      }
    >
      {/* Reversed, so that the Tab key reaches the side panel before a ledger of any length. */}
      <View className="flex-1 flex-row-reverse">
        {isWide && (
          <ScrollView className="w-1/3 grow-0" contentContainerClassName="gap-3 py-4 pr-5">
            {overview}
            {canWrite && (
              <>
                <SectionLabel label={t('cash.addEntry')} className="-mb-1 mt-1" />
                <View className="flex-row flex-wrap gap-2">
                  {entryActions.map(({ label, icon, onPress }) => (
                    <Button
                      key={label}
                      label={label}
                      icon={icon}
                      variant="secondary"
                      size="small"
                      className="grow basis-2/5"
                      onPress={onPress}
                    />
                  ))}
                </View>
              </>
            )}
          </ScrollView>
        )}
        <View className="flex-1">
          <PagedList
            query={query}
            header={header}
            emptyState={
              <EmptyState
                icon="wallet-outline"
                title={t('cash.emptyTitle')}
                message={t('cash.emptyMessage')}
              />
            }
            getKey={({ id }) => id}
            renderRow={(row) => <LedgerEntryRow entry={row} onPress={getPressHandler(row)} />}
          />
        </View>
      </View>
      <ActionSheet
        isVisible={isChoosingKind}
        title={t('cash.addEntry')}
        actions={entryActions}
        onClose={() => setIsChoosingKind(false)}
      />
      {entrySheet}
      {reversal.target && (
        <EntryReversalSheet isVisible={reversal.isVisible} entry={reversal.target} onClose={reversal.close} />
      )}
    </Screen>
  );
}
