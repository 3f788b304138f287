import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { colors, fontFamilies, textVariants } from '../theme';
import { resetDoubleTap } from './doubleTap';
import { FieldFrame, type FieldFrameProps, getFieldClassName } from './FieldFrame';
import { IconButton } from './IconButton';
import { Input } from './input/Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A unit after the text, such as "cm". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

const INPUT_STYLE = {
  color: colors.main,
  fontFamily: fontFamilies.regular,
  fontSize: textVariants.body.fontSize,
};

/** With `secureTextEntry`, it adds a button that reveals the text. */
export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  className,
  leading,
  trailing,
  suffix,
  secureTextEntry,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} hidesLabel={hidesLabel} hint={hint} error={error} className={className}>
      <View
        className={`${getFieldClassName(error, isFocused)} ${inputProps.editable === false ? 'opacity-60' : ''}`}
      >
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          secureTextEntry={secureTextEntry && !isRevealed}
          onChangeText={(text) => {
            resetDoubleTap();
            onChangeText(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={INPUT_STYLE}
          className={`min-w-0 flex-1 px-0 py-3 web:outline-none ${inputProps.multiline ? 'min-h-20' : 'min-h-[46px]'}`}
          {...inputProps}
        />
        {!!suffix && (
          <Text variant="small" color="muted">
            {suffix}
          </Text>
        )}
        {trailing}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            variant="plain"
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-3"
          />
        )}
      </View>
    </FieldFrame>
  );
}
