import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, fontFamilies, textVariants } from '../theme';
import { resetDoubleTap } from './doubleTap';
import { Input } from './input/Input';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

const MAX_LENGTH = 20;
const MAX_DISPLAY_LENGTH = 8;

export interface MoneyFieldProps extends TextFieldProps {
  /** `large` is the centred figure of a payment sheet, with `hint` above it. */
  size?: 'regular' | 'large';
}

/**
 * Holds the amount as typed; read it with `parseTypedAmount`, and fill it with `formatAmountInput`.
 * It has no mask, because a number mask would turn "50" into "0,50".
 */
export function MoneyField({ size = 'regular', ...fieldProps }: MoneyFieldProps): ReactNode {
  const amountProps = {
    inputMode: 'decimal',
    placeholder: '0',
    maxLength: MAX_LENGTH,
    selectTextOnFocus: true,
    ...fieldProps,
  } as const;
  if (size === 'large') return <LargeMoneyField {...amountProps} />;
  return <TextField leading={<Text color="muted">₺</Text>} {...amountProps} />;
}

function LargeMoneyField({ label, hint, error, onChangeText, ...inputProps }: TextFieldProps): ReactNode {
  const variant = inputProps.value.length > MAX_DISPLAY_LENGTH ? 'hero' : 'display';
  const { fontSize, letterSpacing } = textVariants[variant];
  return (
    <View className="items-center gap-1">
      <Text variant="small" color="muted">
        {hint ?? label}
      </Text>
      <View
        className={`min-h-14 max-w-full flex-row items-center border-b-2 pl-2 ${error ? 'border-danger' : 'border-primary'}`}
      >
        <Text aria-hidden variant={variant} allowFontScaling={false}>
          ₺
        </Text>
        <View className="shrink justify-center">
          {/* An input does not size to its text in a browser, so this invisible copy sets the width. */}
          <Text
            aria-hidden
            variant={variant}
            allowFontScaling={false}
            numberOfLines={1}
            className="min-w-11 pr-2 opacity-0"
          >
            {inputProps.value || inputProps.placeholder}
          </Text>
          <Input
            aria-label={label}
            allowFontScaling={false}
            placeholderTextColor={colors.muted}
            onChangeText={(text) => {
              resetDoubleTap();
              onChangeText(text);
            }}
            {...inputProps}
            style={{
              fontSize,
              letterSpacing,
              color: colors.main,
              fontFamily: fontFamilies.bold,
              fontVariant: ['tabular-nums'],
            }}
            className="absolute h-full w-full p-0 web:outline-none"
          />
        </View>
      </View>
      {!!error && (
        <Text role="alert" aria-live="polite" variant="label" color="danger" className="text-center">
          {error}
        </Text>
      )}
    </View>
  );
}
