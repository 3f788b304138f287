import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, ListCard, OptionRow, Screen, SectionLabel, useToast } from '../../components';
import { ItemThumbnail } from '../../components/ItemThumbnail';
import { PendingScreen } from '../../components/PendingScreen';
import { LabelScanner, type ScanFeedback } from '../../containers/LabelScanner';
import { useOrderEntry } from '../../containers/orders/useOrderEntry';
import { useHandOver } from '../../containers/plant/useHandOver';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { getDisplayCode, getItemTitle } from '../../domain/labels';
import { canHandOver, isFinalHandOver } from '../../domain/plant/handOver';
import type { OrderItem } from '../../domain/records';
import { listUndeliveredItems } from '../../domain/routes/routeMutations';
import { formatItemSize, formatItemStatus } from '../../i18n/itemText';
import { formatOrderNumber } from '../../i18n/orderText';
import type { ItemEntry } from '../../storage/labelQueries';
import type { OrderEntry } from '../../storage/orderQueries';
import { useIsReadOnly } from '../../store/session/sessionHooks';
import type { StackRoute } from '../../types/navigation';
import { describeRefusal, describeWrongOrder, getCustomerName } from './scanFeedback';

function HandOver({ entry }: { entry: OrderEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useToast();
  const handOverItems = useHandOver();
  const isReadOnly = useIsReadOnly();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { order } = entry;
  const kind = order.stage === 'cancelled' ? 'return' : 'delivery';
  const items = listUndeliveredItems(order);
  const selectedItems = items.filter(({ id }) => selectedIds.includes(id));
  const selectableItems = items.filter((item) => !describeRefusal(t, 'delivered', { ...entry, item }));

  function handleScan(scannedEntry: ItemEntry): ScanFeedback {
    const { item } = scannedEntry;
    const code = getDisplayCode(item);
    if (scannedEntry.order.id !== order.id) return describeWrongOrder(t, scannedEntry);
    if (item.status === 'delivered')
      return { outcome: 'repeat', title: t('scanning.repeated.delivered', { code }) };
    if (selectedIds.includes(item.id))
      return { outcome: 'repeat', title: t('handOver.alreadySelected', { code }) };
    const refusal = describeRefusal(t, 'delivered', scannedEntry);
    if (refusal) return refusal;
    setSelectedIds((ids) => [...ids, item.id]);
    return { outcome: 'success', title: t('handOver.selected', { code }) };
  }

  function handleToggle(item: OrderItem): void {
    const refusal = describeRefusal(t, 'delivered', { ...entry, item });
    if (refusal) showError(`${refusal.title}. ${refusal.message}`);
    else
      setSelectedIds((ids) =>
        ids.includes(item.id) ? ids.filter((id) => id !== item.id) : [...ids, item.id],
      );
  }

  async function handleSave(): Promise<void> {
    if (!(await handOverItems(order, selectedItems).catch(showError))) return;
    if (!isFinalHandOver(order, selectedItems))
      showSuccess(t(`handOver.saved.${kind}`, { count: selectedItems.length }));
    navigation.goBack();
  }

  const headerProps = {
    title: t(`handOver.titles.${kind}`),
    subtitle: `${getCustomerName(t, entry)} · ${formatOrderNumber(t, order)}`,
    onBack: navigation.goBack,
  };
  if (!canHandOver(order)) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="checkmark-done-outline"
          tone="neutral"
          title={t('handOver.nothingLeft')}
          action={{
            label: t('plant.openOrder'),
            onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...headerProps}
      footer={
        <Button
          variant="dark"
          label={t(`handOver.confirm.${kind}`, { selectedCount: selectedItems.length, total: items.length })}
          isDisabled={isReadOnly || selectedItems.length === 0}
          onPress={handleSave}
        />
      }
    >
      <LabelScanner onScan={handleScan} />
      <ReadOnlyNotice />
      <View className="-mb-2 -mt-1 flex-row items-center justify-between">
        <SectionLabel label={t('handOver.scanOrTap')} className="shrink" />
        <Button
          variant="text"
          size="small"
          label={t('selection.selectAll')}
          onPress={() => setSelectedIds(selectableItems.map(({ id }) => id))}
          className="-mr-3"
        />
      </View>
      <ListCard>
        {items.map((item) => (
          <OptionRow
            key={item.id}
            role="checkbox"
            label={getItemTitle(item)}
            description={`${formatItemSize(t, item)} · ${formatItemStatus(t, item)}`}
            leading={<ItemThumbnail item={item} module={order.module} />}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => handleToggle(item)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

/** Hands over the chosen items of one order, or hands back those of a cancelled order. */
export function HandOverScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, error, retry } = useOrderEntry(useRoute<StackRoute<'HandOver'>>().params.orderId);
  if (entry) return <HandOver entry={entry} />;
  return (
    <PendingScreen
      title={t('handOver.titles.delivery')}
      onBack={navigation.goBack}
      error={error}
      onRetry={retry}
    />
  );
}
