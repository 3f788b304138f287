import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { colors } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { type DatePickerProps, PICKER_FORMATS } from './types';

const parseLimit = (date: string | undefined) => (date === undefined ? undefined : moment(date).toDate());

/** The system's picker: a dialog on Android, and a sheet on iOS. */
export function DatePicker({
  isVisible,
  title,
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const date = draftDate ?? (value ? moment(value, PICKER_FORMATS[mode]) : moment()).toDate();
  const pickerProps = {
    mode,
    value: date,
    minimumDate: parseLimit(minimumDate),
    maximumDate: parseLimit(maximumDate),
  };

  function handleSelect(selectedDate: Date) {
    onClose();
    onSelect(moment(selectedDate).format(PICKER_FORMATS[mode]));
  }

  if (Platform.OS === 'android') {
    if (!isVisible) return null;
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        firstDayOfWeek={1}
        onValueChange={(_, selectedDate) => handleSelect(selectedDate)}
        onDismiss={onClose}
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={() => setDraftDate(null)}
      footer={<Button label={t('common.done')} onPress={() => handleSelect(date)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // Both locales have Monday weeks and a 24-hour clock.
          locale={language === 'tr' ? 'tr-TR' : 'en-GB'}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_, selectedDate) => setDraftDate(selectedDate)}
        />
      </View>
    </BottomSheet>
  );
}
