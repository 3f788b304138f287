import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Notice } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { OrderItemSheet } from '../../../containers/items/OrderItemSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { hasUnmeasuredItems } from '../../../domain/orderSummary';
import { isCompletedOnSite } from '../../../domain/plant/stageAdvance';
import type { Stop } from '../../../domain/routes/stops';
import { formatItemCount, getStopName } from '../stops/routeText';
import { DoorPositionPrompt } from './DoorPositionPrompt';

interface StopItemsSheetProps {
  isVisible: boolean;
  stop: Stop;
  onPickUp: () => unknown;
  onHandOver: () => unknown;
  onClose: () => void;
}

/**
 * At a pickup the driver confirms the items. At a delivery they measure those that have no size.
 * Upholstery is either cleaned on site or picked up.
 */
export function StopItemsSheet({
  isVisible,
  stop,
  onPickUp,
  onHandOver,
  onClose,
}: StopItemsSheetProps): ReactNode {
  const { t } = useTranslation();
  const itemSheet = useSheetTarget<string>();
  const { order, address } = stop;
  const isPickup = stop.kind === 'pickup';
  const canHandOver = !isPickup || isCompletedOnSite(order);
  const needsMeasuring = canHandOver && hasUnmeasuredItems(order);
  const itemCount = formatItemCount(t, stop);
  const pickupLabel = itemCount
    ? t('driving.confirmPickup', { items: itemCount })
    : t('driving.confirmPickupWithoutItems');

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(isPickup ? 'driving.pickupTitle' : 'driving.measureTitle')}
      subtitle={getStopName(t, stop)}
      onClose={onClose}
      footer={
        <>
          {canHandOver && (
            <Button
              variant="dark"
              label={t(isPickup ? 'driving.cleanedOnSite' : 'common.continue')}
              isDisabled={needsMeasuring}
              onPress={onHandOver}
            />
          )}
          {isPickup && (
            <Button
              variant={canHandOver ? 'secondary' : 'dark'}
              label={pickupLabel}
              isDisabled={!isVisible}
              onPress={onPickUp}
            />
          )}
        </>
      }
    >
      {needsMeasuring && <Notice tone="warning" message={t('stageMoves.unmeasuredMessage')} />}
      {isPickup && !itemCount && <Notice tone="warning" message={t('driving.noItemsMessage')} />}
      <View>
        {order.items.map((item) => (
          <ItemRow key={item.id} item={item} module={order.module} onPress={() => itemSheet.open(item.id)} />
        ))}
      </View>
      {isPickup && (
        <Button
          variant="tint"
          size="small"
          icon="add"
          label={t('orderItems.add')}
          onPress={() => itemSheet.open(null)}
        />
      )}
      {address && <DoorPositionPrompt address={address} />}
      <OrderItemSheet
        isVisible={itemSheet.isVisible}
        orderId={order.id}
        itemId={itemSheet.target}
        onClose={itemSheet.close}
      />
    </BottomSheet>
  );
}
