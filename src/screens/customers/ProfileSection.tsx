import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Text } from '../../components';
import { needsFullRow } from '../../components/needsFullRow';
import { ContactButtons } from '../../containers/customers/ContactButtons';
import { CustomerCollection } from '../../containers/payment/CustomerCollection';
import { listActiveAddresses } from '../../domain/addresses';
import { isNegativeMoney, isPositiveMoney, type Money, negateMoney } from '../../domain/money';
import { formatPhoneNumber } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormat } from '../../i18n';
import type { ColorName } from '../../theme';

function useBalanceText(balance: Money): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (isPositiveMoney(balance))
    return { text: t('orders.amountDue', { amount: formatMoney(balance) }), color: 'warning' };
  if (isNegativeMoney(balance)) {
    return {
      text: t('orders.refundAmountDue', { amount: formatMoney(negateMoney(balance)) }),
      color: 'danger',
    };
  }
  return { text: t('customers.nothingDue'), color: 'success' };
}

export function ProfileSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const balance = useBalanceText(customer.balance);
  const name = customer.name || t('orders.unknownCustomer');
  const isNameLong = needsFullRow(name);
  const phones = [customer.phone, customer.secondPhone].flatMap((phone) =>
    phone ? formatPhoneNumber(phone) : [],
  );

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} size={isNameLong ? undefined : 'large'} />
        <View className="flex-1">
          <Text role="heading" variant={isNameLong ? 'strong' : 'title'}>
            {name}
          </Text>
          <Text selectable variant="small" color="secondary">
            {phones.join('\n')}
          </Text>
        </View>
      </View>
      <ContactButtons customer={customer} address={listActiveAddresses(customer)[0] ?? null} />
      <View className="flex-row justify-between gap-3 border-t border-card pt-3">
        <View
          accessible
          role="group"
          aria-label={`${t('customers.balance')} ${balance.text}`}
          className="shrink"
        >
          <Text variant="caption" color="muted">
            {t('customers.balance')}
          </Text>
          <Text variant="title" color={balance.color}>
            {balance.text}
          </Text>
        </View>
        <View accessible className="items-end">
          <Text variant="caption" color="muted">
            {t('customers.orderCount')}
          </Text>
          <Text variant="title">{customer.orderCount}</Text>
        </View>
      </View>
      <CustomerCollection customer={customer} />
    </Card>
  );
}
