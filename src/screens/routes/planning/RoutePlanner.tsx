import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter, Button, ChipRow, EmptyState, FilterChip, Notice, useToast } from '../../../components';
import { DriverPicker } from '../../../containers/DriverPicker';
import { ListPlaceholder } from '../../../containers/ListPlaceholder';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { MAX_STOP_COUNT } from '../../../domain/routes/route';
import { isStopPending, isStopPlaced } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { useListRoutesQuery, useListVisitsQuery } from '../../../store/routes/routeEndpoints';
import { useCanWrite, useCurrentUser, usePermission, useToday } from '../../../store/session/sessionHooks';
import { OptimiserNotice } from '../stops/OptimiserNotice';
import { RouteLayout } from '../stops/RouteLayout';
import { summarizeStops } from '../stops/routeText';
import { useOptimiser } from '../stops/useOptimiser';
import { useOwnRunningRoute, useRouteCommands } from '../useRouteCommands';
import { ExcludedStops } from './ExcludedStops';
import { PlanFilters } from './PlanFilters';
import { PlanStops } from './PlanStops';
import { SavedRoutes } from './SavedRoutes';
import { CLEARED_SELECTION } from './usePlanChoices';
import { useRoutePlan } from './useRoutePlan';

export function RoutePlanner({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { showSuccess } = useToast();
  const user = useCurrentUser();
  const today = useToday();
  const canWrite = useCanWrite('editOrders');
  const seesAllOrders = usePermission('seeAllOrders');
  // The tab stays mounted, and would otherwise read every open order after each write on another screen.
  const visitsQuery = useListVisitsQuery(undefined, { skip: !useIsFocused() });
  const { data: entries } = useListRoutesQuery(today);
  const runningRoute = useOwnRunningRoute();
  const { trySave, beginRoute } = useRouteCommands();
  const plan = useRoutePlan((entries && visitsQuery.data) ?? [], entries ?? []);
  const { optimiseTrips, outcome } = useOptimiser(plan.trips.flat());
  const [tripIndex, setTripIndex] = useState(0);
  const [isChoosingDriver, setIsChoosingDriver] = useState(false);

  const { trips, ends, driverId } = plan;
  const trip = trips[tripIndex] ?? trips[0] ?? [];
  const startsNow = driverId === user.id && plan.date <= today && !runningRoute;
  const nextOwnRoute = entries?.find(
    ({ route, stops }) =>
      route.driverId === user.id &&
      route.state === 'draft' &&
      route.date <= today &&
      stops.some(isStopPending),
  );

  async function handleOptimise(): Promise<void> {
    const orderIds = await optimiseTrips(trips, ends);
    if (orderIds) plan.updateChoices({ orderIds });
  }

  async function handleSave(): Promise<void> {
    if (!driverId) return setIsChoosingDriver(true);
    const { firstRouteId, mutations } = plan.buildSave(driverId);
    const isSaved = await (startsNow
      ? beginRoute(firstRouteId, trips[0] ?? [], mutations)
      : trySave(mutations));
    if (!isSaved) return;
    if (!startsNow) showSuccess(t('planning.saved', { count: trips.length }));
    plan.updateChoices({ ...CLEARED_SELECTION, ...(driverId !== user.id && { driverId: null }) });
  }

  function renderFooter(): ReactNode {
    if (trip.length === 0) {
      return (
        nextOwnRoute &&
        !runningRoute && (
          <Button
            variant="dark"
            label={t('routes.start')}
            onPress={() => beginRoute(nextOwnRoute.route.id, nextOwnRoute.stops)}
          />
        )
      );
    }
    return (
      <>
        <OptimiserNotice outcome={outcome} isSortedByDistance={plan.orderIds.length === 0} />
        <ActionFooter>
          {trip.filter(isStopPlaced).length > 1 && (
            <Button
              variant="secondary"
              icon="sparkles-outline"
              label={t('optimiser.optimise')}
              onPress={handleOptimise}
            />
          )}
          <Button
            variant="dark"
            label={t(startsNow ? 'routes.start' : 'planning.save')}
            onPress={handleSave}
          />
        </ActionFooter>
      </>
    );
  }

  return (
    <RouteLayout
      title={t('tabs.routes')}
      subtitle={trip.length > 0 ? summarizeStops(t, format, trip, ends) : undefined}
      onBack={onBack}
      map={{ stops: trip, ...ends }}
      aboveMap={
        <>
          <ReadOnlyNotice />
          <SavedRoutes entries={entries ?? []} />
          <PlanFilters plan={plan} onChooseDriver={() => setIsChoosingDriver(true)} />
          {trips.length > 1 && (
            <>
              <Notice message={t('planning.split', { count: trips.length, max: MAX_STOP_COUNT })} />
              <ChipRow>
                {trips.map((stops, index) => (
                  <FilterChip
                    key={index}
                    label={`${t('routes.trip', { number: index + 1 })} · ${t('routes.stopCount', { count: stops.length })}`}
                    isSelected={stops === trip}
                    onPress={() => setTripIndex(index)}
                  />
                ))}
              </ChipRow>
            </>
          )}
        </>
      }
      footer={canWrite && renderFooter()}
    >
      {trip.length > 0 ? (
        <PlanStops plan={plan} trip={trip} />
      ) : (
        <ListPlaceholder query={visitsQuery}>
          <EmptyState
            icon="navigate-outline"
            title={t(`planning.emptyTitles.${plan.type}`)}
            message={t(seesAllOrders ? 'planning.emptyMessage' : 'planning.emptyAssignedMessage')}
          />
        </ListPlaceholder>
      )}
      <ExcludedStops stops={plan.excludedStops} onAdd={(stops) => plan.setStopsIncluded(stops, true)} />
      <DriverPicker
        isVisible={isChoosingDriver}
        subtitle={t('planning.driverHint')}
        value={driverId}
        onSelect={(driver) => plan.updateChoices({ driverId: driver.id })}
        onClose={() => setIsChoosingDriver(false)}
      />
    </RouteLayout>
  );
}
