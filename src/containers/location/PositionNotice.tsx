import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Notice } from '../../components';
import type { PositionFailure } from './usePosition';

/** Says why the device gave no position. Renders nothing without a `failure`. */
export function PositionNotice({ failure }: { failure: PositionFailure | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!failure) return null;
  if (failure === 'unavailable')
    return <Notice tone="warning" message={t('locations.positionUnavailable')} />;
  if (Platform.OS === 'web') {
    return (
      <Notice tone="warning" title={t('locations.positionDenied')} message={t('common.allowInBrowser')} />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t('locations.positionDenied')}
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
