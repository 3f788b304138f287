import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../theme';
import { useIsWide } from './useIsWide';

interface SplitViewProps {
  list: ReactNode;
  /** The selected record, or an `EmptyState` when there is none. */
  detail: ReactNode;
}

/** The list beside its detail on wide screens, and the list alone on narrow ones. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row bg-page">
      <View style={isWide ? { width: layout.listPaneWidth } : { flex: 1 }}>{list}</View>
      {isWide && <View className="flex-1 border-l border-control">{detail}</View>}
    </View>
  );
}
