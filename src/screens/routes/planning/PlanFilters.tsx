import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionFooter,
  BottomSheet,
  Button,
  ChipRow,
  FilterChip,
  OptionRow,
  SegmentedControl,
} from '../../../components';
import { DateChips } from '../../../containers/DateChips';
import { getStopNeighbourhood } from '../../../domain/routes/trips';
import { groupByNeighbourhood } from '../../../domain/savedAddresses';
import { usePermission, useToday } from '../../../store/session/sessionHooks';
import { joinDetails } from '../stops/routeText';
import { useDriverName } from '../useDriverName';
import { CLEARED_SELECTION } from './usePlanChoices';
import type { RoutePlan } from './useRoutePlan';

const ROUTE_TYPES = ['pickup', 'delivery', 'mixed'] as const;

interface PlanFiltersProps {
  plan: RoutePlan;
  onChooseDriver: () => void;
}

/** The office shares the day's visits among its drivers, so it also filters by driver and neighbourhood. */
function OfficeFilters({ plan, onChooseDriver }: PlanFiltersProps): ReactNode {
  const { t } = useTranslation();
  const driverName = useDriverName(plan.driverId);
  const { neighbourhoodKeys } = plan;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const neighbourhoods = groupByNeighbourhood(plan.candidates, getStopNeighbourhood).sort((left, right) =>
    left.key.localeCompare(right.key),
  );
  const closeSheet = () => setIsSheetOpen(false);

  function toggleNeighbourhood(key: string): void {
    const otherKeys = neighbourhoodKeys.filter((selectedKey) => selectedKey !== key);
    plan.updateChoices({
      neighbourhoodKeys: neighbourhoodKeys.includes(key) ? otherKeys : [...otherKeys, key],
    });
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          variant="tint"
          icon="person-outline"
          label={driverName || t('planning.chooseDriver')}
          accessibilityLabel={driverName ? t('planning.driver', { name: driverName }) : undefined}
          onPress={onChooseDriver}
        />
        {(neighbourhoods.length > 1 || neighbourhoodKeys.length > 0) && (
          <FilterChip
            icon="map-outline"
            variant={neighbourhoodKeys.length > 0 ? 'tint' : 'default'}
            label={t('planning.neighbourhoods')}
            count={neighbourhoodKeys.length || undefined}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ChipRow>
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('planning.neighbourhoods')}
        subtitle={t('planning.neighbourhoodsHint')}
        onClose={closeSheet}
        footer={
          <ActionFooter>
            <Button
              variant="secondary"
              label={t('planning.showAll')}
              onPress={() => {
                plan.updateChoices({ neighbourhoodKeys: [] });
                closeSheet();
              }}
            />
            <Button label={t('common.done')} onPress={closeSheet} />
          </ActionFooter>
        }
      >
        <View>
          {neighbourhoods.map(({ key, name, members }) => (
            <OptionRow
              key={key}
              role="checkbox"
              label={joinDetails(
                name || t('stops.noNeighbourhood'),
                t('routes.stopCount', { count: members.length }),
              )}
              isSelected={neighbourhoodKeys.includes(key)}
              onPress={() => toggleNeighbourhood(key)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

export function PlanFilters({ plan, onChooseDriver }: PlanFiltersProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const canPlanForOthers = usePermission('planRoutes');

  return (
    <View>
      <SegmentedControl
        accessibilityLabel={t('planning.type')}
        options={ROUTE_TYPES.map((type) => ({ value: type, label: t(`routes.types.${type}`) }))}
        value={plan.type}
        onChange={(type) => plan.updateChoices({ ...CLEARED_SELECTION, type })}
      />
      <View className="-mb-1 mt-2">
        <DateChips
          title={t('planning.date')}
          firstDate={today}
          minimumDate={today}
          value={plan.date}
          onChange={(date) => plan.updateChoices({ ...CLEARED_SELECTION, date })}
        />
        {canPlanForOthers && <OfficeFilters plan={plan} onChooseDriver={onChooseDriver} />}
      </View>
    </View>
  );
}
