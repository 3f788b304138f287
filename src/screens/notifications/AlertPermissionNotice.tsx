import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, Platform } from 'react-native';

import { Notice } from '../../components';
import type { AlertPermission } from '../../platform/pushServiceInterface';
import { useAppDispatch } from '../../store/hooks';
import { getPushService } from '../../store/notifications/notificationListeners';

export function AlertPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [permission, setPermission] = useState<AlertPermission | null>(null);

  useEffect(() => {
    const refreshPermission = () => void dispatch(getPushService()).getPermission().then(setPermission);
    refreshPermission();
    // The user may come back from the device's settings.
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [dispatch]);

  const requestPermission = () => dispatch(getPushService()).requestPermission().then(setPermission);
  const noticeProps = {
    icon: 'notifications-off-outline',
    message: t('notifications.alertsOff'),
    className: 'mb-3',
  } as const;
  if (permission === 'undetermined')
    return (
      <Notice {...noticeProps} action={{ label: t('notifications.turnOn'), onPress: requestPermission }} />
    );
  if (permission !== 'denied') return null;
  if (Platform.OS === 'web')
    return (
      <Notice
        {...noticeProps}
        tone="neutral"
        message={`${noticeProps.message} ${t('common.allowInBrowser')}`}
      />
    );
  return (
    <Notice
      {...noticeProps}
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
