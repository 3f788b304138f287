import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, FilterChip, ListCard, SectionLabel, Text, useToast } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { ItemFormSheet } from '../../../containers/items/ItemFormSheet';
import { usePriceList } from '../../../containers/items/usePriceList';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { createItemDraft, type ItemDraft } from '../../../domain/itemDrafts';
import { MAX_ORDER_ITEM_COUNT } from '../../../domain/limits';
import { createId } from '../../../platform/random';
import { usePermission } from '../../../store/session/sessionHooks';
import { type OrderFieldProps, setOrderValues } from './orderForm';

interface ItemsFieldProps extends OrderFieldProps {
  /** The items that are already on the order, which not every role may remove. */
  savedItemIds: string[];
}

export function ItemsField({ form, values: { items, module }, savedItemIds }: ItemsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const priceList = usePriceList(module);
  const canSetPrice = usePermission('setPrice');
  const canRemoveSavedItem = usePermission('removeItem');
  const itemSheet = useSheetTarget<ItemDraft>();
  const openItem = itemSheet.target;
  const isOpenItemSaved = openItem !== null && savedItemIds.includes(openItem.id);

  function handleAdd(item: ItemDraft) {
    if (items.length >= MAX_ORDER_ITEM_COUNT) showError(t('errors.too_many_items'));
    else setOrderValues(form, { items: [...form.getValues('items'), item] });
  }

  function handleEdit(editedItem: ItemDraft) {
    setOrderValues(form, { items: items.map((item) => (item.id === editedItem.id ? editedItem : item)) });
  }

  function handleRemove() {
    setOrderValues(form, { items: items.filter(({ id }) => id !== openItem?.id) });
    itemSheet.close();
  }

  return (
    <View className="gap-2">
      <SectionLabel label={t('orderItems.title')} />
      {items.length === 0 ? (
        <Text variant="small" color="muted">
          {t('orderItems.emptyMessage')}
        </Text>
      ) : (
        <ListCard>
          {items.map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              module={module}
              variant="draft"
              onPress={() => itemSheet.open(item)}
            />
          ))}
        </ListCard>
      )}
      <ChipRow wraps>
        {priceList.map((priceItem) => (
          <FilterChip
            key={priceItem.id}
            variant="tint"
            label={`+ ${priceItem.kind}`}
            accessibilityLabel={t('orderItems.addKind', { kind: priceItem.kind })}
            onPress={() => handleAdd(createItemDraft(createId(), priceItem))}
          />
        ))}
        {canSetPrice && (
          <FilterChip
            variant="tint"
            label={`+ ${t('common.other')}`}
            accessibilityLabel={t('orderItems.addKind', { kind: t('common.other') })}
            onPress={() => itemSheet.open(null)}
          />
        )}
      </ChipRow>
      <ItemFormSheet
        isVisible={itemSheet.isVisible}
        module={module}
        item={openItem}
        isSaved={isOpenItemSaved}
        onSave={openItem ? handleEdit : handleAdd}
        onRemove={openItem && (canRemoveSavedItem || !isOpenItemSaved) ? handleRemove : undefined}
        onClose={itemSheet.close}
      />
    </View>
  );
}
