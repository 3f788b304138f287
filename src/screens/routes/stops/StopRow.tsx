import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill, Text, Touchable } from '../../../components';
import { getVisitDate, isStopPending, isStopPlaced, type Stop } from '../../../domain/routes/stops';
import { useFormat } from '../../../i18n';
import { describeTask, formatItemCount, getStopName, joinDetails } from './routeText';

interface StopRowProps {
  stop: Stop;
  leading?: ReactNode;
  /** Buttons in place of the amount. */
  trailing?: ReactNode;
  /** Replaces the neighbourhood and item count. */
  subtitle?: string;
  onPress: () => void;
}

/** The facts that only some pending stops have. Renders nothing when there is none. */
export function StopFlags({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, getToday } = useFormat();
  const visitDate = getVisitDate(stop);
  const appointmentTime = stop.kind === 'pickup' && stop.order.appointmentTime;
  const flags = [
    !stop.isSeen && <Pill key="unseen" tone="accent" icon="eye-off-outline" label={t('stops.notSeen')} />,
    !!visitDate && visitDate < getToday() && (
      <Pill
        key="overdue"
        tone="danger"
        label={t('orders.overdueSince', { date: formatRelativeDate(visitDate) })}
      />
    ),
    !!appointmentTime && <Pill key="time" icon="time-outline" label={appointmentTime} />,
    !!stop.address?.isApproximate && (
      <Pill key="approximate" tone="warning" label={t('locations.approximate')} />
    ),
  ].filter(Boolean);
  return flags.length > 0 && <View className="mt-1 flex-row flex-wrap gap-1.5">{flags}</View>;
}

export function StopRow({ stop, leading, trailing, subtitle, onPress }: StopRowProps): ReactNode {
  const { t } = useTranslation();
  const task = describeTask(t, useFormat(), stop);
  const addressSummary = (isStopPlaced(stop) && stop.address?.neighbourhood) || stop.address?.text;
  const details =
    stop.status === 'pending'
      ? joinDetails(addressSummary, formatItemCount(t, stop))
      : joinDetails(t(`stops.statuses.${stop.status}`), stop.skipReason);

  return (
    <View className="flex-row items-center">
      <Touchable onPress={onPress} className="min-h-14 flex-1 flex-row items-center gap-3 py-3">
        {leading}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="strong" color={isStopPending(stop) ? 'main' : 'muted'} className="shrink">
              {getStopName(t, stop)}
            </Text>
            {isStopPending(stop) && !trailing && (
              <Text variant="label" weight="bold" color={task.color}>
                {task.text}
              </Text>
            )}
          </View>
          <Text variant="small" color={stop.status === 'skipped' ? 'warning' : 'muted'}>
            {subtitle ?? details}
          </Text>
          {isStopPending(stop) && <StopFlags stop={stop} />}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
