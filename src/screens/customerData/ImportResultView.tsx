import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportResult } from '../../api/customerData/customerData.api';
import { Card, EmptyState, SectionLabel } from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { ImportCounts } from './ImportCounts';
import { RowIssueRow } from './RowIssueRow';

export function ImportResultView({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { createdCount, skippedCount, errors, warnings } = result;
  const hasErrors = errors.length > 0;
  const issues = [...errors, ...warnings];

  return (
    <VirtualList
      data={issues}
      keyExtractor={({ row }) => String(row)}
      ListHeaderComponent={
        <View tabIndex={0} className="gap-3 px-5 pb-3">
          <EmptyState
            icon={hasErrors ? 'alert-circle-outline' : 'checkmark-circle-outline'}
            tone={hasErrors ? 'warning' : 'success'}
            title={t('customerImport.finished')}
            message={t(hasErrors ? 'customerImport.finishedWithErrors' : 'customerImport.finishedMessage')}
          />
          <ImportCounts newCount={createdCount} skippedCount={skippedCount} errorCount={errors.length} />
          {issues.length > 0 && <SectionLabel label={t('customerImport.refusedRows')} className="pt-2" />}
        </View>
      }
      renderItem={({ item }) => (
        <View className="px-5 pb-2">
          <Card padding="rows">
            <RowIssueRow issue={item} />
          </Card>
        </View>
      )}
    />
  );
}
