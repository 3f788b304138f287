import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { getPushService } from '../../store/notifications/notificationListeners';

/** Opens what a tapped alert is about. Mounted once, while a user is signed in. */
export function NotificationTapHandler(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      dispatch(getPushService()).subscribeToTaps((orderId) =>
        // The tap that started the app arrives before the navigator's own effects have mounted it.
        queueMicrotask(() => {
          if (orderId) navigation.navigate('OrderDetail', { orderId });
          else navigation.navigate('Notifications');
        }),
      ),
    [dispatch, navigation],
  );
  return null;
}
