import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DatePicker, useToast } from '../../../components';
import type { LocalDate } from '../../../domain/dates';
import { canHandOver } from '../../../domain/plant/handOver';
import { isStageFinished } from '../../../domain/stages';
import { useFormat } from '../../../i18n';
import { useToday } from '../../../store/session/sessionHooks';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import type { BulkActionProps } from './bulkAction';

export function DeliveryDateAction({ orders, onDone }: BulkActionProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const today = useToday();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function setDeliveryDate(deliveryDate: LocalDate): Promise<void> {
    const changedOrders = orders.filter(
      (order) => (!isStageFinished(order.stage) || canHandOver(order)) && order.pickupDate <= deliveryDate,
    );
    if (changedOrders.length === 0) return showError(t('bulk.noDateToSet'));
    await saveMutations(
      changedOrders.map(({ id }) => ({ type: 'order.update', payload: { id, deliveryDate } })),
    );
    const skippedCount = orders.length - changedOrders.length;
    const result = t('bulk.dateSet', { count: changedOrders.length, date: formatRelativeDate(deliveryDate) });
    showSuccess(skippedCount > 0 ? `${result}. ${t('bulk.skipped', { count: skippedCount })}` : result);
    onDone();
  }

  return (
    <>
      <Button
        label={t('bulk.setDeliveryDate')}
        variant="secondary"
        isDisabled={orders.length === 0}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        isVisible={isPickerVisible}
        title={t('orderForm.deliveryDate')}
        value={null}
        minimumDate={today}
        onSelect={(date) => setDeliveryDate(date).catch(showError)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
