import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, shadows, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Appearance {
  fill: ColorName;
  border: ColorName;
  foreground: ColorName;
  icon?: IconName;
}

const APPEARANCES = {
  pending: { fill: 'white', border: 'primary', foreground: 'primary' },
  approximate: { fill: 'white', border: 'warning', foreground: 'warning' },
  current: { fill: 'primary', border: 'white', foreground: 'white' },
  done: { fill: 'success', border: 'white', foreground: 'white', icon: 'checkmark' },
  skipped: { fill: 'warning', border: 'white', foreground: 'white', icon: 'play-skip-forward' },
  removed: { fill: 'muted', border: 'white', foreground: 'white', icon: 'remove' },
  start: { fill: 'inverse', border: 'white', foreground: 'white' },
  plant: { fill: 'inverse', border: 'white', foreground: 'white', icon: 'business' },
  pin: { fill: 'primary', border: 'white', foreground: 'white', icon: 'location' },
  reference: { fill: 'icon', border: 'white', foreground: 'white' },
} satisfies Record<string, Appearance>;

export type MarkerVariant = keyof typeof APPEARANCES;

interface MarkerDotProps {
  variant: MarkerVariant;
  size: number;
  /** Shown by the variants that have no icon. */
  label?: string;
}

/** A point on a map, and the same mark beside its row in a list. */
export function MarkerDot({ variant, size, label }: MarkerDotProps): ReactElement {
  const { fill, border, foreground, icon }: Appearance = APPEARANCES[variant];
  return (
    <View
      style={[
        shadows.control,
        { width: size, height: size, backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
      className="items-center justify-center rounded-full border-2"
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={foreground} />
      ) : (
        <Text variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1}>
          {label}
        </Text>
      )}
    </View>
  );
}
