import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components';
import { buildItemMutations, type ItemDraft } from '../../domain/itemDrafts';
import { getDisplayCode } from '../../domain/labels';
import { isItemCollected, needsMeasuring } from '../../domain/pricing';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { usePermission } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { ItemStatusField } from '../plant/ItemStatusField';
import { ItemFormSheet } from './ItemFormSheet';
import { usePriceList } from './usePriceList';

interface OrderItemSheetProps {
  isVisible: boolean;
  orderId: string;
  /** Null adds an item. */
  itemId: string | null;
  /** Asks for the size and little else, for measuring one carpet after another. */
  isMeasuring?: boolean;
  onSaved?: () => void;
  /** Called when the save gave a size to the last item of the order that had none. */
  onOrderMeasured?: () => void;
  onClose: () => void;
}

/** Adds, measures, edits or removes an item of an existing order. */
export function OrderItemSheet({
  isVisible,
  orderId,
  itemId,
  isMeasuring = false,
  onSaved,
  onOrderMeasured,
  onClose,
}: OrderItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const saveMutations = useSaveMutations();
  const canRemove = usePermission('removeItem');
  const { order, customer } = useGetOrderQuery(orderId).currentData ?? {};
  const [firstPriceItem] = usePriceList(order?.module ?? 'carpet');
  if (!order) return null;
  const item = order.items.find(({ id }) => id === itemId) ?? null;
  const [unmeasuredItem, otherUnmeasuredItem] = order.items.filter(needsMeasuring);
  const isHandedOver = order.stage === 'delivered' && item?.status === 'delivered';
  const hasStatus = item && order.module === 'carpet' && !isHandedOver && isItemCollected(item);

  async function handleSave(editedItem: ItemDraft, originalItem: ItemDraft | null) {
    await saveMutations(buildItemMutations(orderId, originalItem ? [originalItem] : [], [editedItem]));
    onSaved?.();
    const wasLastUnmeasured = unmeasuredItem?.id === editedItem.id && !otherUnmeasuredItem;
    if (wasLastUnmeasured && !needsMeasuring(editedItem)) onOrderMeasured?.();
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
      subtitle={[item && getDisplayCode(item), isMeasuring && customer?.name].filter(Boolean).join(' · ')}
      isSaved={item !== null}
      isMeasuring={isMeasuring}
      statusField={hasStatus && !isMeasuring && <ItemStatusField item={item} />}
      onSave={handleSave}
      onRemove={item && canRemove && !isMeasuring ? () => handleRemove(item) : undefined}
      onClose={onClose}
    />
  );
}
