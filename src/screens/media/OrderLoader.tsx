import { useNavigation } from '@react-navigation/native';
import type { ReactNode, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/PendingScreen';
import { useOrderEntry } from '../../containers/orders/useOrderEntry';
import type { Order } from '../../domain/records';

/** Shows the loading or error screen until the order is on the device. */
export function OrderLoader({
  orderId,
  children,
}: {
  orderId: string;
  children: (order: Order) => ReactElement;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entry, error, retry } = useOrderEntry(orderId);
  if (entry) return children(entry.order);
  return <PendingScreen title={t('media.title')} onBack={navigation.goBack} error={error} onRetry={retry} />;
}
