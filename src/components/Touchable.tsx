import { type ReactNode, useId } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { detectDoubleTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  /** Ignores the second tap of a double tap. */
  actsOnce?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, and feedback on press and hover. */
export function Touchable({
  onPress,
  actsOnce = false,
  className = '',
  ...pressableProps
}: TouchableProps): ReactNode {
  const controlId = useId();

  function handlePress() {
    const isDoubleTap = detectDoubleTap(controlId);
    if (!(actsOnce && isDoubleTap)) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      className={`active:opacity-60 web:hover:brightness-[0.97] ${className}`}
      {...pressableProps}
    />
  );
}
