import type { ReactNode } from 'react';
import { View } from 'react-native';

import { convertToUpperCase } from '../i18n/format';
import { colors, type Tone, tones } from '../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'warning', 'info', 'success'];

const SIZES = {
  small: { className: 'h-8 w-8', variant: 'caption' },
  medium: { className: 'h-10 w-10', variant: 'label' },
  large: { className: 'h-16 w-16', variant: 'figure' },
} as const;

function abbreviateName(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  // Names are Turkish whatever the language of the interface.
  return convertToUpperCase(initials.join(''), 'tr');
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof SIZES }): ReactNode {
  const { foreground, background } = tones[selectTone(name)];
  return (
    <View
      aria-hidden
      style={{ backgroundColor: colors[background] }}
      className={`items-center justify-center rounded-full ${SIZES[size].className}`}
    >
      <Text variant={SIZES[size].variant} weight="bold" color={foreground} maxFontSizeMultiplier={1}>
        {abbreviateName(name)}
      </Text>
    </View>
  );
}
