import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ColorName, colors } from '../theme';
import { useDefaultButton } from './form/defaultButton';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'white' },
  dark: { className: 'bg-inverse', color: 'white' },
  secondary: { className: 'border border-field bg-card', color: 'main' },
  tint: { className: 'bg-primary-tint', color: 'info' },
  success: { className: 'bg-success-tint', color: 'success' },
  danger: { className: 'bg-danger', color: 'white' },
  text: { className: '', color: 'primary' },
  dangerText: { className: '', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  /** The visible text, and the accessible label unless `accessibilityLabel` is given. */
  label: string;
  /** A returned promise shows a spinner until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const { isPending, handlePress } = useAsyncPress(onPress);
  useDefaultButton(handlePress, variant === 'primary' && !isDisabled && !isLoading);
  const isBusy = isPending || isLoading;
  const { className: variantClassName, color } = VARIANTS[variant];
  const sizeClassName = size === 'large' ? 'min-h-[52px] px-4' : 'min-h-11 px-3';

  return (
    <Touchable
      actsOnce
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      className={`items-center justify-center rounded-field py-1 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      <View className={`max-w-full flex-row items-center gap-1.5 ${isBusy ? 'opacity-0' : ''}`}>
        {icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />}
        <Text variant={size === 'large' ? 'strong' : 'label'} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} className="absolute" />}
    </Touchable>
  );
}
