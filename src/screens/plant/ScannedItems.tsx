import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Pill, SectionLabel } from '../../components';
import { getDisplayCode } from '../../domain/labels';
import { useFormat } from '../../i18n';
import { formatItemSize, formatItemStatus } from '../../i18n/itemText';
import type { ItemEntry, ItemKey } from '../../storage/labelQueries';
import { useListItemEntriesQuery } from '../../store/plant/plantEndpoints';
import { getCustomerName } from './scanFeedback';

// Every row is read again after each scan.
const MAX_ROW_COUNT = 10;

interface ScannedItemsProps {
  /** The latest scan first. A key is added once its scan is saved, so its row never shows the earlier state. */
  itemKeys: ItemKey[];
  showsPrice: boolean;
}

function ScannedItemRow({ entry, showsPrice }: { entry: ItemEntry; showsPrice: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { order, item } = entry;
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

export function ScannedItems({ itemKeys, showsPrice }: ScannedItemsProps): ReactNode {
  const { t } = useTranslation();
  const { data: entries = [] } = useListItemEntriesQuery(itemKeys.slice(0, MAX_ROW_COUNT));
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('scanning.scannedCount', { count: itemKeys.length })} className="-mb-1 mt-1" />
      <ListCard>
        {entries.map((entry) => (
          <ScannedItemRow key={entry.item.id} entry={entry} showsPrice={showsPrice} />
        ))}
      </ListCard>
    </>
  );
}
