import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';

/** A message as the customer's phone shows it. */
export function SmsPreview({ text }: { text: string }): ReactNode {
  return (
    <View className="max-w-full self-start rounded-card rounded-bl bg-inset px-3.5 py-2.5">
      <Text variant="small">{text}</Text>
    </View>
  );
}
