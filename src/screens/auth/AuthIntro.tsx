import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile, Text } from '../../components';

/** Says what a signed-out form asks for. It is short, so that the fields stay above a phone's keyboard. */
export function AuthIntro({
  icon,
  headline,
  message,
}: {
  icon: IconName;
  headline: string;
  message: string;
}): ReactNode {
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="info" />
        <Text role="heading" variant="title" className="flex-1">
          {headline}
        </Text>
      </View>
      <Text variant="small" color="secondary">
        {message}
      </Text>
    </View>
  );
}
