import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

type SharedPropName =
  | 'contentContainerStyle'
  | 'data'
  | 'keyExtractor'
  | 'keyboardShouldPersistTaps'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing';

export interface VirtualListProps<Item> extends Pick<FlashListProps<Item>, SharedPropName> {
  renderItem(row: { item: Item; index: number }): ReactElement | null;
}
