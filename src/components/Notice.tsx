import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'close-circle',
  success: 'checkmark-circle',
} as const;

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface NoticeProps {
  tone?: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  className = '',
}: NoticeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const { isPending, handlePress } = useAsyncPress(() => action?.onPress());

  return (
    <View
      style={{ backgroundColor: colors[background] }}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-field px-3.5 ${className}`}
    >
      <Icon name={icon} color={foreground} />
      {/* An action that leaves the text too little width moves under it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 py-3">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="shrink grow basis-40"
        >
          {!!title && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="small" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable
            actsOnce
            aria-label={action.label}
            aria-busy={isPending}
            onPress={handlePress}
            className={`-my-2.5 ml-auto min-h-11 min-w-11 max-w-full justify-center ${isPending ? 'opacity-40' : ''}`}
          >
            <Text variant="label" weight="bold" color={foreground} className="text-right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
