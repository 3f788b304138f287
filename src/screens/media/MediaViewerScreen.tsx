import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, IconButton, Screen, Text } from '../../components';
import { groupEntriesByItem } from '../../domain/media';
import type { Order } from '../../domain/records';
import { useFormat } from '../../i18n';
import { subscribeToKeyPresses } from '../../platform/keyPresses';
import { useListUsersQuery } from '../../store/business/businessEndpoints';
import { useGalleryEntries } from '../../store/media/mediaHooks';
import type { StackRoute } from '../../types/navigation';
import { describeSubject } from './describeSubject';
import { OrderLoader } from './OrderLoader';
import { ViewerActions } from './ViewerActions';
import { ViewerContent } from './ViewerContent';

function MediaViewer({ order, initialMediaId }: { order: Order; initialMediaId: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { data: users } = useListUsersQuery(undefined);
  const [mediaId, setMediaId] = useState(initialMediaId);
  const entries = groupEntriesByItem(useGalleryEntries(order), order.items).flatMap((group) => group.entries);
  const index = entries.findIndex(({ id }) => id === mediaId);
  const entry = entries[index];
  const handleStep = (step: number) => setMediaId(entries[index + step]?.id ?? mediaId);

  const handleKeyPress = useEffectEvent((key: string) => {
    if (!navigation.isFocused()) return;
    if (key === 'ArrowLeft') handleStep(-1);
    if (key === 'ArrowRight') handleStep(1);
    if (key === 'Escape') navigation.goBack();
  });
  useEffect(() => subscribeToKeyPresses((key) => handleKeyPress(key)), []);

  if (!entry) {
    return (
      <Screen title={t('media.title')} onBack={navigation.goBack}>
        <EmptyState icon="images-outline" tone="neutral" title={t('media.viewer.missing')} />
      </Screen>
    );
  }

  const item = order.items.find(({ id }) => id === entry.itemId);
  const author = users?.find(({ id }) => id === entry.stored?.byUserId);

  function handleDeleted() {
    const adjacentEntry = entries[index + 1] ?? entries[index - 1];
    if (adjacentEntry) setMediaId(adjacentEntry.id);
    else navigation.goBack();
  }

  return (
    <View style={{ paddingBottom: insets.bottom }} className="flex-1 bg-inverse">
      <View className="min-h-16 flex-row items-center gap-1 px-2 py-2">
        <IconButton
          icon="close"
          variant="plain"
          color="white"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <View className="flex-1">
          <Text role="heading" variant="heading" color="white">
            {t(`media.phases.${entry.phase}`)}
          </Text>
          <Text variant="caption" color="borderField" numberOfLines={2}>
            {describeSubject(t, item)}
          </Text>
        </View>
        <ViewerActions
          entry={entry}
          fileNamePrefix={item?.labelCode ?? String(order.number)}
          onDeleted={handleDeleted}
        />
      </View>
      <ViewerContent key={entry.id} entry={entry} onSwipe={handleStep} />
      <View className="flex-row items-center gap-2 px-2 py-3">
        <IconButton
          icon="chevron-back"
          variant="plain"
          color="white"
          label={t('media.viewer.previous')}
          isDisabled={index === 0}
          onPress={() => handleStep(-1)}
        />
        <View className="flex-1 items-center">
          <Text variant="label" color="white">
            {t('media.viewer.position', { position: index + 1, total: entries.length })}
          </Text>
          <Text variant="caption" color="borderField" className="text-center">
            {[formatDateTime(entry.capturedAt), author?.displayName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          color="white"
          label={t('media.viewer.next')}
          isDisabled={index === entries.length - 1}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  );
}

export function MediaViewerScreen(): ReactNode {
  const { orderId, mediaId } = useRoute<StackRoute<'MediaViewer'>>().params;
  return (
    <OrderLoader orderId={orderId}>
      {(order) => <MediaViewer order={order} initialMediaId={mediaId} />}
    </OrderLoader>
  );
}
