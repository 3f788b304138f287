import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenHeaderProps } from '../../../components/ScreenHeader';
import { NotificationBell } from '../../../containers/notifications/NotificationBell';
import { countDaysLeft } from '../../../domain/dates';
import { useBusiness } from '../../../store/session/sessionHooks';
import { ScanButton } from '../../plant/ScanButton';
import type { OrderSelection } from '../bulk/useOrderSelection';

/** The header of Orders, or of its selection. `leadingActions` come before the scanner and the bell. */
export function useOrdersHeader(selection: OrderSelection, leadingActions?: ReactNode): ScreenHeaderProps {
  const { t } = useTranslation();
  const { name, plan, trialEndsAt } = useBusiness();
  if (selection.isActive) {
    return {
      title: t('selection.count', { count: selection.orders.length }),
      subtitle: t('selection.hint'),
      onBack: selection.endSelection,
      actions: leadingActions,
    };
  }
  const count = countDaysLeft(trialEndsAt, new Date());
  return {
    title: t('tabs.orders'),
    subtitle: plan === 'trial' && count > 0 ? t('common.trialDaysLeft', { count }) : name,
    actions: (
      <>
        {leadingActions}
        <ScanButton />
        <NotificationBell />
      </>
    ),
  };
}
