import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Pill({ label, tone = 'neutral', icon, className = '' }: PillProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{ backgroundColor: colors[background] }}
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
