import { type ReactNode, Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import {
  type ColorName,
  colors,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  textVariants,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  /** Layout and alignment only: size, weight and colour come from the props above. */
  className?: string;
}

/** Inter's tabular figures also widen the hyphen, which would split a word such as "e-mail". */
function hasHyphenatedWord(children: TextProps['children']): boolean {
  return Children.toArray(children).some((child) => typeof child === 'string' && /\S-\S/.test(child));
}

export function Text({
  variant = 'body',
  color = 'main',
  weight,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  const textStyle: TextStyle = {
    ...metrics,
    color: colors[color],
    fontFamily: fontFamilies[weight ?? defaultWeight],
    fontVariant: [hasHyphenatedWord(textProps.children) ? 'proportional-nums' : 'tabular-nums'],
  };
  return <NativeText maxFontSizeMultiplier={1.6} style={[textStyle, style]} {...textProps} />;
}
