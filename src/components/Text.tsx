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

function getTextStyle(variant: TextVariant, color: ColorName, weight?: FontWeight): TextStyle {
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  return {
    ...metrics,
    color: colors[color],
    fontFamily: fontFamilies[weight ?? defaultWeight],
    fontVariant: ['tabular-nums'],
  };
}

export function Text({ variant = 'body', color = 'main', weight, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[getTextStyle(variant, color, weight), style]}
      {...textProps}
    />
  );
}
