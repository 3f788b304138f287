import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ChipRow,
  DateField,
  FilterChip,
  type Option,
  OptionSheet,
} from '../../../components';
import { PAYMENT_METHODS } from '../../../containers/payment/PaymentMethodPicker';
import { type DateRange, getPeriodDates, type Period } from '../../../domain/accounts';
import { hasPermission } from '../../../domain/permissions';
import type { PaymentMethod } from '../../../domain/records';
import { useListUsersQuery } from '../../../store/business/businessEndpoints';
import { useToday } from '../../../store/session/sessionHooks';
import { useFormatDates } from '../useFormatDates';

const PRESETS: Period[] = ['day', 'week', 'month'];
const ALL = 'all';
const OFFICE = 'office';

export interface LedgerFilter extends DateRange {
  method?: PaymentMethod;
  userId?: string;
  isHeld?: false;
}

interface LedgerFiltersProps {
  filter: LedgerFilter;
  onChange: (changes: Partial<LedgerFilter>) => void;
}

function DatesChip({ filter, onChange }: LedgerFiltersProps) {
  const { t } = useTranslation();
  const today = useToday();
  const formatDates = useFormatDates();
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate } = filter;
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <FilterChip icon="calendar-outline" label={formatDates(filter)} onPress={() => setIsOpen(true)} />
      <BottomSheet
        isVisible={isOpen}
        title={t('cash.dates')}
        onClose={handleClose}
        footer={<Button label={t('common.done')} onPress={handleClose} />}
      >
        <ChipRow wraps>
          {PRESETS.map((period) => {
            const dates = getPeriodDates(period, today);
            return (
              <FilterChip
                key={period}
                label={t(`cash.presets.${period}`)}
                isSelected={dates.startDate === startDate && dates.endDate === endDate}
                onPress={() => onChange(dates)}
              />
            );
          })}
        </ChipRow>
        <DateField
          label={t('cash.startDate')}
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
        <DateField
          label={t('cash.endDate')}
          value={endDate}
          onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
        />
      </BottomSheet>
    </>
  );
}

interface OptionChipProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

function OptionChip<Value>(sheetProps: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <FilterChip
        icon="chevron-down"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function LedgerFilters({ filter, onChange }: LedgerFiltersProps): ReactNode {
  const { t } = useTranslation();
  const { data: users = [] } = useListUsersQuery(undefined);
  const collectors = users.filter(({ role }) => hasPermission(role, 'recordPayment'));

  function handleSelectPerson(value: string) {
    if (value === OFFICE) onChange({ userId: undefined, isHeld: false });
    else onChange({ userId: value === ALL ? undefined : value, isHeld: undefined });
  }

  return (
    <ChipRow>
      <DatesChip filter={filter} onChange={onChange} />
      <OptionChip<PaymentMethod | typeof ALL>
        title={t('paymentSheet.method')}
        options={[
          { value: ALL, label: t('cash.allMethods') },
          ...PAYMENT_METHODS.map((value) => ({ value, label: t(`paymentMethods.${value}`) })),
        ]}
        value={filter.method ?? ALL}
        onSelect={(value) => onChange({ method: value === ALL ? undefined : value })}
      />
      <OptionChip
        title={t('cash.person')}
        options={[
          { value: ALL, label: t('cash.everyone') },
          { value: OFFICE, label: t('cash.office') },
          ...collectors.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
        value={filter.userId ?? (filter.isHeld === false ? OFFICE : ALL)}
        onSelect={handleSelectPerson}
      />
    </ChipRow>
  );
}
