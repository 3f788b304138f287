import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Pill, SectionLabel } from '../../components';
import { getDisplayCode } from '../../domain/labels';
import { useFormat } from '../../i18n';
import { formatItemSize, formatItemStatus } from '../../i18n/itemText';
import type { ItemEntry } from '../../storage/labelQueries';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { getCustomerName } from './scanFeedback';

// Each row is a query that runs again after every scan.
const MAX_ROW_COUNT = 10;

function ScannedItemRow({ entry, showsPrice }: { entry: ItemEntry; showsPrice: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { order } = useGetOrderQuery(entry.order.id).data ?? entry;
  const item = order.items.find(({ id }) => id === entry.item.id) ?? entry.item;
  return (
    <ListRow
      title={getDisplayCode(item)}
      subtitle={`${getCustomerName(t, entry)} · ${formatItemSize(t, item)}`}
      value={showsPrice ? formatMoney(item.lineTotal) : undefined}
      trailing={!showsPrice && <Pill label={formatItemStatus(t, item)} className="max-w-[45%]" />}
      onPress={() => navigation.navigate('ItemDetail', { orderId: order.id, itemId: item.id })}
    />
  );
}

/** `entries` has the latest scan first. */
export function ScannedItems({
  entries,
  showsPrice,
}: {
  entries: ItemEntry[];
  showsPrice: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('scanning.scannedCount', { count: entries.length })} className="-mb-1 mt-1" />
      <ListCard>
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <ScannedItemRow key={entry.item.id} entry={entry} showsPrice={showsPrice} />
        ))}
      </ListCard>
    </>
  );
}
