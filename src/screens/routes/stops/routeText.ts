import type { TFunction } from 'i18next';

import { getUncollectedAmount } from '../../../domain/collection';
import { isPositiveMoney } from '../../../domain/money';
import { countItems, hasUnmeasuredItems } from '../../../domain/orderSummary';
import type { Route } from '../../../domain/routes/route';
import { listUndeliveredItems } from '../../../domain/routes/routeMutations';
import { estimateRoute, listNumberedStops, type RouteEnds, type Stop } from '../../../domain/routes/stops';
import type { Formatter } from '../../../i18n';
import { formatDistance } from '../../../i18n/distances';
import type { ColorName } from '../../../theme';

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function getStopName(t: TFunction, { customer }: Stop): string {
  return customer?.name || t('orders.unknownCustomer');
}

/** Counts the items to pick up, or those that the customer has yet to receive. */
export function formatItemCount(t: TFunction, { order }: Stop): string | null {
  const count = countItems({ items: listUndeliveredItems(order) });
  return count > 0 ? t(`orders.itemCount.${order.module}`, { count }) : null;
}

/** What happens at the door: a pickup, a return, or a delivery with the amount to collect. */
export function describeTask(
  t: TFunction,
  format: Formatter,
  { kind, order }: Stop,
): { text: string; color: ColorName; isAmount?: true } {
  if (kind === 'pickup') return { text: t('routes.types.pickup'), color: 'info' };
  if (order.stage === 'cancelled') return { text: t('stops.return'), color: 'danger' };
  if (hasUnmeasuredItems(order)) return { text: t('orderItems.notMeasured'), color: 'warning' };
  const amount = getUncollectedAmount(order);
  if (!isPositiveMoney(amount)) return { text: t('orders.paid'), color: 'success' };
  return { text: format.formatMoney(amount), color: 'main', isAmount: true };
}

export function formatRouteTitle(t: TFunction, { type, tripNumber }: Route): string {
  return joinDetails(t(`routes.titles.${type}`), tripNumber > 1 && t('routes.trip', { number: tripNumber }));
}

/** "6 stops · about 14 km". */
export function summarizeStops(
  t: TFunction,
  format: Formatter,
  stops: readonly Stop[],
  ends: RouteEnds,
): string {
  const numberedStops = listNumberedStops(stops);
  const { distanceM } = estimateRoute(numberedStops, ends);
  return joinDetails(
    t('routes.stopCount', { count: numberedStops.length }),
    distanceM > 0 && t('routes.about', { value: formatDistance(distanceM, format.language) }),
  );
}
