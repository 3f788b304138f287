import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import type { Order, User } from '../../domain/records';
import { useSaveMutations } from '../../store/sync/syncHooks';
import { DriverPicker } from '../DriverPicker';

interface AssignDriverSheetProps {
  orders: Order[];
  isVisible: boolean;
  onClose: () => void;
  onAssigned?: () => void;
}

/** Gives all of `orders` one driver, or none. Works offline. */
export function AssignDriverSheet({ orders, onAssigned, ...sheetProps }: AssignDriverSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const driverIds = [...new Set(orders.map(({ driverId }) => driverId))];

  async function assignDriver(driver: User | null) {
    const driverId = driver?.id ?? null;
    const changedOrders = orders.filter((order) => order.driverId !== driverId);
    try {
      await saveMutations(
        changedOrders.map(({ id }) => ({ type: 'order.update', payload: { id, driverId } })),
      );
    } catch (error) {
      showError(error);
      return;
    }
    const count = orders.length;
    showSuccess(
      driver
        ? t('assignment.assigned', { count, name: driver.displayName })
        : t('assignment.unassigned', { count }),
    );
    onAssigned?.();
  }

  return (
    <DriverPicker
      {...sheetProps}
      value={driverIds.length === 1 ? (driverIds[0] ?? null) : null}
      onSelect={assignDriver}
      onClear={driverIds.some(Boolean) ? () => assignDriver(null) : undefined}
    />
  );
}
