import type { TFunction } from 'i18next';

import type { OrderModule } from '../domain/records';

/** "#1042", or "Number pending" until the server has assigned one. */
export function formatOrderNumber(t: TFunction, { number }: { number: number | null }): string {
  return number === null ? t('orders.numberPending') : t('orders.number', { number });
}

/** "Order #1042", or "Number pending" until the server has assigned one. */
export function formatOrderTitle(t: TFunction, { number }: { number: number | null }): string {
  return number === null ? t('orders.numberPending') : t('orders.title', { number });
}

/** Upholstery is cleaned on site, so its `pickupDate` is an appointment. */
export function getPickupDateLabel(t: TFunction, module: OrderModule | undefined): string {
  return t(module === 'upholstery' ? 'plant.appointment' : 'orderForm.pickupDate');
}
