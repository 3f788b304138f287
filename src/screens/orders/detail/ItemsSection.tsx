import { type ReactNode, Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, Text } from '../../../components';
import { ItemRow } from '../../../components/ItemRow';
import { OrderItemSheet } from '../../../containers/items/OrderItemSheet';
import { useSheetTarget } from '../../../containers/useSheetTarget';
import { findItemThumbnail } from '../../../domain/media';
import type { Order } from '../../../domain/records';
import { isStageFinished } from '../../../domain/stages';
import { useGalleryEntries } from '../../../store/media/mediaHooks';
import { useCanWrite } from '../../../store/session/sessionHooks';
import { OrderTotals } from './OrderTotals';

export function ItemsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const itemSheet = useSheetTarget<string>();
  const mediaEntries = useGalleryEntries(order);
  const canEdit = useCanWrite('editItems') && order.stage !== 'cancelled' && !order.isOpeningBalance;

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
        <Button
          label={t('orderItems.add')}
          variant="tint"
          size="small"
          icon="add"
          onPress={() => itemSheet.open(null)}
          className="mb-3"
        />
      )}
      <OrderTotals order={order} />
      <OrderItemSheet
        isVisible={itemSheet.isVisible}
        orderId={order.id}
        itemId={itemSheet.target}
        onClose={itemSheet.close}
      />
    </Card>
  );
}
