import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  onPress,
  role = 'radio',
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2.5"
    >
      {leading}
      <View className="flex-1">
        <Text weight={isSelected ? 'semibold' : 'medium'}>{label}</Text>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'icon'}
      />
    </Touchable>
  );
}

interface OptionSheetProps<Value> extends Pick<
  BottomSheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose' | 'footer'
> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => unknown;
}

/** Chooses one option, and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(selectedValue: Value) {
    // The rows can still be tapped during the closing animation.
    if (!sheetProps.isVisible) return;
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionRow
            key={String(optionValue)}
            {...option}
            isSelected={optionValue === value}
            onPress={() => handleSelect(optionValue)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
