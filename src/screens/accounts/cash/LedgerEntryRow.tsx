import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, IconTile, ListRow, Text, useIsWide } from '../../../components';
import { PAYMENT_METHOD_ICONS } from '../../../containers/payment/PaymentMethodPicker';
import type { LedgerKind } from '../../../domain/accounts';
import { isNegativeMoney, type Money, negateMoney, subtractMoney } from '../../../domain/money';
import { useFormat } from '../../../i18n';
import type { CashEntry } from '../../../storage/cashQueries';
import { describeDifference } from './describeDifference';

export const LEDGER_KIND_ICONS: Record<LedgerKind, IconName> = {
  collection: 'cash-outline',
  reversal: 'arrow-undo-outline',
  refund: 'arrow-undo-outline',
  rejectedPayment: 'alert-circle-outline',
  expense: 'receipt-outline',
  handover: 'hand-left-outline',
  difference: 'calculator-outline',
  opening: 'wallet-outline',
  advance: 'person-outline',
  deposit: 'arrow-up-outline',
  withdrawal: 'arrow-down-outline',
};

interface LedgerEntryRowProps {
  entry: CashEntry & { userName?: string; balance?: Money };
  onPress?: () => void;
}

function getEntryTitle(t: TFunction, { kind, category, customerName, reversedEntryId }: CashEntry): string {
  if (kind === 'collection' && customerName) return customerName;
  const name = category ? t(`expenseCategories.${category}`) : t(`ledgerKinds.${kind}`);
  return reversedEntryId ? t('cash.correction', { kind: name }) : name;
}

export function LedgerEntryRow({ entry, onPress }: LedgerEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { kind, amount, method, expectedAmount, orderNumber, balance, syncState = 'synced' } = entry;
  const isOutgoing = isNegativeMoney(amount);
  const isOfficeSide = !entry.isHeld && (kind === 'handover' || kind === 'advance');
  const details = [
    kind !== 'collection' && entry.customerName,
    orderNumber && t('orders.number', { number: orderNumber }),
    format.formatDateTime(entry.at),
  ];
  const lines = [
    details.filter(Boolean).join(' · '),
    isOfficeSide && t('cash.office'),
    entry.userName,
    expectedAmount && t('handover.expected', { amount: format.formatMoney(expectedAmount) }),
    expectedAmount && describeDifference(t, format, subtractMoney(negateMoney(amount), expectedAmount)),
    entry.note,
    syncState !== 'synced' && t('common.pendingSync'),
  ];
  const balanceText = balance && format.formatMoney(balance);
  const captions = [method !== 'cash' && t(`paymentMethods.${method}`), !isWide && balanceText];

  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={lines.filter(Boolean).join(isWide ? ' · ' : '\n')}
      leading={
        <IconTile
          icon={kind === 'collection' ? PAYMENT_METHOD_ICONS[method] : LEDGER_KIND_ICONS[kind]}
          tone={kind === 'rejectedPayment' ? 'warning' : isOutgoing ? 'neutral' : 'success'}
        />
      }
      value={`${isOutgoing ? '' : '+'}${format.formatMoney(amount)}`}
      valueColor={isOutgoing ? 'main' : 'success'}
      valueCaption={captions.filter(Boolean).join('\n')}
      trailing={
        isWide &&
        !!balanceText && (
          <Text color="secondary" className="min-w-32 text-right">
            {balanceText}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
