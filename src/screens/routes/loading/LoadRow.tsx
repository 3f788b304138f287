import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Icon, Pill, Text, Touchable } from '../../../components';
import { getDisplayCode } from '../../../domain/labels';
import type { LoadEntry } from '../../../domain/routes/loadCheck';
import { isItemLoaded } from '../../../domain/routes/routeMutations';
import { formatItemSize } from '../../../i18n/itemText';
import { getStopName, joinDetails } from '../stops/routeText';

interface LoadRowProps extends LoadEntry {
  isFirst: boolean;
  isLast: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function LoadRow({ stop, item, isFirst, isLast, isDisabled, onToggle }: LoadRowProps): ReactNode {
  const { t } = useTranslation();
  const isLoaded = isItemLoaded(item);

  return (
    <View
      className={`border-x border-card bg-card px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {!isFirst && <Divider />}
      <Touchable
        actsOnce
        role="checkbox"
        aria-checked={isLoaded}
        disabled={isDisabled}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-3 py-3"
      >
        <Icon
          name={isLoaded ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isLoaded ? 'success' : 'icon'}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="strong" weight="bold">
              {getDisplayCode(item)}
            </Text>
            <Text variant="small" color="secondary">
              {formatItemSize(t, item)}
            </Text>
          </View>
          <Text variant="small" color="muted">
            {joinDetails(getStopName(t, stop), item.pricing === 'perPiece' && item.kind)}
          </Text>
        </View>
        {isLoaded ? (
          <Text variant="small" color="muted">
            {t('loadCheck.loaded')}
          </Text>
        ) : (
          <Pill
            label={item.rack ? t('orderItems.rack', { rack: item.rack }) : t('loadCheck.noRack')}
            className="max-w-[40%]"
          />
        )}
      </Touchable>
    </View>
  );
}
