import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter, Button, Card, Notice, Text } from '../../components';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { buildResolveMutation } from '../../domain/routes/routeMutations';
import { isStopPending, type RouteEntry } from '../../domain/routes/stops';
import { useFormat } from '../../i18n';
import { useCanWrite, useCurrentUser } from '../../store/session/sessionHooks';
import type { StackRoute } from '../../types/navigation';
import { RouteLoader } from './RouteLoader';
import { RouteMenu } from './RouteMenu';
import { RouteProgress } from './RouteProgress';
import { EstimateNote } from './stops/EstimateNote';
import { OptimiserNotice } from './stops/OptimiserNotice';
import { RouteLayout } from './stops/RouteLayout';
import { formatRouteTitle, joinDetails, summarizeStops } from './stops/routeText';
import { StopList } from './stops/StopList';
import { useDriverName } from './useDriverName';
import { useOwnRunningRoute, useRouteCommands } from './useRouteCommands';
import { useSavedRouteOrder } from './useSavedRouteOrder';

function RouteDetail({ entry }: { entry: RouteEntry }): ReactNode {
  const { route, stops } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const driverName = useDriverName(route.driverId);
  const canEdit = useCanWrite('editOrders') && route.state !== 'done';
  const isOwnDraft = useCurrentUser().id === route.driverId && route.state === 'draft';
  const runningRoute = useOwnRunningRoute();
  const { trySave, beginRoute } = useRouteCommands();
  const { reorderStops, optimisePendingStops, canOptimise, outcome } = useSavedRouteOrder(entry);

  const currentOrderId = route.state === 'running' ? stops.find(isStopPending)?.orderId : undefined;
  const canStart = isOwnDraft && !runningRoute && stops.some(isStopPending);

  return (
    <RouteLayout
      title={formatRouteTitle(t, route)}
      subtitle={joinDetails(format.formatRelativeDate(route.date), summarizeStops(t, format, stops, route))}
      onBack={navigation.goBack}
      actions={<RouteMenu entry={entry} />}
      map={{ stops, start: route.start, end: route.end, currentOrderId }}
      footer={
        canEdit &&
        (canOptimise || canStart) && (
          <>
            <OptimiserNotice outcome={outcome} />
            <ActionFooter>
              {canOptimise && (
                <Button
                  variant="secondary"
                  icon="sparkles-outline"
                  label={t(route.state === 'running' ? 'optimiser.optimiseRemaining' : 'optimiser.optimise')}
                  onPress={optimisePendingStops}
                />
              )}
              {canStart && (
                <Button
                  variant="dark"
                  label={t('routes.start')}
                  onPress={() => beginRoute(route.id, stops)}
                />
              )}
            </ActionFooter>
          </>
        )
      }
    >
      <Card className="gap-2">
        <Text variant="label" color="secondary">
          {joinDetails(
            driverName,
            route.state === 'running' && route.startedAt
              ? t('routes.startedAt', { time: format.formatTime(route.startedAt) })
              : t(`routes.states.${route.state}`),
          )}
        </Text>
        <RouteProgress stops={stops} />
      </Card>
      <ReadOnlyNotice />
      {isOwnDraft && runningRoute && <Notice message={t('routes.finishRunningFirst')} />}
      <StopList
        stops={stops}
        currentOrderId={currentOrderId}
        onReorder={canEdit ? reorderStops : undefined}
        onRemove={
          canEdit ? (stop) => trySave([buildResolveMutation(route.id, stop.orderId, 'removed')]) : undefined
        }
      />
      {route.state !== 'done' && <EstimateNote stops={stops} start={route.start} end={route.end} />}
    </RouteLayout>
  );
}

export function RouteDetailScreen(): ReactNode {
  const { routeId } = useRoute<StackRoute<'RouteDetail'>>().params;
  return <RouteLoader routeId={routeId}>{(entry) => <RouteDetail entry={entry} />}</RouteLoader>;
}
