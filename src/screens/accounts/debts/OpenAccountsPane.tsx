import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, EmptyState, FilterChip, Screen } from '../../../components';
import { SmsSheet } from '../../../containers/SmsSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import type { DebtKind } from '../../../domain/accounts';
import { useFormat } from '../../../i18n';
import { useListOpenAccountsInfiniteQuery } from '../../../store/accounts/accountEndpoints';
import { ExportButton, SectionChips } from '../AccountsHeader';
import { PagedList } from '../PagedList';
import { TotalCard } from '../TotalCard';
import { useLiveQuery } from '../useLiveQuery';
import { OpenAccountRow } from './OpenAccountRow';

const KINDS: DebtKind[] = ['all', 'delivered', 'inProgress', 'refundDue'];

export function OpenAccountsPane(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, getToday } = useFormat();
  const [kind, setKind] = useState<DebtKind>('all');
  const reminder = useSheetTarget<string>();
  const query = useLiveQuery(useListOpenAccountsInfiniteQuery({ kind }));
  const total = query.data?.pages[0]?.totals[kind];

  return (
    <Screen
      title={t('tabs.accounts')}
      scrolls={false}
      actions={
        <ExportButton
          request={{ report: 'open-accounts', query: { kind } }}
          fileName={`${t('accounts.sections.debts')} ${getToday()}`}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SectionChips value="debts" />
            {!query.error && (
              <TotalCard label={t(`debts.totals.${kind}`)} value={total && formatMoney(total)} />
            )}
            <ChipRow>
              {KINDS.map((value) => (
                <FilterChip
                  key={value}
                  label={t(`debts.kinds.${value}`)}
                  isSelected={value === kind}
                  onPress={() => setKind(value)}
                />
              ))}
            </ChipRow>
          </>
        }
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('debts.emptyTitle')}
            message={t('debts.emptyMessage')}
          />
        }
        getKey={({ customerId }) => customerId}
        renderRow={(account) => (
          <OpenAccountRow account={account} kind={kind} onSendSms={() => reminder.open(account.orderId)} />
        )}
      />
      {reminder.target && (
        <SmsSheet
          isVisible={reminder.isVisible}
          orderId={reminder.target}
          templateType="paymentReminder"
          onClose={reminder.close}
        />
      )}
    </Screen>
  );
}
