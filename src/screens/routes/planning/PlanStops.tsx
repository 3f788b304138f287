import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow, Text } from '../../../components';
import { MarkerDot } from '../../../components/map/MarkerDot';
import { getCoordinates } from '../../../domain/geography';
import type { Stop } from '../../../domain/routes/stops';
import { useBusiness, useCanWrite } from '../../../store/session/sessionHooks';
import { EstimateNote } from '../stops/EstimateNote';
import { StopList } from '../stops/StopList';
import { StartPointSheet } from './StartPointSheet';
import type { RoutePlan } from './useRoutePlan';

/** The stops of one trip, between the route's start and end. */
export function PlanStops({ plan, trip }: { plan: RoutePlan; trip: Stop[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plant = getCoordinates(useBusiness());
  const canLocatePlant = useCanWrite('manageBusiness');
  const [isChoosingStart, setIsChoosingStart] = useState(false);

  function handleReorder(orderIds: string[]): void {
    plan.updateChoices({ orderIds: [...orderIds, ...plan.orderIds.filter((id) => !orderIds.includes(id))] });
  }

  const startRow = (
    <ListRow
      leading={<MarkerDot variant="start" size={30} />}
      title={plan.startPoint?.label ?? t('startPoint.firstStop')}
      subtitle={t('startPoint.title')}
      trailing={
        <Text variant="label" color="primary">
          {t('common.change')}
        </Text>
      }
      onPress={() => setIsChoosingStart(true)}
    />
  );
  const endRow = plant ? (
    <SwitchRow
      label={t('planning.endAtPlant')}
      value={plan.endsAtPlant}
      onChange={(endsAtPlant) => plan.updateChoices({ endsAtPlant })}
    />
  ) : (
    canLocatePlant && (
      <ListRow
        leading={<MarkerDot variant="plant" size={30} />}
        title={t('planning.locatePlant')}
        subtitle={t('planning.locatePlantHint')}
        hasChevron
        onPress={() => navigation.navigate('BusinessDetails')}
      />
    )
  );

  return (
    <>
      <StopList
        stops={trip}
        firstRow={startRow}
        lastRow={endRow}
        onReorder={handleReorder}
        onRemove={(stop) => plan.setStopsIncluded([stop], false)}
      />
      <EstimateNote stops={trip} {...plan.ends} />
      <StartPointSheet
        isVisible={isChoosingStart}
        onSelect={(chosenStartPoint) => plan.updateChoices({ chosenStartPoint, orderIds: [] })}
        onClose={() => setIsChoosingStart(false)}
      />
    </>
  );
}
