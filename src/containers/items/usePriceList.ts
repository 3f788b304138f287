import type { OrderModule, PriceItem } from '../../domain/records';
import { useListPriceItemsQuery } from '../../store/business/businessEndpoints';

export function usePriceList(module: OrderModule): PriceItem[] {
  const { data: priceItems = [] } = useListPriceItemsQuery(undefined);
  return priceItems.filter((priceItem) => priceItem.module === module);
}
