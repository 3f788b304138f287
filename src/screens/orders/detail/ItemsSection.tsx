import { useNavigation } from '@react-navigation/native';
import { type ReactNode, Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter, Button, Card, Divider, Text } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { OrderItemSheet } from '../../../containers/items/OrderItemSheet';
import { PriceSmsOffer } from '../../../containers/plant/PriceSmsOffer';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { findItemThumbnail } from '../../../domain/media';
import { canHandOver } from '../../../domain/plant/handOver';
import type { Order } from '../../../domain/records';
import { listUndeliveredItems } from '../../../domain/routes/routeMutations';
import { isStageFinished } from '../../../domain/stages';
import { useGalleryEntries } from '../../../store/media/mediaHooks';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { OrderTotals } from './OrderTotals';

export function ItemsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOrderMeasured, setIsOrderMeasured] = useState(false);
  const itemSheet = useSheetTarget<string>();
  const mediaEntries = useGalleryEntries(order);
  const canEdit = useCanWrite('editItems') && order.stage !== 'cancelled' && !order.isOpeningBalance;
  const canDeliverPartly =
    canEdit && order.module === 'carpet' && canHandOver(order) && listUndeliveredItems(order).length > 1;

  return (
    <Card padding="rows" className="pt-1">
      {order.items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ItemRow
            item={item}
            module={order.module}
            photo={findItemThumbnail(mediaEntries, item.id)}
            onPress={canEdit ? () => itemSheet.open(item.id) : undefined}
          />
        </Fragment>
      ))}
      {order.items.length === 0 && (
        <Text variant="small" color="muted" className="py-3 text-center">
          {t('orders.noItems')}
        </Text>
      )}
      {canEdit && !isStageFinished(order.stage) && (
        <View className="mb-3">
          <ActionFooter>
            <Button
              label={t('orderItems.add')}
              variant="tint"
              size="small"
              icon="add"
              onPress={() => itemSheet.open(null)}
            />
            {canDeliverPartly && (
              <Button
                label={t('handOver.handOverSome')}
                variant="tint"
                size="small"
                onPress={() => navigation.navigate('HandOver', { orderId: order.id })}
              />
            )}
          </ActionFooter>
        </View>
      )}
      {isOrderMeasured && <PriceSmsOffer orderId={order.id} className="mb-3" />}
      <OrderTotals order={order} />
      <OrderItemSheet
        isVisible={itemSheet.isVisible}
        orderId={order.id}
        itemId={itemSheet.target}
        onOrderMeasured={() => setIsOrderMeasured(true)}
        onClose={itemSheet.close}
      />
    </Card>
  );
}
