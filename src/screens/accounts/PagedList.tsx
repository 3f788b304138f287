import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Divider,
  ErrorState,
  FLOATING_BUTTON_CLEARANCE,
  SkeletonList,
  useAsyncPress,
} from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { layout } from '../../theme';

interface PagedQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  header: ReactNode;
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A list from the server that loads its next page while scrolling. Its rows form one card. */
export function PagedList<Item>({
  query,
  header,
  emptyState,
  getKey,
  renderRow,
}: PagedListProps<Item>): ReactNode {
  const { currentData, error, isFetching, hasNextPage } = query;
  const refresh = useAsyncPress(query.refetch);
  const items = currentData?.pages.flatMap((page) => page.items) ?? [];

  function renderItem({ item, index }: { item: Item; index: number }) {
    const topClassName = index === 0 ? 'rounded-t-card border-t' : '';
    const bottomClassName = index === items.length - 1 ? 'rounded-b-card border-b' : '';
    return (
      <View className={`border-x border-card bg-card px-4 ${topClassName} ${bottomClassName}`}>
        {index > 0 && <Divider />}
        {renderRow(item)}
      </View>
    );
  }

  function renderStatus() {
    if (error && !isFetching) return <ErrorState error={error} onRetry={query.refetch} />;
    if (!currentData || hasNextPage) return <SkeletonList rowCount={currentData ? 1 : 4} />;
    return items.length === 0 ? emptyState : null;
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3 pb-3 pt-4">{header}</View>}
      ListFooterComponent={<View className="pt-3">{renderStatus()}</View>}
      onEndReached={() => hasNextPage && !error && query.fetchNextPage()}
      refreshing={refresh.isPending}
      onRefresh={refresh.handlePress}
      contentContainerStyle={{ paddingHorizontal: layout.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
    />
  );
}
