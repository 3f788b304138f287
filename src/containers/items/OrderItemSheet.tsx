import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { buildItemMutations, type ItemDraft } from '../../domain/itemDrafts';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { usePermission } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { ItemFormSheet } from './ItemFormSheet';
import { usePriceList } from './usePriceList';

interface OrderItemSheetProps {
  isVisible: boolean;
  orderId: string;
  /** Null adds an item. */
  itemId: string | null;
  onClose: () => void;
}

/** Adds, measures, edits or removes an item of an existing order. */
export function OrderItemSheet({ isVisible, orderId, itemId, onClose }: OrderItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const saveMutations = useSaveMutations();
  const canRemove = usePermission('removeItem');
  const order = useGetOrderQuery(orderId).currentData?.order;
  const [firstPriceItem] = usePriceList(order?.module ?? 'carpet');
  if (!order) return null;
  const item = order.items.find(({ id }) => id === itemId) ?? null;

  async function handleSave(editedItem: ItemDraft, originalItem: ItemDraft | null) {
    await saveMutations(buildItemMutations(orderId, originalItem ? [originalItem] : [], [editedItem]));
  }

  async function handleRemove({ id, kind }: ItemDraft) {
    const isConfirmed = await confirm({
      title: t('orderItems.removeTitle', { kind }),
      message: t('orderItems.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await saveMutations([{ type: 'item.remove', payload: { id, orderId } }]).catch(showError);
  }

  return (
    <ItemFormSheet
      // Another device can remove the item while the sheet is open.
      isVisible={isVisible && (itemId === null || item !== null)}
      module={order.module}
      item={item}
      initialPriceItem={firstPriceItem}
      subtitle={item?.labelCode ?? undefined}
      isSaved={item !== null}
      onSave={handleSave}
      onRemove={item && canRemove ? () => handleRemove(item) : undefined}
      onClose={onClose}
    />
  );
}
