import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, IconButton, IconTile, ListRow, Text, useConfirm, useToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import type { PrintJobEntry } from '../../store/printing/printingEndpoints';
import { exportRequestChanged } from '../../store/printing/printingSlice';
import { discardPrintJob, retryPrintJobs } from '../../store/printing/printingThunks';
import { colors } from '../../theme';
import { describePrintRequest } from './describePrintRequest';

export function PrintJobRow({
  job: { id, request, failure, orderEntry },
}: {
  job: PrintJobEntry;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const title = describePrintRequest(t, request, orderEntry?.order.number);
  const icon = request.kind === 'labels' ? 'pricetag-outline' : 'receipt-outline';

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('printJobs.discardTitle'),
      message: orderEntry ? t('printJobs.discardMessage') : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardPrintJob(id)).catch(toast.showError);
  }

  if (!failure) {
    return (
      <ListRow
        title={title}
        subtitle={t('printJobs.printing')}
        leading={<IconTile icon={icon} tone="info" />}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    );
  }

  return (
    <View className="gap-2 pb-3">
      <ListRow
        title={title}
        subtitle={orderEntry?.customer?.name}
        leading={<IconTile icon={icon} tone="danger" />}
      />
      <Text variant="small" color="danger" className="-mt-3">
        {t(`printJobs.failures.${failure}`)}
      </Text>
      <View className="flex-row items-center gap-2">
        <Button
          label={t('common.retry')}
          accessibilityLabel={t('printJobs.retryJob', { job: title })}
          icon="refresh-outline"
          variant="tint"
          size="small"
          className="flex-1"
          onPress={() => dispatch(retryPrintJobs([id])).catch(toast.showError)}
        />
        {orderEntry && request.kind !== 'testPage' && (
          <Button
            label="PDF"
            accessibilityLabel={t('printJobs.shareJob', { job: title })}
            icon="share-outline"
            variant="secondary"
            size="small"
            onPress={() => dispatch(exportRequestChanged(request))}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('printJobs.discardJob', { job: title })}
          onPress={handleDiscard}
        />
      </View>
    </View>
  );
}
