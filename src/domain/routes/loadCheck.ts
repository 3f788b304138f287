import type { MutationDraft } from '../mutations/applyMutation';
import type { OrderItem } from '../records';
import { isItemLoaded, listPendingDeliveries, listUndeliveredItems } from './routeMutations';
import type { Stop } from './stops';

export interface LoadEntry {
  stop: Stop;
  item: OrderItem;
}

/** Returns the items that the route delivers, in the order of a walk along the racks. */
export function listLoadEntries(stops: readonly Stop[]): LoadEntry[] {
  return listPendingDeliveries(stops)
    .flatMap((stop) => listUndeliveredItems(stop.order).map((item) => ({ stop, item })))
    .sort(
      ({ item: left }, { item: right }) =>
        Number(!left.rack) - Number(!right.rack) ||
        left.rack.localeCompare(right.rack, 'tr', { numeric: true }),
    );
}

/** Returns the deliveries that have items not yet in the van, each with those items. */
export function listIncompleteDeliveries(
  stops: readonly Stop[],
): { stop: Stop; missingItems: OrderItem[] }[] {
  return listPendingDeliveries(stops)
    .map((stop) => ({
      stop,
      missingItems: listUndeliveredItems(stop.order).filter((item) => !isItemLoaded(item)),
    }))
    .filter(({ missingItems }) => missingItems.length > 0);
}

export function buildLoadMutation({ id, orderId }: OrderItem, isLoaded: boolean): MutationDraft {
  return { type: 'item.update', payload: { id, orderId, status: isLoaded ? 'loaded' : 'ready' } };
}
