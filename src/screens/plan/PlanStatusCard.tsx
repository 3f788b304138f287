import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Pill, Text } from '../../components';
import { countDaysLeft } from '../../domain/dates';
import { useFormat } from '../../i18n';
import { useBusiness, useIsReadOnly } from '../../store/session/sessionHooks';

const PLAN_TONES = { trial: 'info', active: 'success', expired: 'danger' } as const;

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View className="flex-1">
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function PlanStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatStorageSize } = useFormat();
  const business = useBusiness();
  const plan = useIsReadOnly() ? 'expired' : business.plan;
  const endsAt = business.planEndsAt ?? business.trialEndsAt;
  const freeMb = Math.max(business.storageQuotaMb - business.storageUsedMb, 0);

  return (
    <Card className="gap-1">
      <Pill tone={PLAN_TONES[plan]} label={t(`plan.statuses.${plan}`)} className="mb-1 self-start" />
      <Text variant="hero">
        {plan === 'expired'
          ? t('settings.readOnly')
          : t('plan.daysLeft', { count: countDaysLeft(endsAt, new Date()) })}
      </Text>
      <Text variant="small" color="secondary">
        {t(`plan.explanations.${plan}`, { date: formatDate(endsAt, 'medium') })}
      </Text>
      <Divider className="my-2.5" />
      <View className="flex-row gap-3">
        <Figure value={formatNumber(business.smsCredits)} label={t('plan.smsCredits')} />
        <Figure value={formatStorageSize(freeMb)} label={t('plan.freeStorage')} />
      </View>
    </Card>
  );
}
