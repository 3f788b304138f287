import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  value: string | number;
  label: string;
  valueColor?: ColorName;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Takes an equal share of its row. */
export function StatTile({
  value,
  label,
  valueColor = 'main',
  isSelected = false,
  onPress,
}: StatTileProps): ReactNode {
  const className = `flex-1 rounded-field border px-3 py-2.5 ${isSelected ? 'border-primary bg-primary' : 'border-control bg-card'}`;
  const content = (
    <>
      <Text
        variant={typeof value === 'number' ? 'figure' : value.length > 10 ? 'strong' : 'title'}
        weight="bold"
        color={isSelected ? 'white' : valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" color={isSelected ? 'white' : 'muted'}>
        {label}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible className={className}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      aria-label={`${label} ${value}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={className}
    >
      {content}
    </Touchable>
  );
}
