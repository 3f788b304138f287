import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, DatePicker, FilterChip } from '../components';
import { addDays, type LocalDate } from '../domain/dates';
import { useFormat } from '../i18n';

const DAY_OFFSETS = [0, 1, 2];

interface DateChipsProps {
  /** The title of the calendar. */
  title: string;
  /** The first of the three days on offer. */
  firstDate: LocalDate;
  minimumDate?: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateChips({ title, firstDate, minimumDate, value, onChange }: DateChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const nextDates = DAY_OFFSETS.map((offset) => addDays(firstDate, offset));
  // A date from the calendar replaces the last chip, so that it is visible without scrolling.
  const dates = nextDates.includes(value) ? nextDates : [...nextDates.slice(0, -1), value].sort();

  return (
    <>
      <ChipRow>
        {dates.map((date) => (
          <FilterChip
            key={date}
            label={formatRelativeDate(date, nextDates.includes(date) ? 'weekdayDay' : undefined)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <FilterChip icon="calendar-outline" label={t('common.other')} onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      <DatePicker
        isVisible={isPickerOpen}
        title={title}
        value={value}
        minimumDate={minimumDate}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
