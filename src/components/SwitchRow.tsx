import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** `inset` stands alone on a grey tile; `plain` is a row of a `ListCard`. */
  variant?: 'plain' | 'inset';
  isDisabled?: boolean;
}

/** The whole row is the switch, so the target is the full width. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  variant = 'plain',
  isDisabled = false,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`min-h-14 flex-row items-center gap-3 py-2.5 ${variant === 'inset' ? 'rounded-field bg-inset px-4' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View className="flex-1">
        <Text variant={variant === 'inset' ? 'label' : 'strong'}>{label}</Text>
        {!!description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`h-7 w-12 rounded-full p-0.5 ${value ? 'items-end bg-success' : 'items-start bg-border-field'}`}
      >
        <View style={shadows.control} className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
