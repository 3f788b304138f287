import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, FilterChip, Notice, SearchField, SegmentedControl, StatTile } from '../../../components';
import { ReadOnlyNotice } from '../../../containers/ReadOnlyNotice';
import { ORDER_STAGES } from '../../../domain/stages';
import type { OrderGroup } from '../../../storage/orderQueries';
import { PlanEndingNotice } from '../../plan/PlanEndingNotice';
import { SetupCard } from '../../setup/SetupCard';
import type { OrderList } from './useOrderList';

const MODULES = ['carpet', 'upholstery'] as const;
const TILE_GROUPS = ['pickupsToday', 'ready', 'overdue'] as const;
const MAX_QUERY_LENGTH = 100;

export function OrderFilters({ list }: { list: OrderList }): ReactNode {
  const { t } = useTranslation();
  const { filter, changeFilter, counts, otherModule, hasOtherModuleOrders } = list;
  const moduleCounts: Partial<Record<OrderGroup, number>> = counts?.[filter.module] ?? {};

  return (
    <View className="gap-3 pb-1 pt-3">
      <ReadOnlyNotice />
      <PlanEndingNotice />
      <SetupCard />
      <SegmentedControl
        options={MODULES.map((module) => ({
          value: module,
          label: t(`modules.${module}`),
          count: counts?.[module].open,
        }))}
        value={filter.module}
        onChange={(module) => changeFilter({ module })}
      />
      <View className="flex-row gap-2.5">
        {TILE_GROUPS.map((group) => (
          <StatTile
            key={group}
            label={t(`orders.tiles.${group}`)}
            value={moduleCounts[group] ?? 0}
            valueColor={group === 'overdue' && moduleCounts.overdue ? 'danger' : 'main'}
            isSelected={filter.group === group}
            onPress={() => changeFilter({ group: filter.group === group ? undefined : group })}
          />
        ))}
      </View>
      <View className="gap-2">
        <SearchField
          placeholder={t('orders.searchPlaceholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
        />
        <ChipRow>
          <FilterChip
            label={t('common.all')}
            isSelected={!filter.group}
            onPress={() => changeFilter({ group: undefined })}
          />
          {(!!moduleCounts.toReturn || filter.group === 'toReturn') && (
            <FilterChip
              label={t('plant.toReturn')}
              icon="return-down-back-outline"
              count={moduleCounts.toReturn}
              isSelected={filter.group === 'toReturn'}
              onPress={() => changeFilter({ group: 'toReturn' })}
            />
          )}
          {ORDER_STAGES.map((stage) => (
            <FilterChip
              key={stage}
              label={t(`stages.${stage}`)}
              count={moduleCounts[stage]}
              isSelected={filter.group === stage}
              onPress={() => changeFilter({ group: stage })}
            />
          ))}
        </ChipRow>
      </View>
      {filter.query.trim() !== '' && hasOtherModuleOrders && (
        <Notice
          icon="search-outline"
          message={t(`orders.otherModuleMatches.${otherModule}`)}
          action={{ label: t('orders.show'), onPress: () => changeFilter({ module: otherModule }) }}
          className="mb-1"
        />
      )}
    </View>
  );
}
