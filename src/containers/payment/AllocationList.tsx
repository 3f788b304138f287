import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import type { Allocation } from '../../domain/collection';
import { getAmountDue } from '../../domain/orderSummary';
import { useFormat } from '../../i18n';
import { formatOrderNumber } from '../../i18n/orderText';

/** How one collection is spread over several orders. */
export function AllocationList({ allocations }: { allocations: Allocation[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <View className="gap-1.5 rounded-field bg-inset px-4 py-3">
      <Text variant="label">{t('collection.oldestFirst')}</Text>
      {allocations.map(({ order, amount }) => (
        <View key={order.id} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" color="secondary">
            {`${formatOrderNumber(t, order)} · ${formatDate(order.createdAt)}`}
          </Text>
          <Text variant="label">{`${formatMoney(amount)} / ${formatMoney(getAmountDue(order))}`}</Text>
        </View>
      ))}
    </View>
  );
}
