import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, ListCard, SectionLabel } from '../../../components';
import { MarkerDot } from '../../../components/map/MarkerDot';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import {
  isStopPending,
  isStopPlaced,
  listNumberedStops,
  moveStop,
  type Stop,
} from '../../../domain/routes/stops';
import { AddressLocationSheet } from './AddressLocationSheet';
import { getMarkerVariant } from './RouteMap';
import { getStopName } from './routeText';
import { StopActionSheet, type StopActions } from './StopActionSheet';
import { StopRow } from './StopRow';
import { UnplacedStops } from './UnplacedStops';

interface StopListProps extends Omit<StopActions, 'onVisitNext'> {
  /** In visiting order. */
  stops: Stop[];
  /** The stop that a running route is heading for. */
  currentOrderId?: string;
  /** Lists only the stops after the current one. */
  showsUpcomingOnly?: boolean;
  /** Receives the order IDs of pending stops. Omit it to fix the order. */
  onReorder?: (orderIds: string[]) => unknown;
  firstRow?: ReactNode;
  lastRow?: ReactNode;
}

export function StopList({
  stops,
  currentOrderId,
  showsUpcomingOnly,
  onReorder,
  firstRow,
  lastRow,
  ...actions
}: StopListProps): ReactNode {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const actionSheet = useSheetTarget<Stop>();
  const locationSheet = useSheetTarget<Stop>();

  const isCurrent = (stop: Stop) => stop.orderId === currentOrderId;
  const isUpcoming = (stop: Stop) => isStopPending(stop) && !isCurrent(stop);
  const numberedStops = listNumberedStops(stops);
  const unplacedStops = stops.filter((stop) => isUpcoming(stop) && !isStopPlaced(stop));
  const sequence = stops.filter((stop) => !unplacedStops.includes(stop));
  const movableStops = sequence.filter(isStopPending);
  const listedStops = showsUpcomingOnly ? sequence.filter(isUpcoming) : sequence;
  const canReorder = !!onReorder && !showsUpcomingOnly && movableStops.length > 1;
  const moveTo = (stop: Stop, index: number) => onReorder?.(moveStop(movableStops, stop.orderId, index));

  function renderMoveButtons(stop: Stop): ReactNode {
    const index = movableStops.indexOf(stop);
    const name = getStopName(t, stop);
    return (
      <View className="flex-row gap-1.5">
        <IconButton
          icon="arrow-up"
          label={t('stops.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => moveTo(stop, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('stops.moveDown', { name })}
          isDisabled={index === movableStops.length - 1}
          onPress={() => moveTo(stop, index + 1)}
        />
      </View>
    );
  }

  return (
    <>
      {canReorder && (
        <View className="-mb-3 -mr-3 -mt-1 flex-row items-center justify-between">
          <SectionLabel label={t('stops.title')} />
          <Button
            variant="text"
            size="small"
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            label={t(isReordering ? 'stops.finishReordering' : 'stops.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        </View>
      )}
      {(listedStops.length > 0 || !!firstRow) && (
        <View testID="stop-sequence">
          <ListCard>
            {firstRow}
            {listedStops.map((stop) => (
              <StopRow
                key={stop.orderId}
                stop={stop}
                leading={
                  <MarkerDot
                    variant={getMarkerVariant(stop, currentOrderId)}
                    size={30}
                    label={String(numberedStops.indexOf(stop) + 1)}
                  />
                }
                trailing={canReorder && isReordering && isStopPending(stop) && renderMoveButtons(stop)}
                onPress={() => actionSheet.open(stop)}
              />
            ))}
            {lastRow}
          </ListCard>
        </View>
      )}
      <UnplacedStops
        stops={unplacedStops}
        onPressStop={actionSheet.open}
        onAddLocation={locationSheet.open}
      />
      <StopActionSheet
        {...actions}
        isVisible={actionSheet.isVisible}
        stop={actionSheet.target}
        onVisitNext={
          // A plan keeps its unplaced stops last. On the road, the driver chooses when to visit one.
          onReorder &&
          actionSheet.target &&
          isUpcoming(actionSheet.target) &&
          (currentOrderId || isStopPlaced(actionSheet.target))
            ? (stop) => moveTo(stop, 0)
            : undefined
        }
        onEditLocation={locationSheet.open}
        onClose={actionSheet.close}
      />
      <AddressLocationSheet
        isVisible={locationSheet.isVisible}
        stop={locationSheet.target}
        onClose={locationSheet.close}
      />
    </>
  );
}
