import type { TFunction } from 'i18next';

import { isNegativeMoney, isPositiveMoney, type Money, negateMoney } from '../../../domain/money';
import type { Formatter } from '../../../i18n';

/** `difference` is the counted cash minus the expected cash. */
export function describeDifference(t: TFunction, { formatMoney }: Formatter, difference: Money): string {
  if (isPositiveMoney(difference)) return t('handover.over', { amount: formatMoney(difference) });
  if (isNegativeMoney(difference))
    return t('handover.short', { amount: formatMoney(negateMoney(difference)) });
  return t('handover.exact');
}
