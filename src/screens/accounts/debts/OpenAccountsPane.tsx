import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { CustomerCollectionSheet } from '../../../containers/payment/CustomerCollectionSheet';
import { SmsSheet } from '../../../containers/SmsSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import type { DebtKind, OpenAccount } from '../../../domain/accounts';
import { useFormat } from '../../../i18n';
import { useListOpenAccountsInfiniteQuery } from '../../../store/accounts/accountEndpoints';
import { ExportButton } from '../ExportButton';
import { SectionChips } from '../SectionChips';
import { PagedList } from '../PagedList';
import { useLiveQuery } from '../useLiveQuery';
import { DebtTotals } from './DebtTotals';
import { OpenAccountRow } from './OpenAccountRow';

export function OpenAccountsPane(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormat();
  const [kind, setKind] = useState<DebtKind>('all');
  const reminder = useSheetTarget<string>();
  const collection = useSheetTarget<OpenAccount>();
  const query = useLiveQuery(useListOpenAccountsInfiniteQuery({ kind }));
  const totals = query.data?.pages[0]?.totals;

  return (
    <Screen
      title={t('tabs.accounts')}
      scrolls={false}
      isFullWidth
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
            {(totals || !query.error) && (
              <DebtTotals totals={totals} selectedKind={kind} onSelect={setKind} />
            )}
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
          <OpenAccountRow
            account={account}
            kind={kind}
            onCollect={() => collection.open(account)}
            onSendSms={() => reminder.open(account.orderId)}
          />
        )}
      />
      {collection.target && (
        <CustomerCollectionSheet
          key={collection.target.customerId}
          isVisible={collection.isVisible}
          customer={{ id: collection.target.customerId, name: collection.target.name }}
          onClose={collection.close}
        />
      )}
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
