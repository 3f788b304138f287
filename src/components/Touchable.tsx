import { type KeyboardEvent, type ReactNode, useId } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { detectDoubleTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  /** Ignores the second tap of a double tap. */
  actsOnce?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const FOCUS_CLASS_NAME =
  'web:focus-visible:outline web:focus-visible:outline-2 web:focus-visible:outline-offset-2 web:focus-visible:outline-primary';

/** The base of every control: a button role, and feedback on press, hover and keyboard focus. */
export function Touchable({
  onPress,
  role = 'button',
  actsOnce = false,
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  const controlId = useId();

  function handlePress() {
    const isDoubleTap = detectDoubleTap(controlId);
    if (!(actsOnce && isDoubleTap)) onPress();
  }

  // react-native-web maps Space to a press only for the button role.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat && !pressableProps.disabled) handlePress();
  }

  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: handleKeyDown })}
      onPress={handlePress}
      className={`active:opacity-60 web:hover:brightness-[0.97] ${FOCUS_CLASS_NAME} ${className}`}
      {...pressableProps}
    />
  );
}
