import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAddress, listActiveAddresses } from '../domain/addresses';
import { isNegativeMoney, isPositiveMoney, negateMoney } from '../domain/money';
import { formatPhoneNumber } from '../domain/phone';
import type { Customer } from '../domain/records';
import { useFormat } from '../i18n';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** A customer's name, number, first address and balance, as the content of a card or button. */
export function CustomerRow({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [address] = listActiveAddresses(customer);
  const { balance } = customer;

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={customer.name} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {customer.name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" color="secondary">
            {formatPhoneNumber(customer.phone)}
          </Text>
          {isPositiveMoney(balance) && (
            <Text variant="caption" weight="semibold" color="warning">
              {t('orders.amountDue', { amount: formatMoney(balance) })}
            </Text>
          )}
          {isNegativeMoney(balance) && (
            <Text variant="caption" weight="semibold" color="danger">
              {t('orders.refundAmountDue', { amount: formatMoney(negateMoney(balance)) })}
            </Text>
          )}
        </View>
        {address && (
          <Text variant="caption" weight="regular" color="muted" numberOfLines={1}>
            {formatAddress(address)}
          </Text>
        )}
      </View>
    </View>
  );
}
