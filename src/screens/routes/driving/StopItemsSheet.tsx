import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Notice } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { OrderItemSheet } from '../../../containers/items/OrderItemSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { hasUnmeasuredItems } from '../../../domain/orderSummary';
import { isCompletedOnSite } from '../../../domain/plant/stageAdvance';
import { listItemsInScope, type DeliveryScope } from '../../../domain/routes/completion';
import type { Stop } from '../../../domain/routes/stops';
import { useAppSelector } from '../../../store/hooks';
import { formatItemCount, getStopName } from '../stops/routeText';
import { DoorPositionPrompt } from './DoorPositionPrompt';
import { PickupActions } from './PickupActions';

interface StopItemsSheetProps {
  isVisible: boolean;
  stop: Stop;
  scope: DeliveryScope;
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
  scope,
  onPickUp,
  onHandOver,
  onClose,
}: StopItemsSheetProps): ReactNode {
  const { t } = useTranslation();
  const itemSheet = useSheetTarget<string>();
  const isFocused = useIsFocused();
  const isExporting = useAppSelector((state) => state.printing.exportRequest !== null);
  const { order, address } = stop;
  const isPickup = stop.kind === 'pickup';
  const canHandOver = !isPickup || isCompletedOnSite(order);
  const needsMeasuring = canHandOver && hasUnmeasuredItems({ items: listItemsInScope(order, scope) });
  const itemCount = formatItemCount(t, stop);
  const pickupLabel = itemCount
    ? t('driving.confirmPickup', { items: itemCount })
    : t('driving.confirmPickupWithoutItems');

  return (
    <BottomSheet
      // Hidden while the camera screen or the labels' PDF is shown, and visible again afterwards.
      isVisible={isVisible && isFocused && !isExporting}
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
      {isPickup && <PickupActions order={order} />}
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
