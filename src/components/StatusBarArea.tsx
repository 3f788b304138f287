import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pads the top safe area for every screen. With a banner as its child, the area turns dark as well. */
export function StatusBarArea({ children }: { children?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }} className={children ? 'bg-inverse' : 'bg-card'}>
      <StatusBar style={children ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
