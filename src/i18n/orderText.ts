import type { TFunction } from 'i18next';

/** "#1042", or "Number pending" until the server has assigned one. */
export function formatOrderNumber(t: TFunction, { number }: { number: number | null }): string {
  return number === null ? t('orders.numberPending') : t('orders.number', { number });
}

/** "Order #1042", or "Number pending" until the server has assigned one. */
export function formatOrderTitle(t: TFunction, { number }: { number: number | null }): string {
  return number === null ? t('orders.numberPending') : t('orders.title', { number });
}
