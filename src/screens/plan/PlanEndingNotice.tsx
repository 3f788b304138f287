import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { countDaysLeft } from '../../domain/dates';
import { useBusiness, useCanWrite } from '../../store/session/sessionHooks';

// Leaves time for a bank transfer that is sent before a weekend.
const WARNING_DAY_COUNT = 5;

/** Warns an administrator that the business is about to become read-only. */
export function PlanEndingNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planEndsAt, trialEndsAt } = useBusiness();
  const count = countDaysLeft(planEndsAt ?? trialEndsAt, new Date());
  if (!useCanWrite('manageBusiness') || count > WARNING_DAY_COUNT) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t('plan.endingSoon', { count })}
      action={{ label: t('plan.choose'), onPress: () => navigation.navigate('Plan') }}
    />
  );
}
