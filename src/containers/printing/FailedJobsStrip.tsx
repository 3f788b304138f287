import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, useToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { useListPrintJobsQuery } from '../../store/printing/printingEndpoints';
import { retryPrintJobs } from '../../store/printing/printingThunks';
import { PrintJobRow } from './PrintJobRow';
import { StatusStrip } from './StatusStrip';

export function FailedJobsStrip(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { data: jobs = [] } = useListPrintJobsQuery(undefined);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const failedJobIds = jobs.filter(({ failure }) => failure !== null).map(({ id }) => id);
  const handleRetry = () => dispatch(retryPrintJobs(failedJobIds)).catch(toast.showError);
  // Otherwise the next job would open the sheet again.
  if (isSheetOpen && jobs.length === 0) setIsSheetOpen(false);

  return (
    <>
      {failedJobIds.length > 0 && (
        <StatusStrip
          icon="print-outline"
          tone="danger"
          label={t('printJobs.failedCount', { count: failedJobIds.length })}
          onPress={() => setIsSheetOpen(true)}
        >
          <Button label={t('common.retry')} variant="dangerText" size="small" onPress={handleRetry} />
        </StatusStrip>
      )}
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('printJobs.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={failedJobIds.length > 1 && <Button label={t('printJobs.retryAll')} onPress={handleRetry} />}
      >
        <View>
          {jobs.map((job) => (
            <PrintJobRow key={job.id} job={job} />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
