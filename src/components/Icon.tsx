import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the accessible label. */
export function Icon({ name, size = 20, color = 'main' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
