import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string | number> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={accessibilityLabel}
      className="flex-row rounded-field bg-border-control/60 px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 px-0.5 py-1"
          >
            <View
              style={isSelected ? shadows.control : undefined}
              className={`grow flex-row items-center justify-center gap-1 rounded-lg px-1 ${isSelected ? 'bg-card' : ''}`}
            >
              <Text variant="label" color={isSelected ? 'main' : 'secondary'} className="shrink text-center">
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="small" color="secondary">
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
