import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface PermissionDeniedProps {
  icon: IconName;
  title: string;
  /** What the permission is needed for. */
  message: string;
}

/** A denied device permission. A page cannot open the browser's settings, so there it gives directions. */
export function PermissionDenied({ icon, title, message }: PermissionDeniedProps): ReactNode {
  const { t } = useTranslation();
  const stateProps = { icon, title, tone: 'warning' } as const;
  if (Platform.OS === 'web') {
    return <EmptyState {...stateProps} message={`${message} ${t('common.allowInBrowser')}`} />;
  }
  return (
    <EmptyState
      {...stateProps}
      message={message}
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
