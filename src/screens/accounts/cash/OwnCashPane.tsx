import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListCard, Screen, SectionLabel } from '../../../components';
import { ListPlaceholder } from '../../../containers/ListPlaceholder';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { isNegativeMoney, negateMoney } from '../../../domain/money';
import { useFormat } from '../../../i18n';
import type { CashEntry, OwnCash } from '../../../storage/cashQueries';
import { useGetOwnCashQuery } from '../../../store/accounts/accountEndpoints';
import { useAppDispatch } from '../../../store/hooks';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { useHasCaughtUp } from '../../../store/sync/syncHooks';
import { syncChanges } from '../../../store/sync/syncThunks';
import { TotalCard } from '../TotalCard';
import { ExpenseSheet } from './ExpenseSheet';
import { LedgerEntryRow } from './LedgerEntryRow';

function HeldCashCard({ cash: { amount, lastHandoverAt } }: { cash: OwnCash }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const isOwed = isNegativeMoney(amount);
  return (
    <TotalCard
      label={t(isOwed ? 'cash.owedToYou' : 'cash.held')}
      value={formatMoney(isOwed ? negateMoney(amount) : amount)}
      caption={
        lastHandoverAt ? t('cash.since', { time: formatDateTime(lastHandoverAt) }) : t('cash.noHandover')
      }
    />
  );
}

/** The Accounts tab of staff who may not read the accounts. It works offline. */
export function OwnCashPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const canAddExpense = useCanWrite('recordExpense');
  const hasCaughtUp = useHasCaughtUp();
  const [isAddingExpense, setIsAddingExpense] = useState(false);
  const query = useGetOwnCashQuery(undefined);
  const entries = query.data?.entries ?? [];

  /** `orderNumber` is undefined for an order that this device no longer has. */
  function getPressHandler({ orderId, orderNumber }: CashEntry) {
    if (!orderId || orderNumber === undefined) return undefined;
    return () => navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <Screen
      title={t('cash.myCash')}
      footer={
        canAddExpense && (
          <Button label={t('cash.addExpense')} icon="add" onPress={() => setIsAddingExpense(true)} />
        )
      }
      onRefresh={() => dispatch(syncChanges())}
    >
      <ReadOnlyNotice />
      {query.data && hasCaughtUp && <HeldCashCard cash={query.data} />}
      {entries.length > 0 ? (
        <>
          <SectionLabel label={t('cash.recent')} className="-mb-1 mt-1" />
          <ListCard>
            {entries.map((entry) => (
              <LedgerEntryRow key={entry.id} entry={entry} onPress={getPressHandler(entry)} />
            ))}
          </ListCard>
        </>
      ) : (
        <ListPlaceholder query={query}>
          <EmptyState
            icon="wallet-outline"
            title={t('cash.ownEmptyTitle')}
            message={t('cash.ownEmptyMessage')}
          />
        </ListPlaceholder>
      )}
      <ExpenseSheet isVisible={isAddingExpense} onClose={() => setIsAddingExpense(false)} />
    </Screen>
  );
}
