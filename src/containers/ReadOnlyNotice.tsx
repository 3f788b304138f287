import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components';
import { useIsReadOnly, usePermission } from '../store/session/sessionHooks';

/** Explains why a screen has no controls. Renders nothing while the trial or a plan runs. */
export function ReadOnlyNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canBuyPlan = usePermission('manageBusiness');
  const action = { label: t('plan.choose'), onPress: () => navigation.navigate('Plan') };
  return useIsReadOnly() ? (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={t('errors.read_only')}
      action={canBuyPlan ? action : undefined}
    />
  ) : null;
}
