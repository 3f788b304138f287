import { type ComponentType, lazy, type ReactNode, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Skeleton, Text, Touchable } from '../../../components';
import type { Period, RevenueBucket } from '../../../domain/accounts';
import { useFormat } from '../../../i18n';
import type { BarsProps } from './Bars';
import { formatHour } from './figures';

const BARS_HEIGHT = 112;
const LABEL_INTERVALS: Record<Period, number> = { day: 4, week: 1, month: 5 };

// In a browser this is a download. If it fails, the labels and figures still work without the bars.
const Bars = lazy<ComponentType<BarsProps>>(() =>
  import('./Bars').then(
    (module) => ({ default: module.Bars }),
    () => ({ default: () => null }),
  ),
);

interface RevenueChartProps {
  period: Period;
  buckets: RevenueBucket[];
  onOpen: (bucket: RevenueBucket) => void;
}

/** Tapping a bar shows its figure, and tapping that figure lists its payments. The highest bar starts selected. */
export function RevenueChart({ period, buckets, onOpen }: RevenueChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [width, setWidth] = useState(0);
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const values = buckets.map(({ collectedAmount }) => Math.max(Number(collectedAmount), 0));
  const maxValue = Math.max(...values);
  const selectedIndex = tappedIndex ?? values.indexOf(maxValue);
  const selectedBucket = buckets[selectedIndex];
  const columnWidth = width / buckets.length;

  function describeBucket({ date, hour, collectedAmount }: RevenueBucket) {
    const name =
      hour === null ? formatDate(date, period === 'week' ? 'weekdayDay' : 'short') : formatHour(hour);
    return `${name} · ${formatMoney(collectedAmount, { isCompact: true })}`;
  }

  function getAxisLabel({ date, hour }: RevenueBucket, index: number) {
    return period === 'week' ? formatDate(date, 'weekday') : String(hour ?? index + 1);
  }

  return (
    <View
      role="group"
      aria-label={t('revenue.chart')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View className="min-h-11 flex-row">
        <View style={{ flexGrow: selectedIndex }} />
        {selectedBucket && (maxValue > 0 || tappedIndex !== null) && (
          <Touchable onPress={() => onOpen(selectedBucket)} className="flex-row items-center gap-0.5">
            <Text variant="label">{describeBucket(selectedBucket)}</Text>
            <Icon name="chevron-forward" size={14} color="muted" />
          </Touchable>
        )}
        <View style={{ flexGrow: buckets.length - 1 - selectedIndex }} />
      </View>
      <View style={{ height: BARS_HEIGHT }}>
        <View aria-hidden style={{ pointerEvents: 'none' }} className="absolute inset-0 overflow-hidden">
          <Suspense fallback={<Skeleton height={BARS_HEIGHT} />}>
            {width > 0 && (
              <Bars
                heightShares={values.map((value) => value / (maxValue || 1))}
                selectedIndex={selectedIndex}
                width={width}
                height={BARS_HEIGHT}
              />
            )}
          </Suspense>
        </View>
        <View role="radiogroup" className="flex-1 flex-row">
          {buckets.map((bucket, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={describeBucket(bucket)}
              onPress={() => setTappedIndex(index)}
              className="flex-1"
            />
          ))}
        </View>
      </View>
      <View aria-hidden className="mt-1.5 h-5">
        {buckets.map(
          (bucket, index) =>
            index % LABEL_INTERVALS[period] === 0 && (
              <Text
                key={index}
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={1.2}
                style={{ left: (index + 0.5) * columnWidth }}
                className="absolute -ml-5 w-10 text-center"
              >
                {getAxisLabel(bucket, index)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}
