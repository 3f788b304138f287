import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { VirtualListProps } from './types';

// Otherwise a new first row is inserted above the viewport, and a new filter keeps an old row in view.
const POSITION_OPTIONS = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      maintainVisibleContentPosition={POSITION_OPTIONS}
      // The keyboard does not shrink the list, so the last results of a search would stay under it.
      keyboardDismissMode="on-drag"
      // Otherwise the list takes the first tap in a sheet that its header renders, to dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
