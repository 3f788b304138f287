import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  ErrorState,
  Notice,
  Screen,
  SectionLabel,
  SkeletonList,
} from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import type { MediaUpload } from '../../domain/media';
import { useFormat } from '../../i18n';
import type { QueueEntry } from '../../storage/mutationQueue';
import { useAppDispatch } from '../../store/hooks';
import { useGetQueueOverviewQuery, type QueueOverview } from '../../store/sync/queueEndpoints';
import { useIsOnline, usePullToRefresh, useSyncStatus } from '../../store/sync/syncHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import { layout } from '../../theme';
import { AttentionCard } from './AttentionCard';
import { ChangeSummary } from './ChangeSummary';
import { describeMutation, describeUpload } from './describeMutation';

type Row =
  | { kind: 'heading'; key: 'sync.needsAttention' | 'sync.waitingSection' }
  | { kind: 'attention'; key: string; item: QueueOverview['attentionItems'][number] }
  | { kind: 'waiting'; key: string; entry: QueueEntry }
  | { kind: 'upload'; key: string; upload: MediaUpload };

const LIST_PADDING = { paddingHorizontal: layout.gutter, paddingTop: 4, paddingBottom: layout.gutter };

function buildRows({ attentionItems, waitingEntries, uploads }: QueueOverview): Row[] {
  const rows: Row[] = [];
  if (attentionItems.length > 0) rows.push({ kind: 'heading', key: 'sync.needsAttention' });
  for (const item of attentionItems) rows.push({ kind: 'attention', key: item.entry.mutation.id, item });
  if (waitingEntries.length + uploads.length > 0) rows.push({ kind: 'heading', key: 'sync.waitingSection' });
  for (const entry of waitingEntries) rows.push({ kind: 'waiting', key: entry.mutation.id, entry });
  for (const upload of uploads) rows.push({ kind: 'upload', key: upload.id, upload });
  return rows;
}

function SyncNotice() {
  const { t } = useTranslation();
  const { lastError } = useSyncStatus();
  const isOnline = useIsOnline();
  if (isOnline && !lastError) return null;
  return (
    <View className="pt-3">
      {isOnline ? (
        <ErrorNotice error={lastError} />
      ) : (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('sync.offlineNotice')} />
      )}
    </View>
  );
}

function QueueList({ overview }: { overview: QueueOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const refreshProps = usePullToRefresh();

  /** Undefined for a record that the device no longer has, or that has no screen of its own. */
  function getOpenHandler({ collection, recordId }: QueueEntry) {
    if (!overview.subjects[recordId]) return undefined;
    return collection === 'orders'
      ? () => navigation.navigate('OrderDetail', { orderId: recordId })
      : () => navigation.navigate('CustomerDetail', { customerId: recordId });
  }

  function renderUpload(upload: MediaUpload) {
    const { orderId, errorCode } = upload;
    const subject = overview.subjects[orderId];
    return (
      <Card onPress={subject && (() => navigation.navigate('MediaGallery', { orderId }))}>
        <ChangeSummary
          description={describeUpload(upload, t)}
          subject={subject}
          tone={errorCode ? 'danger' : 'info'}
        />
      </Card>
    );
  }

  function renderRow(row: Row) {
    if (row.kind === 'heading') return <SectionLabel label={t(row.key)} className="pt-1" />;
    if (row.kind === 'upload') return renderUpload(row.upload);
    const entry = row.kind === 'attention' ? row.item.entry : row.entry;
    const subject = overview.subjects[entry.recordId] ?? {
      orderNumber: entry.removedOrderNumber ?? undefined,
    };
    if (row.kind === 'attention') {
      return <AttentionCard item={row.item} subject={subject} onOpen={getOpenHandler(entry)} />;
    }
    return (
      <Card onPress={getOpenHandler(entry)}>
        <ChangeSummary
          description={describeMutation(entry.mutation, t, format)}
          subject={subject}
          tone="info"
        />
      </Card>
    );
  }

  return (
    <VirtualList
      {...refreshProps}
      data={buildRows(overview)}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <View className="pt-3">{renderRow(item)}</View>}
      contentContainerStyle={LIST_PADDING}
      ListHeaderComponent={SyncNotice}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      }
    />
  );
}

export function WaitingChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isConnected, waitingCount } = useSyncStatus();
  const { data: overview, error, refetch } = useGetQueueOverviewQuery(undefined);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (overview) return <QueueList overview={overview} />;
    return (
      <View className="px-5 pt-4">
        <SkeletonList />
      </View>
    );
  }

  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        isConnected &&
        waitingCount > 0 && (
          <Button
            label={t('sync.sendNow')}
            icon="cloud-upload-outline"
            onPress={() => dispatch(syncChanges())}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
