import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow, DatePicker, FilterChip, SectionLabel } from '../../../components';
import { addDays } from '../../../domain/dates';
import { useFormat } from '../../../i18n';
import { useToday } from '../../../store/session/sessionHooks';
import { type OrderFieldProps, setOrderValues } from './orderForm';

const DAY_OFFSETS = [0, 1, 2];

export function PickupDateField({ form, values: { pickupDate } }: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nextDates = DAY_OFFSETS.map((offset) => addDays(today, offset));
  // A date from the calendar replaces the last chip, so that it is visible without scrolling.
  const dates = nextDates.includes(pickupDate) ? nextDates : [...nextDates.slice(0, -1), pickupDate].sort();
  const handleSelect = (date: string) => setOrderValues(form, { pickupDate: date });

  return (
    <View className="mt-1 gap-1">
      <SectionLabel label={t('orderForm.pickupDate')} />
      <ChipRow>
        {dates.map((date) => (
          <FilterChip
            key={date}
            label={formatRelativeDate(date, nextDates.includes(date) ? 'weekdayDay' : undefined)}
            isSelected={date === pickupDate}
            onPress={() => handleSelect(date)}
          />
        ))}
        <FilterChip icon="calendar-outline" label={t('common.other')} onPress={() => setIsPickerOpen(true)} />
      </ChipRow>
      <DatePicker
        isVisible={isPickerOpen}
        title={t('orderForm.pickupDate')}
        value={pickupDate}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
