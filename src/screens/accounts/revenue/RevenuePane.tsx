import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  ErrorNotice,
  ErrorState,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonList,
  useIsWide,
} from '../../../components';
import { getPeriodDates, type Period, type RevenueBucket } from '../../../domain/accounts';
import type { LocalDate } from '../../../domain/dates';
import { useGetCashSummaryQuery, useGetRevenueReportQuery } from '../../../store/accounts/accountEndpoints';
import { useToday } from '../../../store/session/sessionHooks';
import { ExportButton } from '../ExportButton';
import { SectionChips } from '../SectionChips';
import { CashHolders } from '../cash/CashHolders';
import { RejectedPaymentsNotice } from '../cash/RejectedPaymentsNotice';
import { useLiveQuery } from '../useLiveQuery';
import type { OpenFigure } from './figures';
import { PeriodComparison } from './PeriodComparison';
import { RevenueChart } from './RevenueChart';
import { RevenueHeadline } from './RevenueHeadline';
import { RevenueSplits } from './RevenueSplits';
import { RevenueTiles } from './RevenueTiles';

const PERIODS: Period[] = ['day', 'week', 'month'];
const CHART_HEIGHT = 182;

export function RevenuePane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const dates = getPeriodDates(period, chosenDate ?? today);
  const query = { period, date: dates.startDate };
  const { currentData: report, error, refetch } = useLiveQuery(useGetRevenueReportQuery(query));
  const cashQuery = useLiveQuery(useGetCashSummaryQuery(undefined));
  const hasFailed = !report && !!error;
  const openFigure: OpenFigure = (selection) => navigation.navigate('FigureRows', { ...dates, ...selection });
  const comparison = report && <PeriodComparison report={report} onOpen={openFigure} />;

  function handleChangeDate(date: LocalDate) {
    setChosenDate(getPeriodDates(period, date).endDate >= today ? null : date);
  }

  function openBucket({ date, hour }: RevenueBucket) {
    openFigure({
      figure: 'collected',
      startDate: date,
      endDate: date,
      ...(hour !== null && { hour: String(hour) }),
    });
  }

  return (
    <Screen
      title={t('tabs.accounts')}
      isFullWidth
      actions={
        <ExportButton
          request={{ report: 'revenue', query }}
          fileName={`${t('accounts.sections.revenue')} ${dates.startDate} ${dates.endDate}`}
        />
      }
      onRefresh={() => Promise.all([refetch(), cashQuery.refetch()])}
    >
      <SectionChips value="revenue" />
      <RejectedPaymentsNotice count={cashQuery.data?.rejectedPaymentCount} />
      {report && <ErrorNotice error={error} />}
      <View className={isWide ? 'flex-row items-start gap-5' : 'gap-3'}>
        <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
          <Card className="gap-3">
            <SegmentedControl
              accessibilityLabel={t('revenue.period')}
              options={PERIODS.map((value) => ({ value, label: t(`revenue.periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            {hasFailed ? (
              <ErrorState error={error} onRetry={refetch} />
            ) : (
              <View>
                <RevenueHeadline
                  dates={dates}
                  report={report}
                  onChangeDate={handleChangeDate}
                  onOpen={() => openFigure({ figure: 'collected' })}
                />
                {report ? (
                  <RevenueChart
                    key={period + dates.startDate}
                    period={period}
                    buckets={report.buckets}
                    onOpen={openBucket}
                  />
                ) : (
                  <Skeleton height={CHART_HEIGHT} />
                )}
              </View>
            )}
          </Card>
          {report && <RevenueTiles report={report} onOpen={openFigure} />}
          {!report && !hasFailed && <SkeletonList rowCount={2} />}
          {isWide && comparison}
        </View>
        <View className={`gap-3 ${isWide ? 'w-1/3' : ''}`}>
          <CashHolders holders={cashQuery.data?.holders} />
          {report && <RevenueSplits report={report} onOpen={openFigure} />}
          {!isWide && comparison}
        </View>
      </View>
    </Screen>
  );
}
