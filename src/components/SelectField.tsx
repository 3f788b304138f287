import { type ReactNode, useState } from 'react';

import { FieldFrame, type FieldFrameProps, getFieldClassName } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { type Option, OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FieldButtonProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({
  valueText,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: FieldButtonProps): ReactNode {
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={[label, valueText ?? placeholder].filter(Boolean).join(', ')}
        onPress={onPress}
        className={getFieldClassName(error)}
      >
        <Text color={valueText ? 'main' : 'muted'} className="flex-1 py-2">
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

export interface SelectFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
