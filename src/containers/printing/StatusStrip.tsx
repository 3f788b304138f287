import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components';
import { colors, type Tone, tones } from '../../theme';

interface StatusStripProps {
  icon: IconName;
  label: string;
  tone: Tone;
  onPress: () => void;
  /** A control at the end of the strip. */
  children: ReactNode;
}

/** A full-width row above the current screen, which does not block it as a sheet would. */
export function StatusStrip({ icon, label, tone, onPress, children }: StatusStripProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={{ backgroundColor: colors[background] }}
      className="flex-row items-center pr-2"
    >
      <Touchable
        actsOnce
        aria-label={label}
        onPress={onPress}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-1 pl-5"
      >
        <Icon name={icon} color={foreground} />
        <Text variant="label" color={foreground} className="flex-1">
          {label}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}
