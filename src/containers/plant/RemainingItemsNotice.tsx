import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { getDisplayCode } from '../../domain/labels';
import { isOrderToReturn } from '../../domain/orderSummary';
import { listRemainingItems } from '../../domain/plant/handOver';
import type { Order } from '../../domain/records';
import { listUndeliveredItems } from '../../domain/routes/routeMutations';

/** What the customer has yet to receive, after a partial delivery or a cancellation. */
export function RemainingItemsNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const isToReturn = isOrderToReturn(order);
  const items = isToReturn ? listUndeliveredItems(order) : listRemainingItems(order);
  if (items.length === 0) return null;

  return (
    <Notice
      tone="warning"
      icon={isToReturn ? 'return-down-back-outline' : 'layers-outline'}
      title={t(isToReturn ? 'handOver.toReturnTitle' : 'handOver.remainingTitle', { count: items.length })}
      message={items.map(getDisplayCode).join(', ')}
    />
  );
}
