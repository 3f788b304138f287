import type { MutationDraft } from '../mutations/applyMutation';
import { needsMeasuring } from '../pricing';
import type { ItemStatus, Order, OrderItem } from '../records';

export const MAX_RACK_LENGTH = 20;

/** The action that continuous scanning applies to each label. */
export type ScanAction = 'measure' | 'ready' | 'loaded' | 'delivered';

type ScanRefusal = 'notCollected' | 'alreadyDelivered' | 'notPickedUp' | 'cancelled' | 'notMeasured';

type ScanWarning = 'notMeasured' | 'notWashed';

/** "b4" and " B4 " are the same rack. */
export function normalizeRack(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLocaleUpperCase('tr');
}

/** Returns why `action` must not be applied to `item`, or null when it may. */
export function getScanRefusal(action: ScanAction, order: Order, item: OrderItem): ScanRefusal | null {
  if (item.status === 'notCollected') return 'notCollected';
  if (item.status === 'delivered') return action === 'delivered' ? null : 'alreadyDelivered';
  if (order.stage === 'cancelled') return action === 'measure' ? 'cancelled' : null;
  // A carpet can reach the plant before its driver's pickup has synced, and is then measured and racked.
  if (order.stage === 'pickup' && (action === 'loaded' || action === 'delivered')) return 'notPickedUp';
  return action === 'delivered' && needsMeasuring(item) ? 'notMeasured' : null;
}

/** Returns what staff should check about `item`. Unlike a refusal, it does not prevent saving `status`. */
export function getScanWarning(
  status: 'ready' | 'loaded',
  order: Order,
  item: OrderItem,
): ScanWarning | null {
  if (order.stage === 'cancelled') return null;
  if (needsMeasuring(item)) return 'notMeasured';
  return status === 'loaded' && item.status === 'received' ? 'notWashed' : null;
}

/** Returns no mutation when `item` has `status` and `rack` already. */
export function buildStatusMutations(
  item: OrderItem,
  { status, rack = item.rack }: { status: ItemStatus; rack?: string },
): MutationDraft[] {
  if (status === item.status && rack === item.rack) return [];
  const changes = { ...(status !== item.status && { status }), ...(rack !== item.rack && { rack }) };
  return [{ type: 'item.update', payload: { id: item.id, orderId: item.orderId, ...changes } }];
}
