import type { ReactNode } from 'react';

import { shadows } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function FloatingButton({ label, onPress, icon = 'add' }: FloatingButtonProps): ReactNode {
  return (
    <Touchable
      actsOnce
      aria-label={label}
      onPress={onPress}
      style={shadows.floating}
      className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary"
    >
      <Icon name={icon} size={28} color="white" />
    </Touchable>
  );
}
