import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, useToast } from '../../components';
import type { LocalDate } from '../../domain/dates';
import { buildDateMutations, type OrderDateField } from '../../domain/orderDates';
import type { Order } from '../../domain/records';
import { useFormat } from '../../i18n';
import { getPickupDateLabel } from '../../i18n/orderText';
import { useToday } from '../../store/session/sessionHooks';
import { useSaveMutations } from '../../store/sync/syncHooks';

interface OrderDatePickerProps {
  orders: Order[];
  field: OrderDateField;
  isVisible: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

/** Sets one date on those of `orders` that can take it, and reports how many it skipped. */
export function OrderDatePicker({ orders, field, onSaved, ...pickerProps }: OrderDatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const today = useToday();
  const onlyOrder = orders.length === 1 ? orders[0] : undefined;

  async function saveDate(date: LocalDate): Promise<void> {
    const mutations = orders.flatMap((order) => buildDateMutations(order, field, date));
    if (mutations.length === 0) return showError(t(`orderDates.${field}.refused`));
    await saveMutations(mutations);
    const skippedCount = orders.length - mutations.length;
    const result = t(`orderDates.${field}.saved`, {
      count: mutations.length,
      date: formatRelativeDate(date),
    });
    showSuccess(skippedCount > 0 ? `${result}. ${t('bulk.skipped', { count: skippedCount })}` : result);
    onSaved?.();
  }

  return (
    <DatePicker
      {...pickerProps}
      title={field === 'pickupDate' ? getPickupDateLabel(t, orders[0]?.module) : t('orderForm.deliveryDate')}
      value={onlyOrder?.[field] ?? null}
      minimumDate={today}
      onSelect={(date) => saveDate(date).catch(showError)}
    />
  );
}
