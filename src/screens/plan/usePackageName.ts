import { useTranslation } from 'react-i18next';

import type { Package } from '../../api/billing/billing.api';
import { useFormat } from '../../i18n';

export function usePackageName(): (item: Package) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return ({ kind, quantity }) =>
    t(`plan.packageNames.${kind}`, { count: quantity, amount: formatNumber(quantity) });
}
