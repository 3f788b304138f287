import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListCard, ListRow, SectionLabel } from '../../components';
import { MediaGrid } from '../../containers/media/MediaGrid';
import { UploadNotices } from '../../containers/media/UploadNotices';
import { useUploadStatus } from '../../containers/media/useUploadStatus';
import type { GalleryEntry } from '../../domain/media';
import { useFormat } from '../../i18n';
import { formatOrderTitle } from '../../i18n/orderText';
import { useListWaitingEntriesQuery } from '../../store/media/mediaEndpoints';
import { useGetOrderQuery } from '../../store/orders/orderEndpoints';
import { useDeleteEntry } from './useDeleteEntry';

function WaitingRow({ entry }: { entry: GalleryEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const order = useGetOrderQuery(entry.orderId).currentData?.order;
  const status = useUploadStatus(entry);
  const deleteEntry = useDeleteEntry(entry);

  return (
    <ListRow
      title={order ? formatOrderTitle(t, order) : t(`media.kinds.${entry.kind}`)}
      subtitle={`${status?.label} · ${formatDateTime(entry.capturedAt)}`}
      leading={
        <View className="w-14">
          <MediaGrid entries={[entry]} columnCount={1} />
        </View>
      }
      trailing={
        deleteEntry && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="muted"
            label={t('common.delete')}
            onPress={deleteEntry}
          />
        )
      }
    />
  );
}

/** Every capture that is still on this device, including those of orders that it no longer has. */
export function WaitingUploads(): ReactNode {
  const { t } = useTranslation();
  const { data: entries = [] } = useListWaitingEntriesQuery();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('media.storage.waitingLabel')} className="mt-2" />
      <UploadNotices entries={entries} />
      <ListCard>
        {entries.map((entry) => (
          <WaitingRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
