import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type DatePickerProps, PICKER_FORMATS } from './types';

const WEEK_LENGTH = 7;
const WEEK_COUNT = 6;
const CELL_STYLE = { width: `${100 / WEEK_LENGTH}%` } as const;

type CalendarProps = Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate' | 'onSelect'> & {
  today: string;
};

function listGridDates(dateInMonth: string): string[] {
  const firstMonday = moment(dateInMonth).startOf('month').startOf('isoWeek');
  return Array.from({ length: WEEK_LENGTH * WEEK_COUNT }, (_, index) =>
    firstMonday.clone().add(index, 'days').format(PICKER_FORMATS.date),
  );
}

export function Calendar({ value, today, minimumDate, maximumDate, onSelect }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [visibleDate, setVisibleDate] = useState(value ?? today);
  const dates = listGridDates(visibleDate);
  const moveMonth = (offset: number) =>
    setVisibleDate(moment(visibleDate).add(offset, 'months').format(PICKER_FORMATS.date));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {formatDate(visibleDate, 'month')}
        </Text>
        <IconButton icon="chevron-back" label={t('common.previousMonth')} onPress={() => moveMonth(-1)} />
        <IconButton icon="chevron-forward" label={t('common.nextMonth')} onPress={() => moveMonth(1)} />
      </View>
      <View className="flex-row flex-wrap">
        {dates.slice(0, WEEK_LENGTH).map((date) => (
          <Text
            key={`weekday-${date}`}
            variant="caption"
            color="muted"
            style={CELL_STYLE}
            className="py-2 text-center"
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
        {dates.map((date) => {
          const isSelected = date === value;
          const isDisabled = date < (minimumDate ?? date) || date > (maximumDate ?? date);
          const color = moment(date).isSame(visibleDate, 'month') ? 'main' : 'muted';
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'long')}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onSelect(date)}
              style={CELL_STYLE}
              className={`items-center ${isDisabled ? 'opacity-30' : ''}`}
            >
              <View
                className={`h-11 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-inverse' : ''} ${date === today ? 'border border-primary' : ''}`}
              >
                <Text weight={color === 'main' ? 'medium' : 'regular'} color={isSelected ? 'white' : color}>
                  {moment(date).date()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
