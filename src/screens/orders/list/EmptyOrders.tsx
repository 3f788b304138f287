import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { NoSearchResults } from '../../../containers/NoSearchResults';
import { useCanWrite, usePermission } from '../../../store/session/sessionHooks';
import type { OrderList } from './useOrderList';

interface EmptyOrdersProps {
  list: OrderList;
  onCreate: () => void;
}

export function EmptyOrders({
  list: { filter, changeFilter, isSearching, olderOrders, hasOtherModuleOrders },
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

  if (isSearching) return <NoSearchResults action={showAllAction} />;
  // The server may still have matches, which the list's footer says.
  if (olderOrders.status === 'loading' || olderOrders.status === 'failed') return null;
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
