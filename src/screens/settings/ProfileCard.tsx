import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, Pill, Text } from '../../components';
import { countDaysLeft } from '../../domain/dates';
import { useBusiness, useCurrentUser, useIsReadOnly } from '../../store/session/sessionHooks';

function PlanPill(): ReactNode {
  const { t } = useTranslation();
  const { plan, trialEndsAt } = useBusiness();
  if (useIsReadOnly()) return <Pill tone="danger" label={t('settings.readOnly')} />;
  if (plan === 'active') return <Pill tone="success" label={t('settings.activePlan')} />;
  return (
    <Pill tone="info" label={t('common.trialDaysLeft', { count: countDaysLeft(trialEndsAt, new Date()) })} />
  );
}

export function ProfileCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, role } = useCurrentUser();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Avatar name={displayName} size="large" />
      <View className="flex-1">
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="muted">
          {email}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Pill label={t(`roles.${role}`)} />
          <PlanPill />
        </View>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="icon" />}
    </Card>
  );
}
