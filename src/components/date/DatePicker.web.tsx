import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { colors, fontFamilies, radii, textVariants } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Calendar } from './Calendar';
import type { DatePickerProps } from './types';

const TIME_INPUT_STYLE = {
  padding: 12,
  border: `1px solid ${colors.borderField}`,
  borderRadius: radii.field,
  color: colors.main,
  fontFamily: fontFamilies.semibold,
  fontSize: textVariants.figure.fontSize,
};

/** A calendar in the app's language, or the browser's time input. */
export function DatePicker({
  isVisible,
  title,
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { getToday } = useFormat();

  function handleSelect(selectedValue: string) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {mode === 'date' ? (
        <Calendar
          value={value}
          today={getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
        />
      ) : (
        <TimeInput title={title} value={value} onSelect={handleSelect} />
      )}
    </BottomSheet>
  );
}

function TimeInput({
  title,
  value,
  onSelect,
}: Pick<DatePickerProps, 'title' | 'value' | 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(value ?? '');
  return (
    <>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={TIME_INPUT_STYLE}
      />
      <Button label={t('common.done')} isDisabled={time === ''} onPress={() => onSelect(time)} />
    </>
  );
}
