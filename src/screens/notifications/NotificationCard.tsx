import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Text } from '../../components';
import { useFormat } from '../../i18n';
import type { InboxEntry } from '../../storage/notificationQueries';
import { describeInboxEntry } from '../../store/notifications/notificationListeners';

const KIND_APPEARANCES = {
  orderCreated: { icon: 'receipt-outline', tone: 'warning' },
  driverAssigned: { icon: 'car-outline', tone: 'accent' },
  stageChanged: { icon: 'arrow-forward-outline', tone: 'info' },
} as const;

interface NotificationCardProps {
  entry: InboxEntry;
  isNew: boolean;
  onPress: () => void;
}

export function NotificationCard({ entry, isNew, onPress }: NotificationCardProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatTime } = useFormat();
  const { title, body } = describeInboxEntry(entry, language);
  const time = formatTime(entry.at);
  return (
    <Card
      accessibilityLabel={[isNew && t('notifications.unread'), title, time, body].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <IconTile {...KIND_APPEARANCES[entry.kind]} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-3">
          <Text variant="label" weight={isNew ? 'bold' : 'medium'} className="flex-1">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          <Text variant="small" color="muted" className="flex-1">
            {body}
          </Text>
          {isNew && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
        </View>
      </View>
    </Card>
  );
}
