import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconTile, ListRow, Text } from '../../../components';
import { useNavigateToAddress } from '../../../containers/useNavigateToAddress';
import { isPositiveMoney } from '../../../domain/money';
import { buildStateMutation } from '../../../domain/routes/routeMutations';
import type { RouteEntry } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { useGetOwnCashQuery } from '../../../store/accounts/accountEndpoints';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { RouteProgress } from '../RouteProgress';
import { useRouteCommands } from '../useRouteCommands';

function HeldCashRow(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { data: cash } = useGetOwnCashQuery(undefined);
  if (!cash || !isPositiveMoney(cash.amount)) return null;

  return (
    <ListRow
      title={formatMoney(cash.amount)}
      subtitle={t('driving.heldCash')}
      leading={<IconTile icon="wallet-outline" tone="info" />}
      hasChevron
      onPress={() => navigation.navigate('Tabs', { screen: 'Accounts', params: { section: 'cash' } })}
    />
  );
}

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
      <HeldCashRow />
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
