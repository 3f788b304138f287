import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components';
import { isItemCollected } from '../../../domain/pricing';
import { isStageFinished } from '../../../domain/stages';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useCanWrite, usePermission } from '../../../store/session/sessionHooks';

/** Opens a new order with the customer, address and items of a finished one. */
export function useRepeatAction({ order, customer }: OrderEntry): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCreate = useCanWrite('editOrders') && !!customer && !customer.erasedAt;
  const canPrice =
    usePermission('setPrice') || order.items.filter(isItemCollected).every(({ priceItemId }) => priceItemId);
  if (!canCreate || !canPrice || !isStageFinished(order.stage) || order.isOpeningBalance) return null;

  return {
    label: t('orderDetail.repeat'),
    onPress: () => navigation.navigate('NewOrder', { customerId: order.customerId, repeatOrderId: order.id }),
  };
}
