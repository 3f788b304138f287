import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, FilterChip, SearchField, SegmentedControl, StatTile } from '../../../components';
import { ORDER_STAGES } from '../../../domain/stages';
import type { OrderGroup } from '../../../storage/orderQueries';
import type { OrderList } from './useOrderList';

const MODULES = ['carpet', 'upholstery'] as const;
// Upholstery is cleaned on site, so it is never "ready".
const TILE_GROUPS = {
  carpet: ['pickupsToday', 'ready', 'overdue'],
  upholstery: ['pickupsToday', 'overdue'],
} as const;
const MAX_QUERY_LENGTH = 100;

interface FilterProps {
  list: OrderList;
}

export function ModuleTabs({ list: { filter, changeFilter, counts } }: FilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={MODULES.map((module) => ({
        value: module,
        label: t(`modules.${module}`),
        count: counts?.[module].open,
      }))}
      value={filter.module}
      onChange={(module) => changeFilter({ module, group: undefined })}
    />
  );
}

/** Hidden during a search and without an open order, when the list needs the space. */
export function GroupTiles({ list: { filter, changeFilter, counts, isSearching } }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const moduleCounts = counts?.[filter.module];
  if (isSearching || moduleCounts?.open === 0) return null;
  const getLabel = (group: (typeof TILE_GROUPS.carpet)[number]) =>
    t(`orders.tiles.${group === 'pickupsToday' && filter.module === 'upholstery' ? 'visitsToday' : group}`);

  return (
    <View className="flex-row gap-2.5">
      {TILE_GROUPS[filter.module].map((group) => (
        <StatTile
          key={group}
          label={getLabel(group)}
          value={moduleCounts?.[group] ?? 0}
          valueColor={group === 'overdue' && moduleCounts?.overdue ? 'danger' : 'main'}
          isSelected={filter.group === group}
          onPress={() => changeFilter({ group: filter.group === group ? undefined : group })}
        />
      ))}
    </View>
  );
}

/** A new search clears the group, which would otherwise hide a caller's order. */
export function OrderSearchField({ list, onSubmit }: FilterProps & { onSubmit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { filter, changeFilter, isSearching } = list;
  return (
    <SearchField
      placeholder={t('orders.searchPlaceholder')}
      maxLength={MAX_QUERY_LENGTH}
      value={filter.query}
      onChangeText={(query) => changeFilter(isSearching ? { query } : { query, group: undefined })}
      // react-native-web reads only `blurOnSubmit`.
      blurOnSubmit={!onSubmit}
      onSubmitEditing={onSubmit}
    />
  );
}

export function GroupChips({ list: { filter, changeFilter, counts } }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const moduleCounts: Partial<Record<OrderGroup, number>> = counts?.[filter.module] ?? {};
  return (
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
          variant="tint"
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
  );
}
