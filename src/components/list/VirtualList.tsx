import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { VirtualListProps } from './types';

// Otherwise a new first row is inserted above the viewport, and a new filter keeps an old row in view.
const POSITION_OPTIONS = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  // The keyboard does not shrink the list, so the last results of a search would stay under it.
  return (
    <FlashList maintainVisibleContentPosition={POSITION_OPTIONS} keyboardDismissMode="on-drag" {...props} />
  );
}
