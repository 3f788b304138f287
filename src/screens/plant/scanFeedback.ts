import type { TFunction } from 'i18next';

import type { ScanFeedback } from '../../containers/LabelScanner';
import { getDisplayCode } from '../../domain/labels';
import { getScanRefusal, type ScanAction } from '../../domain/plant/scanRules';
import type { ItemEntry } from '../../storage/labelQueries';
import type { OrderEntry } from '../../storage/orderQueries';

export function getCustomerName(t: TFunction, { customer }: OrderEntry): string {
  return customer?.name || t('orders.unknownCustomer');
}

/** Returns null when `action` may be applied to the item of `entry`. */
export function describeRefusal(
  t: TFunction,
  action: ScanAction,
  { order, item }: ItemEntry,
): ScanFeedback | null {
  const refusal = getScanRefusal(action, order, item);
  return (
    refusal && {
      outcome: 'wrong',
      title: t(`scanning.refusals.${refusal}.title`, { code: getDisplayCode(item) }),
      message: t(`scanning.refusals.${refusal}.message`),
    }
  );
}

/** The item of `entry` was about to be handed over with another order. */
export function describeWrongOrder(t: TFunction, entry: ItemEntry): ScanFeedback {
  return {
    outcome: 'wrong',
    title: t('handOver.wrongOrder', { code: getDisplayCode(entry.item) }),
    message: t('handOver.belongsTo', { name: getCustomerName(t, entry) }),
  };
}
