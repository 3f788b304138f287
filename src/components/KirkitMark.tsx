import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../theme';

export function KirkitMark({ size = 36 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={12} fill={colors.primary} />
      <Path d="M24 9.5 38.5 24 24 38.5 9.5 24Z" fill="none" stroke={colors.white} strokeWidth={3.5} />
      <Path d="M24 17.5 30.5 24 24 30.5 17.5 24Z" fill={colors.white} />
    </Svg>
  );
}
