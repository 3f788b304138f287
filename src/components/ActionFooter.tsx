import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** The `footer` of a `Screen` or `BottomSheet` with several parts: its direct children in equal columns. */
export function ActionFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((action) => (
          <View key={action.key} className="flex-1">
            {action}
          </View>
        ))}
    </View>
  );
}
