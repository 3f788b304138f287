import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyState,
  ErrorState,
  IconTile,
  ListRow,
  Screen,
  SkeletonList,
  useAsyncPress,
} from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import type { Schemas } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useListSmsCreditsInfiniteQuery } from '../../store/sms/smsEndpoints';
import { layout } from '../../theme';

const REASON_ICONS = {
  orderAllowance: 'receipt-outline',
  purchase: 'bag-check-outline',
  message: 'chatbubble-outline',
  refund: 'arrow-undo-outline',
} as const;

function CreditRow({
  entry: { reason, change, balanceAfter, orderNumber, at },
}: {
  entry: Schemas['SmsCreditEntry'];
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormat();
  const isGain = change > 0;
  return (
    // A keyboard can scroll the list only through focusable rows.
    <View accessible tabIndex={0} className="pb-2">
      <Card padding="rows">
        <ListRow
          leading={<IconTile icon={REASON_ICONS[reason]} tone={isGain ? 'success' : 'neutral'} />}
          title={t(`sms.creditReasons.${reason}`)}
          subtitle={[orderNumber && `#${orderNumber}`, formatDateTime(at)].filter(Boolean).join(' · ')}
          value={`${isGain ? '+' : '−'}${formatNumber(Math.abs(change))}`}
          valueColor={isGain ? 'success' : 'main'}
          valueCaption={t('sms.balanceAfter', { balance: formatNumber(balanceAfter) })}
        />
      </Card>
    </View>
  );
}

export function SmsCreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useListSmsCreditsInfiniteQuery();
  const refresh = useAsyncPress(refetch);
  const entries = data?.pages.flatMap((page) => page.items) ?? [];

  function renderFooter() {
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
    if (!data || hasNextPage) return <SkeletonList rowCount={data ? 1 : 6} />;
    if (entries.length > 0) return null;
    return (
      <EmptyState
        icon="time-outline"
        title={t('sms.historyEmptyTitle')}
        message={t('sms.historyEmptyMessage')}
      />
    );
  }

  return (
    <Screen title={t('sms.historyTitle')} onBack={navigation.goBack} scrolls={false}>
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CreditRow entry={item} />}
        ListFooterComponent={renderFooter()}
        onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
        refreshing={refresh.isPending}
        onRefresh={refresh.handlePress}
        contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingVertical: 12 }}
      />
    </Screen>
  );
}
