import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushLocalData, pressControl } from './interactions';

/** Chooses `date` (YYYY-MM-DD) in the platform's open date picker. */
export async function pickDate(date: string) {
  const pickedDate = new Date(`${date}T12:00:00`);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, pickedDate));
    await flushLocalData();
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate);
    await pressControl('Done');
  }
}
