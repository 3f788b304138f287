import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components';
import type { ActiveTab } from '../../containers/sync/useActiveTab';

export function InactiveTabScreen({ status, activate }: ActiveTab): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-card px-5">
      {status === 'unsupported' ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t('sync.unsupportedTitle')}
          message={t('sync.unsupportedMessage')}
        />
      ) : (
        <EmptyState
          icon="browsers-outline"
          title={t('sync.otherTabTitle')}
          message={t('sync.otherTabMessage')}
          action={{ label: t('sync.useHere'), onPress: activate }}
        />
      )}
    </View>
  );
}
