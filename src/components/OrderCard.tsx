import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPositiveMoney } from '../domain/money';
import {
  calculateTotalAreaM2,
  countItems,
  getAmountDue,
  getDueDate,
  getRefundDue,
  hasUnmeasuredItems,
  isOrderReady,
  isOrderToReturn,
} from '../domain/orderSummary';
import { listRemainingItems } from '../domain/plant/handOver';
import type { Address, Customer, Order, WithSyncState } from '../domain/records';
import { useFormat } from '../i18n';
import { formatOrderNumber, formatOrderTitle } from '../i18n/orderText';
import type { ColorName } from '../theme';
import { Avatar } from './Avatar';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { needsFullRow } from './needsFullRow';
import { StageBadge } from './StageBadge';
import { SyncStatePill } from './SyncStatePill';
import { Text } from './Text';

interface OrderCardProps {
  order: WithSyncState<Order>;
  customer: Customer | null;
  address: Address | null;
  isSelected?: boolean;
  /** False titles the card with the order's number and date, for a list of one customer's orders. */
  showsCustomer?: boolean;
  /** Set while orders are being selected: the card is then a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

interface StatusText {
  text: string;
  color: ColorName;
}

function useItemSummary(order: Order): string {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  if (order.isOpeningBalance) return t('orders.openingBalance');
  if (order.items.length === 0) return t('orders.noItems');
  const itemCount = t(`orders.itemCount.${order.module}`, { count: countItems(order) });
  const areaM2 = calculateTotalAreaM2(order);
  return areaM2 > 0 ? `${itemCount} · ${formatArea(areaM2)}` : itemCount;
}

function usePaymentStatus(order: Order): StatusText | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [refundDue, amountDue] = [getRefundDue(order), getAmountDue(order)];
  if (isPositiveMoney(refundDue)) {
    return { text: t('orders.refundAmountDue', { amount: formatMoney(refundDue) }), color: 'danger' };
  }
  if (isPositiveMoney(amountDue)) {
    return { text: t('orders.amountDue', { amount: formatMoney(amountDue) }), color: 'warning' };
  }
  if (order.stage === 'cancelled') return null;
  if (hasUnmeasuredItems(order)) return { text: t('orders.notMeasuredYet'), color: 'muted' };
  return isPositiveMoney(order.paid) ? { text: t('orders.paid'), color: 'success' } : null;
}

/** What matters about the order's timing, if anything: to return, partly delivered, overdue, ready or booked. */
function useScheduleStatus(order: Order): StatusText | null {
  const { t } = useTranslation();
  const { formatRelativeDate, getToday } = useFormat();
  const { stage, pickupDate, appointmentTime } = order;
  const dueDate = getDueDate(order);
  if (isOrderToReturn(order)) return { text: t('plant.toReturn'), color: 'warning' };
  const remainingCount = listRemainingItems(order).length;
  if (remainingCount > 0)
    return { text: t('handOver.remainingCount', { count: remainingCount }), color: 'warning' };
  if (dueDate !== null && dueDate < getToday()) {
    return { text: t('orders.overdueSince', { date: formatRelativeDate(dueDate) }), color: 'danger' };
  }
  if (isOrderReady(order)) return { text: t('orders.ready'), color: 'success' };
  if (stage !== 'pickup' || (pickupDate === getToday() && !appointmentTime)) return null;
  return {
    text: [formatRelativeDate(pickupDate), appointmentTime].filter(Boolean).join(', '),
    color: 'secondary',
  };
}

export function OrderCard({
  order,
  customer,
  address,
  isSelected,
  showsCustomer = true,
  isChecked,
  onPress,
  onLongPress,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const itemSummary = useItemSummary(order);
  const paymentStatus = usePaymentStatus(order);
  const scheduleStatus = useScheduleStatus(order);
  const customerName = customer?.name || t('orders.unknownCustomer');
  const title = showsCustomer ? customerName : formatOrderTitle(t, order);
  const isTitleLong = needsFullRow(title);
  const titleText = (
    <Text variant="strong" numberOfLines={3}>
      {title}
    </Text>
  );

  return (
    <Card isSelected={isSelected} isChecked={isChecked} onPress={onPress} onLongPress={onLongPress}>
      <View className="flex-row items-center gap-3">
        {isChecked !== undefined && (
          <View className="h-10 w-10 items-center justify-center">
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isChecked ? 'primary' : 'icon'}
            />
          </View>
        )}
        {showsCustomer && isChecked === undefined && <Avatar name={customerName} />}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          {isTitleLong && <View className="w-full">{titleText}</View>}
          <View className="grow basis-1/2">
            {!isTitleLong && titleText}
            <Text variant="small" color="muted">
              {[
                showsCustomer ? formatOrderNumber(t, order) : formatDate(order.createdAt),
                address?.neighbourhood,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
          <View className="ml-auto items-end gap-0.5">
            <StageBadge stage={order.stage} />
            {scheduleStatus && (
              <Text variant="caption" color={scheduleStatus.color} className="max-w-24 text-right">
                {scheduleStatus.text}
              </Text>
            )}
          </View>
        </View>
      </View>
      <Divider className="my-3" />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full flex-row items-center gap-1.5">
          <Icon name="layers-outline" size={14} color="muted" />
          <Text variant="caption" weight="regular" color="secondary" className="shrink">
            {itemSummary}
          </Text>
        </View>
        <View className="min-h-[22px] max-w-full grow flex-row flex-wrap content-center items-center justify-end gap-x-2">
          {paymentStatus && (
            <Text variant="caption" weight="semibold" color={paymentStatus.color}>
              {paymentStatus.text}
            </Text>
          )}
          {isPositiveMoney(order.total) && (
            <Text variant="strong" weight="bold" color={order.stage === 'cancelled' ? 'muted' : 'main'}>
              {formatMoney(order.total)}
            </Text>
          )}
        </View>
      </View>
      <SyncStatePill syncState={order.syncState} />
    </Card>
  );
}
