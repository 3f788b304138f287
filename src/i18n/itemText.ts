import type { TFunction } from 'i18next';

import type { OrderItem } from '../domain/records';

/** "Ready · Rack B4", "Loaded" or "Received". The rack is kept, but shown only while the item lies on it. */
export function formatItemStatus(t: TFunction, { status, rack }: Pick<OrderItem, 'status' | 'rack'>): string {
  const statusText = t(`itemStatuses.${status}`);
  const isOnRack = rack !== '' && (status === 'received' || status === 'ready');
  return isOnRack ? `${statusText} · ${t('orderItems.rack', { rack })}` : statusText;
}

/** "200 × 300 cm", "2 pieces" or "Not measured". */
export function formatItemSize(
  t: TFunction,
  { pricing, pieces, widthCm, lengthCm }: Pick<OrderItem, 'pricing' | 'pieces' | 'widthCm' | 'lengthCm'>,
): string {
  if (pricing === 'perPiece') return t('orderItems.pieceCount', { count: pieces ?? 0 });
  return widthCm ? t('orderItems.size', { width: widthCm, length: lengthCm }) : t('orderItems.notMeasured');
}
