import type { ReactNode } from 'react';

import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  /** The current setting, in a word or two. */
  value?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A row that opens a setting. With the `danger` tone it is an action, and has no chevron. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  tone = 'neutral',
  onPress,
}: SettingsRowProps): ReactNode {
  const isDestructive = tone === 'danger';
  return (
    <ListRow
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'danger' : 'main'}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        !!value && (
          <Text variant="small" color="muted" className="max-w-[40%] text-right">
            {value}
          </Text>
        )
      }
      hasChevron={!isDestructive}
      accessibilityLabel={value ? `${label}, ${value}` : label}
      onPress={onPress}
    />
  );
}
