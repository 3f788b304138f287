import { skipToken } from '@reduxjs/toolkit/query';

import { listActiveAddresses } from '../../../domain/addresses';
import { getItemDraft, type ItemDraft } from '../../../domain/itemDrafts';
import { isItemCollected } from '../../../domain/pricing';
import type { OrderItem, PriceItem } from '../../../domain/records';
import { createId } from '../../../platform/random';
import type { OrderEntry } from '../../../storage/orderQueries';
import { useListPriceItemsQuery } from '../../../store/business/businessEndpoints';
import { useGetCustomerQuery } from '../../../store/customers/customerEndpoints';
import { useGetOrderQuery } from '../../../store/orders/orderEndpoints';
import { useToday } from '../../../store/session/sessionHooks';
import type { StackRoute } from '../../../types/navigation';
import { getCustomerValues, getNewOrderValues, type OrderFormValues } from './orderForm';

interface NewOrderValues {
  /** Null while a record is loading, and after an `error`. */
  values: OrderFormValues | null;
  error: unknown;
  retry: () => unknown;
}

/** The same item at today's list price, without its note, which described its earlier condition. */
function buildRepeatedItem(item: OrderItem, priceList: PriceItem[]): ItemDraft {
  const priceItem = priceList.find(({ id, pricing }) => id === item.priceItemId && pricing === item.pricing);
  const unitPrice = priceItem?.unitPrice ?? item.unitPrice;
  return { ...getItemDraft(item), id: createId(), unitPrice, note: '', status: 'received' };
}

function getRepeatedValues(
  { order, customer }: OrderEntry,
  priceList: PriceItem[],
): Partial<OrderFormValues> {
  const address = customer && listActiveAddresses(customer).find(({ id }) => id === order.addressId);
  return {
    module: order.module,
    items: order.items.filter(isItemCollected).map((item) => buildRepeatedItem(item, priceList)),
    ...(address && { addressId: address.id }),
  };
}

/** The values that a new order starts with: empty, for a customer, or as a repeat of an earlier order. */
export function useNewOrderValues(params: StackRoute<'NewOrder'>['params']): NewOrderValues {
  const today = useToday();
  const customer = useGetCustomerQuery(params?.customerId ?? skipToken);
  const repeatedOrder = useGetOrderQuery(params?.repeatOrderId ?? skipToken);
  const priceList = useListPriceItemsQuery(params?.repeatOrderId ? undefined : skipToken);
  const queries = [customer, repeatedOrder, priceList];
  const pendingQuery = queries.find(({ isLoading, error }) => isLoading || error);
  const values = {
    ...getNewOrderValues(today, params?.module === 'upholstery' ? 'upholstery' : 'carpet'),
    ...(customer.data && getCustomerValues(customer.data)),
    ...(repeatedOrder.data && getRepeatedValues(repeatedOrder.data, priceList.data ?? [])),
  };
  return {
    values: pendingQuery ? null : values,
    error: pendingQuery?.error,
    retry: () => pendingQuery?.refetch(),
  };
}
