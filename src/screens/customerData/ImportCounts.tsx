import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '../../components';
import { useFormat } from '../../i18n';

interface ImportCountsProps {
  newCount: number;
  skippedCount: number;
  errorCount: number;
}

export function ImportCounts({ newCount, skippedCount, errorCount }: ImportCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row gap-2">
      <StatTile value={formatNumber(newCount)} label={t('customerImport.newCount')} valueColor="success" />
      <StatTile value={formatNumber(skippedCount)} label={t('customerImport.skippedCount')} />
      <StatTile
        value={formatNumber(errorCount)}
        label={t('customerImport.errorCount')}
        valueColor={errorCount > 0 ? 'danger' : 'main'}
      />
    </View>
  );
}
