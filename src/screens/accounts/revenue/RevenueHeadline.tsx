import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Pill, Text, Touchable } from '../../../components';
import { calculateChangePercent, type DateRange, type RevenueReport } from '../../../domain/accounts';
import { addDays, type LocalDate } from '../../../domain/dates';
import { useFormat } from '../../../i18n';
import { useToday } from '../../../store/session/sessionHooks';
import { HeadlineAmount } from '../HeadlineAmount';
import { useFormatDates } from '../useFormatDates';

interface RevenueHeadlineProps {
  dates: DateRange;
  /** Undefined while it loads. */
  report: RevenueReport | undefined;
  onChangeDate: (date: LocalDate) => void;
  onOpen: () => void;
}

function ChangePill({ report, isRunning }: { report: RevenueReport; isRunning: boolean }) {
  const { t } = useTranslation();
  const change = calculateChangePercent(report.collectedAmount, report.comparableCollectedAmount);
  if (change === null) return null;
  const percent = t('revenue.percent', { percent: Math.abs(change) });
  const text = t(`revenue.${isRunning ? 'changeSoFar' : 'change'}.${report.period}`, { percent });
  if (change === 0) return <Pill label={text} tone="neutral" />;
  return <Pill label={`${change > 0 ? '↑' : '↓'} ${text}`} tone={change > 0 ? 'success' : 'danger'} />;
}

export function RevenueHeadline({ dates, report, onChangeDate, onOpen }: RevenueHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const formatDates = useFormatDates();
  const isRunning = dates.endDate >= useToday();
  const amountText = report && formatMoney(report.collectedAmount, { isCompact: true });

  return (
    <View className="gap-1">
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('revenue.previous')}
          onPress={() => onChangeDate(addDays(dates.startDate, -1))}
        />
        <Touchable onPress={onOpen} className="flex-1 items-center gap-0.5">
          <Text variant="small" color="muted" className="text-center">
            {`${t('revenue.figures.collected')} · ${formatDates(dates)}`}
          </Text>
          <HeadlineAmount text={amountText} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('revenue.next')}
          isDisabled={isRunning}
          onPress={() => onChangeDate(addDays(dates.endDate, 1))}
        />
      </View>
      <View className="min-h-6 flex-row justify-center">
        {report && <ChangePill report={report} isRunning={isRunning} />}
      </View>
    </View>
  );
}
