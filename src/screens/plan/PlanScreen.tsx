import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen, SkeletonList } from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { useGetBillingQuery } from '../../store/billing/billingEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useBusiness } from '../../store/session/sessionHooks';
import { useIsOnline } from '../../store/sync/syncHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import { BillingSections } from './BillingSections';
import { PlanStatusCard } from './PlanStatusCard';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { data: billing, error, refetch } = useGetBillingQuery(useBusiness().version, { skip: !isOnline });

  function renderBilling() {
    if (billing) return <BillingSections billing={billing} />;
    if (!isOnline) return null;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={3} />;
  }

  return (
    <Screen title={t('plan.title')} onBack={navigation.goBack} onRefresh={() => dispatch(syncChanges())}>
      <PlanStatusCard />
      <ConnectionNotice />
      {renderBilling()}
    </Screen>
  );
}
