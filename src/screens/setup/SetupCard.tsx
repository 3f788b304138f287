import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow } from '../../components';
import { useCountOrdersQuery } from '../../store/orders/orderEndpoints';
import { useBusiness, useCanWrite, useToday } from '../../store/session/sessionHooks';
import { useGetDeviceSetupQuery } from '../../store/setup/setupEndpoints';
import { useHasCaughtUp } from '../../store/sync/syncHooks';
import { useSetupSteps } from './useSetupSteps';

// From this many open orders the business is at work, and the list needs the space.
const MAX_OPEN_ORDER_COUNT = 10;

/** Leads a new business's administrator from Orders to the checklist, which stays in Settings. */
export function SetupCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanWrite('manageBusiness');
  const hasCaughtUp = useHasCaughtUp();
  const { plan } = useBusiness();
  const { data: device } = useGetDeviceSetupQuery(undefined);
  const { data: counts } = useCountOrdersQuery(useToday());
  const { steps, doneCount } = useSetupSteps();
  if (!canManage || !hasCaughtUp || !device || !counts) return null;
  const isNewBusiness =
    plan === 'trial' && counts.carpet.open + counts.upholstery.open < MAX_OPEN_ORDER_COUNT;
  if (!isNewBusiness || device.isHidden || doneCount === steps.length) return null;

  return (
    <Card padding="rows">
      <ListRow
        title={t('setup.title')}
        subtitle={t('setup.progress', { doneCount, stepCount: steps.length })}
        leading={<IconTile icon="rocket-outline" tone="info" />}
        hasChevron
        onPress={() => navigation.navigate('Setup')}
      />
    </Card>
  );
}
