import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter, Button, IconButton, Notice } from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { isStopPending, type RouteEntry, type Stop } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { EstimateNote } from '../stops/EstimateNote';
import { OptimiserNotice } from '../stops/OptimiserNotice';
import { RouteLayout } from '../stops/RouteLayout';
import { formatRouteTitle, getStopName, joinDetails, summarizeStops } from '../stops/routeText';
import { StopList } from '../stops/StopList';
import { useIsShortViewport } from '../stops/useIsShortViewport';
import { useRouteCommands } from '../useRouteCommands';
import { useSavedRouteOrder } from '../useSavedRouteOrder';
import { CurrentStopCard } from './CurrentStopCard';
import { FinishCard } from './FinishCard';
import { SkipSheet } from './SkipSheet';
import { useStopCompletion } from './useStopCompletion';

// A longer list would cover the current stop. The list of stops flags each new one.
const MAX_NAMED_STOP_COUNT = 2;

function NewStopsNotice({ routeId, stops }: { routeId: string; stops: Stop[] }): ReactNode {
  const { t } = useTranslation();
  const { trySave } = useRouteCommands();
  const orderIds = stops.map((stop) => stop.orderId);
  return (
    <Notice
      icon="add-circle"
      title={t('driving.newStops', { count: stops.length })}
      message={
        stops.length > MAX_NAMED_STOP_COUNT ? undefined : stops.map((stop) => getStopName(t, stop)).join(', ')
      }
      action={{
        label: t('driving.acknowledge'),
        onPress: () => trySave([{ type: 'route.acknowledge', payload: { id: routeId, orderIds } }]),
      }}
    />
  );
}

export function DrivingView({ entry }: { entry: RouteEntry }): ReactNode {
  const { route, stops } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isShortViewport = useIsShortViewport();
  const canWrite = useCanWrite('editOrders');
  const { reorderStops, optimisePendingStops, canOptimise, outcome } = useSavedRouteOrder(entry);
  const { completeStop, completionSheets } = useStopCompletion(entry);
  const skipSheet = useSheetTarget<Stop>();

  const currentStop = stops.find(isStopPending);
  const unseenStops = stops.filter((stop) => isStopPending(stop) && !stop.isSeen);
  const newStopsNotice = canWrite && unseenStops.length > 0 && (
    <NewStopsNotice routeId={route.id} stops={unseenStops} />
  );
  const stopButtons = canWrite && currentStop && (
    <ActionFooter>
      <Button variant="secondary" label={t('driving.skip')} onPress={() => skipSheet.open(currentStop)} />
      <Button
        variant="dark"
        icon="checkmark"
        label={t('driving.done')}
        onPress={() => completeStop(currentStop)}
      />
    </ActionFooter>
  );
  const footerButtons = isShortViewport && stopButtons;

  return (
    <RouteLayout
      title={formatRouteTitle(t, route)}
      subtitle={joinDetails(format.formatRelativeDate(route.date), summarizeStops(t, format, stops, route))}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            label={t('driving.otherRoutes')}
            onPress={() => navigation.navigate('RoutePlan')}
          />
          <IconButton
            icon="list"
            label={t('driving.allStops')}
            onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
          />
        </>
      }
      map={{ stops, start: route.start, end: route.end, currentOrderId: currentStop?.orderId }}
      footer={
        (newStopsNotice || footerButtons) && (
          <>
            {newStopsNotice}
            {footerButtons}
          </>
        )
      }
    >
      {currentStop ? (
        <CurrentStopCard entry={entry} stop={currentStop} buttons={!isShortViewport && stopButtons} />
      ) : (
        <FinishCard entry={entry} />
      )}
      <ReadOnlyNotice />
      <StopList
        stops={stops}
        currentOrderId={currentStop?.orderId}
        showsUpcomingOnly
        onReorder={canWrite ? reorderStops : undefined}
      />
      <OptimiserNotice outcome={outcome} />
      {canWrite && canOptimise && (
        <Button
          variant="secondary"
          icon="sparkles-outline"
          label={t('optimiser.optimiseRemaining')}
          onPress={optimisePendingStops}
        />
      )}
      <EstimateNote stops={stops} start={route.start} end={route.end} />
      {completionSheets}
      <SkipSheet
        isVisible={skipSheet.isVisible}
        route={route}
        stop={skipSheet.target}
        onClose={skipSheet.close}
      />
    </RouteLayout>
  );
}
