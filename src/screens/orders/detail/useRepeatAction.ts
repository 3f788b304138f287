import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Action, useToast } from '../../../components';
import { usePriceList } from '../../../containers/items/usePriceList';
import { listActiveAddresses } from '../../../domain/addresses';
import { getItemDraft, type ItemDraft } from '../../../domain/itemDrafts';
import { isItemCollected } from '../../../domain/pricing';
import type { OrderItem, PriceItem } from '../../../domain/records';
import { isStageFinished } from '../../../domain/stages';
import { createId } from '../../../platform/random';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useCanWrite, usePermission, useToday } from '../../../store/session/sessionHooks';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import { buildCreateMutations, getNewOrderValues } from '../form/orderForm';

/** The same item at today's list price. The note described its state last time, so it is left out. */
function buildRepeatedItem(item: OrderItem, priceList: PriceItem[]): ItemDraft {
  const priceItem = priceList.find(({ id, pricing }) => id === item.priceItemId && pricing === item.pricing);
  const unitPrice = priceItem?.unitPrice ?? item.unitPrice;
  return { ...getItemDraft(item), id: createId(), unitPrice, note: '', status: 'received' };
}

/** Books a finished order again, for pickup today. */
export function useRepeatAction({ order, customer }: Pick<OrderEntry, 'order' | 'customer'>): Action | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const today = useToday();
  const priceList = usePriceList(order.module);
  const canCreate = useCanWrite('editOrders');
  const items = order.items.filter(isItemCollected);
  const canPrice = usePermission('setPrice') || items.every(({ priceItemId }) => priceItemId);
  const addresses = customer ? listActiveAddresses(customer) : [];
  const address = addresses.find(({ id }) => id === order.addressId) ?? addresses[0];
  if (!canCreate || !canPrice || !address || !isStageFinished(order.stage)) return null;

  async function repeatOrder(addressId: string) {
    const values = {
      ...getNewOrderValues(today, order.module),
      customerId: order.customerId,
      addressId,
      items: items.map((item) => buildRepeatedItem(item, priceList)),
    };
    await saveMutations(buildCreateMutations(values));
    showSuccess(t('orderRepeat.created'));
    navigation.navigate('OrderDetail', { orderId: values.id });
  }

  return {
    label: t('orderRepeat.action'),
    onPress: () => repeatOrder(address.id).catch(showError),
  };
}
