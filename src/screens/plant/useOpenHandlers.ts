import { useNavigation } from '@react-navigation/native';

import type { ScanHandlers } from '../../containers/scanner/useLabelReader';

/** A label opens its carpet, and a receipt its order. */
export function useOpenHandlers(): ScanHandlers {
  const navigation = useNavigation();
  return {
    onScan: ({ order, item }) => {
      navigation.navigate('ItemDetail', { orderId: order.id, itemId: item.id });
      return null;
    },
    onScanReceipt: ({ order }) => {
      navigation.navigate('OrderDetail', { orderId: order.id });
      return null;
    },
  };
}
