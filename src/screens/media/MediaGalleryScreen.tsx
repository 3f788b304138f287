import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, EmptyState, Screen, Text, useIsWide } from '../../components';
import { VirtualList } from '../../components/list/VirtualList';
import { PhaseColumns } from '../../containers/media/PhaseColumns';
import { UploadNotices } from '../../containers/media/UploadNotices';
import { type GalleryGroup, groupEntriesByItem } from '../../domain/media';
import type { Order } from '../../domain/records';
import { formatOrderTitle } from '../../i18n/orderText';
import { useGalleryEntries } from '../../store/media/mediaHooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import { usePullToRefresh } from '../../store/sync/syncHooks';
import { layout } from '../../theme';
import type { StackRoute } from '../../types/navigation';
import { describeSubject } from './describeSubject';
import { OrderLoader } from './OrderLoader';

const LIST_STYLE = { paddingHorizontal: layout.gutter, paddingBottom: layout.gutter };

function GroupCard({ group: { item, entries } }: { group: GalleryGroup }) {
  const { t } = useTranslation();
  const columnCount = useIsWide() ? 2 : 1;
  return (
    <Card className="mt-3 gap-3">
      <Text role="heading" variant="strong">
        {describeSubject(t, item)}
      </Text>
      <PhaseColumns entries={entries} columnCount={columnCount} />
    </Card>
  );
}

function MediaGallery({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useGalleryEntries(order);
  const canAddMedia = useCanWrite('addMedia');
  const refreshProps = usePullToRefresh();

  return (
    <Screen
      title={t('media.title')}
      subtitle={formatOrderTitle(t, order)}
      onBack={navigation.goBack}
      scrolls={false}
      footer={
        canAddMedia && (
          <Button
            icon="camera"
            label={t('media.add')}
            onPress={() => navigation.navigate('MediaCapture', { orderId: order.id })}
          />
        )
      }
    >
      <VirtualList
        {...refreshProps}
        data={groupEntriesByItem(entries, order.items)}
        keyExtractor={({ item }) => item?.id ?? order.id}
        renderItem={({ item: group }) => <GroupCard group={group} />}
        contentContainerStyle={LIST_STYLE}
        ListHeaderComponent={
          <View className="gap-3 pt-1">
            <UploadNotices entries={entries} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="images-outline" title={t('media.emptyTitle')} message={t('media.emptyMessage')} />
        }
      />
    </Screen>
  );
}

export function MediaGalleryScreen(): ReactNode {
  const { orderId } = useRoute<StackRoute<'MediaGallery'>>().params;
  return <OrderLoader orderId={orderId}>{(order) => <MediaGallery order={order} />}</OrderLoader>;
}
