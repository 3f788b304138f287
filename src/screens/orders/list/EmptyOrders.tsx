import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useCanWrite, usePermission } from '../../../store/session/sessionHooks';
import type { OrderList } from './useOrderList';

interface EmptyOrdersProps {
  list: OrderList;
  onCreate: () => void;
}

export function EmptyOrders({
  list: { filter, changeFilter, hasOtherModuleOrders },
  onCreate,
}: EmptyOrdersProps): ReactNode {
  const { t } = useTranslation();
  const canCreate = useCanWrite('editOrders');
  const seesAllOrders = usePermission('seeAllOrders');
  const showAllAction = {
    label: t('orders.showAll'),
    variant: 'secondary',
    onPress: () => changeFilter({ group: undefined, query: '' }),
  } as const;

  if (filter.query.trim()) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('common.noResults')}
        message={t('orders.noResultsMessage')}
        action={showAllAction}
      />
    );
  }
  if (filter.group) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="neutral"
        title={t('orders.noFilterResultsTitle')}
        message={t('orders.noFilterResultsMessage')}
        action={showAllAction}
      />
    );
  }

  const officeMessage = t(canCreate ? 'orders.emptyMessage' : 'orders.emptyViewerMessage');
  const createLabel = t(hasOtherModuleOrders ? 'orders.takeOrder' : 'orders.createFirstOrder');
  return (
    <EmptyState
      icon="receipt-outline"
      title={t(hasOtherModuleOrders ? `orders.emptyModuleTitle.${filter.module}` : 'orders.emptyTitle')}
      message={seesAllOrders ? officeMessage : t('orders.emptyAssignedMessage')}
      action={canCreate && seesAllOrders ? { label: createLabel, onPress: onCreate } : undefined}
    />
  );
}
