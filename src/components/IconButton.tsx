import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ColorName, colors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessible label. Include `badgeCount` in it: the badge itself is not announced. */
  label: string;
  onPress: () => unknown;
  variant?: 'outline' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color = 'main',
  badgeCount = 0,
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactNode {
  const { isPending, handlePress } = useAsyncPress(onPress);
  const variantClassName = variant === 'outline' ? 'border border-control bg-card' : '';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={variant === 'outline' ? 20 : 24} color={color} />
      )}
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full border-2 border-white bg-danger px-1">
          <Text variant="caption" weight="bold" color="white" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
