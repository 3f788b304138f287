import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Renders nothing for an empty `text`. */
export function NoteCard({ label, text }: { label: string; text: string }): ReactNode {
  if (!text) return null;
  return (
    <Card className="flex-row gap-3">
      <IconTile icon="document-text-outline" tone="warning" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
    </Card>
  );
}
