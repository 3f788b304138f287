import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionFooter,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListCard,
  Pill,
  Screen,
  SectionLabel,
  Text,
} from '../../components';
import { ItemRow } from '../../components/ItemRow';
import { NoteCard } from '../../components/NoteCard';
import { OrderCard } from '../../components/OrderCard';
import { PendingScreen } from '../../components/PendingScreen';
import { OrderItemSheet } from '../../containers/items/OrderItemSheet';
import { useOrderEntry } from '../../containers/orders/useOrderEntry';
import { ItemStatusSheet } from '../../containers/plant/ItemStatusSheet';
import { PriceSmsOffer } from '../../containers/plant/PriceSmsOffer';
import { RemainingItemsNotice } from '../../containers/plant/RemainingItemsNotice';
import { usePrint } from '../../containers/printing/usePrint';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { getDisplayCode } from '../../domain/labels';
import { findItemThumbnail } from '../../domain/media';
import { isItemCollected, needsMeasuring } from '../../domain/pricing';
import type { ItemStatus } from '../../domain/records';
import { formatItemStatus } from '../../i18n/itemText';
import type { ItemEntry } from '../../storage/labelQueries';
import { useGalleryEntries } from '../../store/media/mediaHooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import type { Tone } from '../../theme';
import type { StackRoute } from '../../types/navigation';
import { ItemMediaCard } from './ItemMediaCard';
import { useScanToOpen } from './useScanToOpen';

const STATUS_TONES: Record<ItemStatus, Tone> = {
  received: 'info',
  ready: 'success',
  loaded: 'accent',
  delivered: 'success',
  notCollected: 'neutral',
};

function ItemDetail({ item, ...entry }: ItemEntry): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printDocument = usePrint();
  const { order } = entry;
  const mediaEntries = useGalleryEntries(order);
  const [openSheet, setOpenSheet] = useState<'item' | 'status' | null>(null);
  const [isOrderMeasured, setIsOrderMeasured] = useState(false);
  const canWrite = useCanWrite('editItems');
  const canAddMedia = useCanWrite('addMedia');
  const canEdit = canWrite && order.stage !== 'cancelled';
  const isDelivered = order.stage === 'delivered' && item.status === 'delivered';
  const canSetStatus = canWrite && !isDelivered && isItemCollected(item);
  const isUnmeasured = canEdit && needsMeasuring(item);
  const otherItems = order.items.filter(({ id }) => id !== item.id);
  const params = { orderId: order.id, itemId: item.id };
  const handleClose = () => setOpenSheet(null);
  useScanToOpen(openSheet !== null);

  return (
    <Screen
      title={t(`plant.itemTitle.${order.module}`)}
      onBack={navigation.goBack}
      actions={
        <>
          {canAddMedia && (
            <IconButton
              icon="camera-outline"
              label={t('media.add')}
              onPress={() => navigation.navigate('MediaCapture', params)}
            />
          )}
          <IconButton
            icon="print-outline"
            label={t('plant.reprintLabel')}
            onPress={() => printDocument({ kind: 'labels', orderId: order.id, itemIds: [item.id] })}
          />
        </>
      }
      footer={
        (canEdit || canSetStatus) && (
          <ActionFooter>
            {canEdit && (
              <Button
                label={t(isUnmeasured ? 'scanning.modes.measure' : 'common.edit')}
                variant={isUnmeasured ? 'primary' : 'secondary'}
                onPress={() => setOpenSheet('item')}
              />
            )}
            {canSetStatus && (
              <Button
                label={t(item.status === 'received' ? 'plant.markReady' : 'plant.statusAndRack')}
                variant={isUnmeasured ? 'secondary' : 'dark'}
                onPress={() => setOpenSheet('status')}
              />
            )}
          </ActionFooter>
        )
      }
    >
      <ReadOnlyNotice />
      <Card padding="rows" className="pt-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="hero">
            {getDisplayCode(item)}
          </Text>
          <Pill label={formatItemStatus(t, item)} tone={STATUS_TONES[item.status]} className="max-w-full" />
        </View>
        <ItemRow
          item={item}
          module={order.module}
          variant="draft"
          photo={findItemThumbnail(mediaEntries, item.id)}
        />
      </Card>
      {isOrderMeasured && <PriceSmsOffer orderId={order.id} />}
      <RemainingItemsNotice order={order} />
      <OrderCard {...entry} onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })} />
      <NoteCard label={t('orderForm.notes')} text={order.notes} />
      <ItemMediaCard item={item} orderEntries={mediaEntries} />
      {otherItems.length > 0 && (
        <>
          <SectionLabel label={t('plant.otherItems')} className="-mb-1 mt-1" />
          <ListCard>
            {otherItems.map((otherItem) => (
              <ItemRow
                key={otherItem.id}
                item={otherItem}
                module={order.module}
                photo={findItemThumbnail(mediaEntries, otherItem.id)}
                onPress={() => navigation.navigate('ItemDetail', { ...params, itemId: otherItem.id })}
              />
            ))}
          </ListCard>
        </>
      )}
      <OrderItemSheet
        {...params}
        isVisible={openSheet === 'item'}
        onOrderMeasured={() => setIsOrderMeasured(true)}
        onClose={handleClose}
      />
      <ItemStatusSheet
        isVisible={openSheet === 'status'}
        item={item}
        initialStatus={item.status === 'received' ? 'ready' : item.status}
        onClose={handleClose}
      />
    </Screen>
  );
}

export function ItemDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId, itemId } = useRoute<StackRoute<'ItemDetail'>>().params;
  const { entry, error, retry } = useOrderEntry(orderId);
  const item = entry?.order.items.find(({ id }) => id === itemId);
  const headerProps = { title: t('plant.itemTitle.carpet'), onBack: navigation.goBack };

  if (!entry) return <PendingScreen {...headerProps} error={error} onRetry={retry} />;
  if (item) return <ItemDetail key={item.id} {...entry} item={item} />;
  return (
    <Screen {...headerProps}>
      <EmptyState
        icon="pricetag-outline"
        tone="warning"
        title={t('scanner.failures.removed.title')}
        message={t('scanner.failures.removed.message')}
        action={{
          label: t('plant.openOrder'),
          onPress: () => navigation.navigate('OrderDetail', { orderId }),
        }}
      />
    </Screen>
  );
}
