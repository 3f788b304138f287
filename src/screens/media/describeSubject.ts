import type { TFunction } from 'i18next';

import { getItemTitle } from '../../domain/labels';
import type { OrderItem } from '../../domain/records';

/** "1042-2 · Wool", or "Whole order" without an item. */
export function describeSubject(t: TFunction, item: OrderItem | null | undefined): string {
  return item ? getItemTitle(item) : t('media.wholeOrder');
}
