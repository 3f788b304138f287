import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
}

/** The navigator pads the top safe area, because the offline banner sits above the header. */
export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 bg-card px-5 py-2">
      {onBack && (
        <IconButton
          icon="arrow-back"
          variant="plain"
          label={t('common.back')}
          onPress={onBack}
          className="-ml-3 -mr-2"
        />
      )}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
