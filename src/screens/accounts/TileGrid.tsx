import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '../../components';

/** Two tiles a row, or four on a wide screen. A browser does not shrink a long amount, so there its tile wraps. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  const basisClassName = useIsWide() ? 'basis-1/5' : 'basis-2/5';
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (tile) => (
        <View className={`grow flex-row web:min-w-fit ${basisClassName}`}>{tile}</View>
      ))}
    </View>
  );
}
