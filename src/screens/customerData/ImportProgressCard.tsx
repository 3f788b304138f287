import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QuotaMeter, Text } from '../../components';
import { useFormat } from '../../i18n';
import { useGetImportProgressQuery } from '../../store/customerData/customerDataEndpoints';

const POLLING_INTERVAL_MS = 1000;

export function ImportProgressCard({
  importId,
  newCount,
}: {
  importId: string;
  newCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { currentData: progress } = useGetImportProgressQuery(importId, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const { processedCount = 0, totalCount = newCount } = progress ?? {};
  return (
    <Card className="gap-3">
      <QuotaMeter
        variant="progress"
        label={t(progress ? 'customerImport.importing' : 'customerImport.checking')}
        detail={`${formatNumber(processedCount)} / ${formatNumber(totalCount)}`}
        used={processedCount}
        total={totalCount}
      />
      <Text variant="small" color="secondary">
        {t('customerImport.progressHint')}
      </Text>
    </Card>
  );
}
