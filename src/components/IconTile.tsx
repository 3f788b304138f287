import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, tones } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{ backgroundColor: colors[background] }}
      className="h-9 w-9 items-center justify-center rounded-field"
    >
      <Icon name={icon} size={18} color={foreground} />
    </View>
  );
}
