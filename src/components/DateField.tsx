import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { DatePicker } from './date/DatePicker';
import type { DatePickerProps } from './date/types';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { FieldButton } from './SelectField';

export interface DateFieldProps
  extends FieldFrameProps, Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'> {
  onChange: (value: string) => void;
  /** Makes the value optional: adds a button that removes it. */
  onClear?: () => void;
  placeholder?: string;
}

export function DateField({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClear,
  placeholder,
  ...frameProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = frameProps;
  const valueText = value && mode === 'date' ? formatDate(value, 'withWeekday') : value;

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row items-center">
        <FieldButton
          label={label}
          hidesLabel
          valueText={valueText || undefined}
          placeholder={placeholder ?? t('common.choose')}
          icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          onPress={() => setIsOpen(true)}
          className="flex-1"
        />
        {onClear && !!value && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="icon"
            label={t('common.clearField', { label })}
            onPress={onClear}
            className="-mr-2"
          />
        )}
      </View>
      <DatePicker
        isVisible={isOpen}
        title={label}
        mode={mode}
        value={value || null}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
