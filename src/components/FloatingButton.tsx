import type { ReactNode } from 'react';

import { shadows } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsWide } from './useIsWide';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** On wide screens it is a labelled button, which `Screen` puts under the list, where it covers no row. */
export function FloatingButton({ label, onPress, icon = 'add' }: FloatingButtonProps): ReactNode {
  if (useIsWide()) return <Button label={label} icon={icon} onPress={onPress} />;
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
