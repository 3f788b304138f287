import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useCountUnreadNotificationsQuery } from '../../store/notifications/notificationEndpoints';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count = 0 } = useCountUnreadNotificationsQuery(undefined);
  return (
    <IconButton
      icon="notifications-outline"
      label={
        count > 0
          ? t('notifications.titleWithUnread', { badge: count > 99 ? '99+' : count })
          : t('notifications.title')
      }
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
