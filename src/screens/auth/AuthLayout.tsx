import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '../../components';
import { WelcomeIllustration } from './WelcomeIllustration';

/** On wide screens, puts a signed-out screen in a column beside the illustration. */
export function AuthLayout({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row bg-card">
      {isWide && (
        <View className="flex-1 items-center justify-center bg-primary-tint p-10">
          <View className="h-full w-full max-w-xl">
            <WelcomeIllustration />
          </View>
        </View>
      )}
      <View className={`flex-1 justify-center ${isWide ? 'items-center px-5' : ''}`}>
        <View className={`w-full flex-1 ${isWide ? 'max-h-[640px] max-w-md' : ''}`}>{children}</View>
      </View>
    </View>
  );
}
