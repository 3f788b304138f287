import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { colors } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { type DatePickerProps, PICKER_FORMATS } from './types';

const parseLimit = (date: string | undefined) => (date === undefined ? undefined : moment(date).toDate());

function getPickerOptions({ mode = 'date', value, minimumDate, maximumDate }: DatePickerProps) {
  let initialValue = value ? moment(value, PICKER_FORMATS[mode]) : moment();
  // iOS shows the nearest allowed day without a change event, so Done would select a day out of range.
  if (minimumDate) initialValue = moment.max(initialValue, moment(minimumDate));
  if (maximumDate) initialValue = moment.min(initialValue, moment(maximumDate));
  return {
    mode,
    value: initialValue.toDate(),
    minimumDate: parseLimit(minimumDate),
    maximumDate: parseLimit(maximumDate),
  };
}

function selectDate({ mode = 'date', onSelect, onClose }: DatePickerProps, date: Date): void {
  onClose();
  onSelect(moment(date).format(PICKER_FORMATS[mode]));
}

/** Opened imperatively: the declarative form resets the user's selection when its parent renders. */
function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { isVisible, mode = 'date' } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_, date) => selectDate(props, date),
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [isVisible, mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const options = getPickerOptions(props);
  const date = draftDate ?? options.value;

  return (
    <BottomSheet
      isVisible={props.isVisible}
      title={props.title}
      onClose={props.onClose}
      onHidden={() => setDraftDate(null)}
      footer={<Button label={t('common.done')} onPress={() => selectDate(props, date)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...options}
          value={date}
          display={options.mode === 'date' ? 'inline' : 'spinner'}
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

/** The system's picker: a dialog on Android, and a sheet on iOS. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
