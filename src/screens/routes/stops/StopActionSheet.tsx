import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../../components';
import { useNavigateToAddress } from '../../../containers/useNavigateToAddress';
import { useOpenLink } from '../../../containers/useOpenLink';
import { isStopPending, type Stop } from '../../../domain/routes/stops';
import { formatOrderNumber } from '../../../i18n/orderText';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { getStopName, joinDetails } from './routeText';

/** Each is offered for a pending stop when it is given. */
export interface StopActions {
  onVisitNext?: (stop: Stop) => unknown;
  onRemove?: (stop: Stop) => unknown;
}

interface StopActionSheetProps extends StopActions {
  isVisible: boolean;
  stop: Stop | null;
  onEditLocation: (stop: Stop) => void;
  onClose: () => void;
}

export function StopActionSheet({
  stop,
  onVisitNext,
  onRemove,
  onEditLocation,
  ...sheetProps
}: StopActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateToAddress = useNavigateToAddress();
  const openLink = useOpenLink();
  const canEditAddress = useCanWrite('editCustomers');
  if (!stop) return null;

  const { address, customer, orderId } = stop;
  const actions: (SheetAction | false)[] = [
    !!onVisitNext && {
      label: t('stops.visitNext'),
      icon: 'arrow-up-outline',
      onPress: () => onVisitNext(stop),
    },
    !!address && {
      label: t('driving.navigate'),
      icon: 'navigate-outline',
      onPress: () => navigateToAddress(address),
    },
    !!customer?.phone && {
      label: t('orderDetail.call'),
      icon: 'call-outline',
      onPress: () => openLink(`tel:${customer.phone}`),
    },
    {
      label: t('stops.openOrder'),
      icon: 'receipt-outline',
      onPress: () => navigation.navigate('OrderDetail', { orderId }),
    },
    canEditAddress &&
      !!address && {
        label: t(stop.coordinates ? 'stops.changeLocation' : 'stops.addLocation'),
        icon: 'location-outline',
        onPress: () => onEditLocation(stop),
      },
    !!onRemove &&
      isStopPending(stop) && {
        label: t('stops.remove'),
        icon: 'remove-circle-outline',
        isDestructive: true,
        onPress: () => onRemove(stop),
      },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title={getStopName(t, stop)}
      subtitle={joinDetails(formatOrderNumber(t, stop.order), address?.text)}
      actions={actions}
    />
  );
}
