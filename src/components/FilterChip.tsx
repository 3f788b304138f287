import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { layout } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsWide } from './useIsWide';

const APPEARANCES = {
  selected: { className: 'border-inverse bg-inverse', color: 'white' },
  default: { className: 'border-control bg-card', color: 'secondary' },
  tint: { className: 'border-primary-border bg-primary-tint', color: 'info' },
} as const;

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  /** `checkbox` is for a row in which several chips can be selected. */
  role?: 'radio' | 'checkbox';
  count?: number;
  icon?: IconName;
  /** `tint` is for a chip that adds something. */
  variant?: 'default' | 'tint';
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point target, so wrapped rows need no vertical gap. */
export function FilterChip({
  label,
  onPress,
  isSelected,
  role = 'radio',
  count,
  icon,
  variant = 'default',
  accessibilityLabel,
}: FilterChipProps): ReactNode {
  const { className, color } = APPEARANCES[isSelected ? 'selected' : variant];
  const text = count === undefined ? label : `${label} ${count}`;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={accessibilityLabel ?? text}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-full rounded-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${className}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips in a row that scrolls under the screen's gutters, or wraps. A mouse cannot scroll it, so wide screens wrap. */
export function ChipRow({ children, wraps = false }: { children: ReactNode; wraps?: boolean }): ReactNode {
  const isWide = useIsWide();
  if (wraps || isWide) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -layout.gutter, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: layout.gutter, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
