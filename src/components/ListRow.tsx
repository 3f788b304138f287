import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { needsFullRow } from './needsFullRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A figure at the end of the row, with `valueCaption` under it. */
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  valueCaptionColor?: ColorName;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

/** A row without horizontal padding, for use in `ListCard` or `BottomSheet`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'muted',
  trailing,
  hasChevron = false,
  onPress,
  accessibilityLabel,
  className = '',
}: ListRowProps): ReactNode {
  const rowClassName = `min-h-14 flex-row items-center gap-3 py-3 ${className}`;
  const content = (
    <>
      {leading}
      {/* A value that leaves the title too little width moves under it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className={`max-w-full grow ${needsFullRow(title) ? 'basis-44' : 'basis-1/2'}`}>
          <Text variant="strong" color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View className="ml-auto max-w-full items-end">
            <Text variant="strong" weight="bold" color={valueColor}>
              {value}
            </Text>
            {!!valueCaption && (
              <Text variant="caption" color={valueCaptionColor}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="icon" />}
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} className={rowClassName}>
      {content}
    </Touchable>
  );
}
