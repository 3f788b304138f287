import { getChangedFields, hasFields } from './changedFields';
import type { MutationDraft } from './mutations/applyMutation';
import type { OrderItem, PriceItem } from './records';

/** The fields of an item that a form edits. */
export type ItemDraft = Pick<
  OrderItem,
  | 'id'
  | 'kind'
  | 'priceItemId'
  | 'pricing'
  | 'unitPrice'
  | 'widthCm'
  | 'lengthCm'
  | 'pieces'
  | 'note'
  | 'status'
>;

export function getItemDraft(item: OrderItem): ItemDraft {
  const { id, kind, priceItemId, pricing, unitPrice, widthCm, lengthCm, pieces, note, status } = item;
  return { id, kind, priceItemId, pricing, unitPrice, widthCm, lengthCm, pieces, note, status };
}

/** One piece, or an item that is not measured yet, at the list price. */
export function createItemDraft(
  id: string,
  { id: priceItemId, kind, pricing, unitPrice }: PriceItem,
): ItemDraft {
  const pieces = pricing === 'perPiece' ? 1 : null;
  return {
    id,
    kind,
    priceItemId,
    pricing,
    unitPrice,
    widthCm: null,
    lengthCm: null,
    pieces,
    note: '',
    status: 'received',
  };
}

function buildItemUpdates(orderId: string, original: ItemDraft, edited: ItemDraft): MutationDraft[] {
  const changes = getChangedFields(original, edited);
  if (!hasFields(changes)) return [];
  // The server accepts the two sides only together.
  const isResized = 'widthCm' in changes || 'lengthCm' in changes;
  const size = isResized && { widthCm: edited.widthCm, lengthCm: edited.lengthCm };
  return [{ type: 'item.update', payload: { id: edited.id, orderId, ...changes, ...size } }];
}

/** Returns the mutations that turn `originalItems` into `editedItems`. */
export function buildItemMutations(
  orderId: string,
  originalItems: ItemDraft[],
  editedItems: ItemDraft[],
): MutationDraft[] {
  const removals = originalItems
    .filter((original) => !editedItems.some(({ id }) => id === original.id))
    .map(({ id }): MutationDraft => ({ type: 'item.remove', payload: { id, orderId } }));
  const writes = editedItems.flatMap((edited): MutationDraft[] => {
    const original = originalItems.find(({ id }) => id === edited.id);
    if (original) return buildItemUpdates(orderId, original, edited);
    return [{ type: 'item.create', payload: { ...edited, orderId } }];
  });
  return [...removals, ...writes];
}
