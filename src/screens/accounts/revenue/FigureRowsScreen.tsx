import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, Screen } from '../../../components';
import { isNegativeMoney } from '../../../domain/money';
import type { Schemas } from '../../../domain/records';
import { useFormat } from '../../../i18n';
import { useListFigureRowsInfiniteQuery } from '../../../store/accounts/accountEndpoints';
import type { StackRoute } from '../../../types/navigation';
import { PagedList } from '../PagedList';
import { TotalCard } from '../TotalCard';
import { useFormatDates } from '../useFormatDates';
import { useLiveQuery } from '../useLiveQuery';
import { formatFigure, formatHour } from './figures';

export function FigureRowsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const formatDates = useFormatDates();
  const navigation = useNavigation();
  const { params } = useRoute<StackRoute<'FigureRows'>>();
  const { figure, method, module } = params;
  const hour = params.hour === undefined ? undefined : Number(params.hour);
  const query = useLiveQuery(useListFigureRowsInfiniteQuery({ ...params, hour }));
  const total = query.currentData?.pages[0]?.totalAmount;
  const filterNames = [
    formatDates(params),
    hour !== undefined && formatHour(hour),
    method && t(`paymentMethods.${method}`),
    module && t(`modules.${module}`),
  ];

  function renderRow(row: Schemas['FigureRow']) {
    const { orderId, orderNumber, category } = row;
    const details = [
      orderNumber && t('orders.number', { number: orderNumber }),
      format.formatDateTime(row.at),
    ];
    return (
      <ListRow
        title={
          category ? t(`expenseCategories.${category}`) : row.customerName || t('orders.unknownCustomer')
        }
        subtitle={[details.filter(Boolean).join(' · '), row.userName, row.note].filter(Boolean).join('\n')}
        value={formatFigure(format, figure, row.amount)}
        valueColor={isNegativeMoney(row.amount) ? 'danger' : 'main'}
        valueCaption={row.method ? t(`paymentMethods.${row.method}`) : undefined}
        onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t(`revenue.figures.${figure}`)}
      subtitle={filterNames.filter(Boolean).join(' · ')}
      scrolls={false}
      onBack={navigation.goBack}
    >
      <PagedList
        query={query}
        header={
          !query.error && (
            <TotalCard label={t('revenue.total')} value={total && formatFigure(format, figure, total)} />
          )
        }
        emptyState={
          <EmptyState
            icon="stats-chart-outline"
            title={t('revenue.emptyTitle')}
            message={t('revenue.emptyMessage')}
          />
        }
        getKey={({ id }) => id}
        renderRow={renderRow}
      />
    </Screen>
  );
}
