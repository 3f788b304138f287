import type { ComponentType, ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';

import { DateField, type DateFieldProps } from '../DateField';
import { FieldFrame, type FieldFrameProps } from '../FieldFrame';
import { MoneyField, type MoneyFieldProps } from '../MoneyField';
import { PhoneField } from '../PhoneField';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { SelectField, type SelectFieldProps } from '../SelectField';
import { Stepper, type StepperProps } from '../Stepper';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';
import { usePressDefaultButton } from './defaultButton';
import { useFieldFocus } from './useFieldFocus';

interface Binding<Values extends FieldValues, Output> {
  /** The result of `useForm`. */
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface TextBinding<Values extends FieldValues, Output> extends Binding<Values, Output> {
  /** The field that the return key focuses. */
  nextName?: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

function bindTextField<Props extends TextFieldProps>(Field: ComponentType<TextFieldProps>) {
  return function BoundTextField<Values extends FieldValues, Output>({
    form,
    name,
    nextName,
    ...fieldProps
  }: TextBinding<Values, Output> & Unbound<TextFieldProps> & Partial<Omit<Props, keyof TextFieldProps>>) {
    const {
      field: { ref, value, onChange, onBlur },
      fieldState,
    } = useController({ control: form.control, name });
    const { inputRef, focusField } = useFieldFocus(form.control, name, ref);
    const pressDefaultButton = usePressDefaultButton();

    function getReturnKeyProps(): Partial<TextFieldProps> {
      if (nextName)
        return {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => focusField(nextName),
        };
      if (fieldProps.multiline) return { returnKeyType: 'default' };
      // A phone's Done key is how its keyboard is closed, so there it must not save.
      if (Platform.OS !== 'web') return { returnKeyType: 'done' };
      return { returnKeyType: 'go', submitBehavior: 'submit', onSubmitEditing: pressDefaultButton };
    }

    return (
      <Field
        ref={inputRef}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...getReturnKeyProps()}
        {...fieldProps}
      />
    );
  };
}

export const FormTextField = bindTextField(TextField);
export const FormPhoneField = bindTextField(PhoneField);
export const FormMoneyField = bindTextField<MoneyFieldProps>(MoneyField);

export function FormDateField<Values extends FieldValues, Output>({
  form,
  name,
  isOptional = false,
  ...fieldProps
}: Binding<Values, Output> & Unbound<DateFieldProps> & { isOptional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output, Value>({
  form,
  name,
  ...fieldProps
}: Binding<Values, Output> & Unbound<SelectFieldProps<Value>>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <SelectField<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormSegmentedControl<Values extends FieldValues, Output, Value extends string | number>({
  form,
  name,
  options,
  ...frameProps
}: Binding<Values, Output> &
  Unbound<FieldFrameProps> &
  Pick<SegmentedControlProps<Value>, 'options'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame error={fieldState.error?.message} {...frameProps}>
      <SegmentedControl<Value>
        accessibilityLabel={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  form,
  name,
  ...rowProps
}: Binding<Values, Output> & Unbound<SwitchRowProps>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

export function FormStepper<Values extends FieldValues, Output>({
  form,
  name,
  ...stepperProps
}: Binding<Values, Output> & Unbound<StepperProps>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <Stepper value={field.value} onChange={field.onChange} {...stepperProps} />;
}
