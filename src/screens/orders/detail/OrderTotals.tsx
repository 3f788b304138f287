import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { isPositiveMoney, sumMoney } from '../../../domain/money';
import { getAmountDue, getRefundDue } from '../../../domain/orderSummary';
import type { Order } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import type { ColorName } from '../../../theme';

function getBalanceColor(order: Order): ColorName {
  if (isPositiveMoney(getRefundDue(order))) return 'danger';
  if (isPositiveMoney(getAmountDue(order))) return 'primary';
  return isPositiveMoney(order.paid) ? 'success' : 'muted';
}

export function OrderTotals({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const discountTotal = sumMoney(order.discounts.map(({ amount }) => amount));
  const refundDue = getRefundDue(order);
  const isRefundDue = isPositiveMoney(refundDue);
  const balanceLabel = t(isRefundDue ? 'orders.refundDue' : 'orderDetail.balance');
  const balanceText = formatMoney(isRefundDue ? refundDue : getAmountDue(order));
  const amounts = [
    isPositiveMoney(discountTotal) && `${t('orderDetail.discount')}\u00a0${formatMoney(discountTotal)}`,
    `${t('orderDetail.total')}\u00a0${formatMoney(order.total)}`,
    `${t('orderDetail.paid')}\u00a0${formatMoney(order.paid)}`,
  ];

  return (
    <View className="border-t border-control pb-4 pt-3">
      <Text variant="small" color="secondary">
        {amounts.filter(Boolean).join(' · ')}
      </Text>
      <View
        accessible
        role="group"
        aria-label={`${balanceLabel} ${balanceText}`}
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Text variant="strong">{balanceLabel}</Text>
        <Text variant="figure" color={getBalanceColor(order)}>
          {balanceText}
        </Text>
      </View>
    </View>
  );
}
