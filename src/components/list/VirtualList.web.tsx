import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './types';

/**
 * In a browser, a screen behind another has `display: none`. FlashList then measures every row as empty,
 * renders them all and asks for page after page, which freezes the tab.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlatList windowSize={5} {...props} />;
}
