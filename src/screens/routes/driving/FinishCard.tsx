import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, Text } from '../../../components';
import { useNavigateToAddress } from '../../../containers/useNavigateToAddress';
import { buildStateMutation } from '../../../domain/routes/routeMutations';
import type { RouteEntry } from '../../../domain/routes/stops';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { RouteProgress } from '../RouteProgress';
import { useRouteCommands } from '../useRouteCommands';

/** The route keeps running until the driver finishes it, so that a late order can still join. */
export function FinishCard({ entry: { route, stops } }: { entry: RouteEntry }): ReactNode {
  const { t } = useTranslation();
  const navigateToAddress = useNavigateToAddress();
  const canWrite = useCanWrite('editOrders');
  const { trySave } = useRouteCommands();
  const { end } = route;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="flag" tone="success" />
        <View className="flex-1">
          <Text variant="heading">{t('driving.noStopsLeft')}</Text>
          <Text variant="small" color="secondary">
            {t('driving.noStopsLeftMessage')}
          </Text>
        </View>
      </View>
      <RouteProgress stops={stops} />
      {end && (
        <Button
          icon="navigate"
          label={t('driving.navigateToPlant')}
          onPress={() => navigateToAddress({ ...end, text: '', neighbourhood: '', isApproximate: false })}
        />
      )}
      {canWrite && (
        <Button
          variant="dark"
          label={t('driving.finish')}
          onPress={() => trySave([buildStateMutation(route.id, 'done')])}
        />
      )}
    </Card>
  );
}
