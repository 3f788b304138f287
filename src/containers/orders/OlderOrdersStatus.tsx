import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, Notice, Text } from '../../components';
import { colors } from '../../theme';
import type { OlderOrders } from './useOlderOrders';

/** The end of a list of orders that continues on the server. */
export function OlderOrdersStatus({ status, downloadNextPage, retry }: OlderOrders): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'idle':
      return null;
    case 'offline':
      return <Notice tone="neutral" icon="cloud-offline-outline" message={t('orders.olderNeedConnection')} />;
    case 'failed':
      return (
        <Notice
          tone="warning"
          message={t('orders.olderFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    case 'hasMore':
      return <Button label={t('orders.showOlder')} variant="text" size="small" onPress={downloadNextPage} />;
    case 'loading':
      return (
        <View className="min-h-11 flex-row items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text variant="small" color="muted">
            {t('orders.loadingOlder')}
          </Text>
        </View>
      );
  }
}
