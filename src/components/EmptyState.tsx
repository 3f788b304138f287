import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { colors, type Tone, tones } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

export function EmptyState({ icon, title, message, tone = 'info', action }: EmptyStateProps): ReactNode {
  const { foreground, background } = tones[tone];
  // Under a list's filters, the illustration would push the button off a small phone's screen.
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT && !!action;
  return (
    <View className={`grow items-center justify-center gap-2 ${isCompact ? 'py-3' : 'px-5 py-8'}`}>
      {!isCompact && (
        <View className="mb-3 h-24 w-24 items-center justify-center">
          <View
            style={{ borderColor: colors[background] }}
            className="absolute h-20 w-20 rotate-45 rounded-sheet border-2"
          />
          <View
            style={{ backgroundColor: colors[background] }}
            className="absolute h-16 w-16 rotate-45 rounded-card"
          />
          <View>
            <Icon name={icon} size={30} color={foreground} />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="secondary" className="max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-3 min-w-44" />}
    </View>
  );
}
