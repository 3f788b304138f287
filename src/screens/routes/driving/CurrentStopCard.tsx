import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconButton, Notice, Text, Touchable } from '../../../components';
import { RemainingItemsNotice } from '../../../containers/plant/RemainingItemsNotice';
import { useNavigateToAddress } from '../../../containers/useNavigateToAddress';
import { useOpenLink } from '../../../containers/useOpenLink';
import { calculatePathDistanceM } from '../../../domain/geography';
import { listUndeliveredItems } from '../../../domain/routes/routeMutations';
import {
  getLastVisitedPoint,
  listNumberedStops,
  type RouteEntry,
  type Stop,
} from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { formatDistance } from '../../../i18n/distances';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { describeTask, formatItemCount, getStopName, joinDetails } from '../stops/routeText';
import { StopFlags } from '../stops/StopRow';
import { DoorPositionPrompt } from './DoorPositionPrompt';

interface CurrentStopCardProps {
  entry: RouteEntry;
  stop: Stop;
  /** Skip and Done, unless the screen's footer holds them. */
  buttons: ReactNode;
}

export function CurrentStopCard({ entry: { route, stops }, stop, buttons }: CurrentStopCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const navigateToAddress = useNavigateToAddress();
  const openLink = useOpenLink();
  const canWrite = useCanWrite('advanceStage');

  const { address, customer, order } = stop;
  const numberedStops = listNumberedStops(stops);
  const distanceM = calculatePathDistanceM([getLastVisitedPoint(stops, route.start), stop.coordinates]);
  const heading = joinDetails(
    format.convertToUpperCase(
      t('driving.stopNumber', { number: numberedStops.indexOf(stop) + 1, total: numberedStops.length }),
    ),
    distanceM > 0 && `≈ ${formatDistance(distanceM, format.language)}`,
  );
  const task = describeTask(t, format, stop);
  const canDeliverPartly = stop.kind === 'delivery' && listUndeliveredItems(order).length > 1;
  const notes = [address?.directions, order.notes, customer?.notes].filter(Boolean).join('\n');

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" weight="bold" color="primary">
          {heading}
        </Text>
        <Text variant="label" weight="bold" color={task.isAmount ? 'warning' : task.color}>
          {task.isAmount ? t('driving.collect', { amount: task.text }) : task.text}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Touchable
          testID="current-stop"
          accessibilityHint={t('stops.openOrder')}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          className="min-h-11 flex-1"
        >
          <Text variant="heading">{getStopName(t, stop)}</Text>
          <Text variant="small" color="secondary">
            {[address?.text, joinDetails(address?.neighbourhood, formatItemCount(t, stop))]
              .filter(Boolean)
              .join('\n')}
          </Text>
          <StopFlags stop={stop} />
        </Touchable>
        {!!customer?.phone && (
          <IconButton
            icon="call-outline"
            label={t('orderDetail.call')}
            onPress={() => openLink(`tel:${customer.phone}`)}
          />
        )}
      </View>
      {!!notes && <Notice tone="neutral" message={notes} />}
      <RemainingItemsNotice order={order} />
      {address && (
        <Button icon="navigate" label={t('driving.navigate')} onPress={() => navigateToAddress(address)} />
      )}
      {buttons}
      {canWrite && canDeliverPartly && (
        <Button
          variant="text"
          size="small"
          icon="layers-outline"
          label={t('handOver.handOverSome')}
          onPress={() => navigation.navigate('HandOver', { orderId: order.id })}
          className="-mb-2 -mt-1"
        />
      )}
      {canWrite && address && <DoorPositionPrompt key={address.id} address={address} />}
    </Card>
  );
}
