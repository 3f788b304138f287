import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemDraft } from '../domain/itemDrafts';
import type { ThumbnailSource } from '../domain/media';
import { calculateLineTotal, isItemCollected, needsMeasuring } from '../domain/pricing';
import type { OrderItem, OrderModule } from '../domain/records';
import { useFormat } from '../i18n';
import { formatItemSize, formatItemStatus } from '../i18n/itemText';
import { ItemThumbnail } from './ItemThumbnail';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ItemRowProps {
  item: ItemDraft & Partial<Pick<OrderItem, 'labelCode' | 'rack'>>;
  module: OrderModule;
  photo?: ThumbnailSource;
  /** `draft` is a row of the order form: it shows the unit price, and "Measure later" for no size. */
  variant?: 'saved' | 'draft';
  onPress?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-3';

export function ItemRow({ item, module, photo, variant = 'saved', onPress }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const isCollected = isItemCollected(item);
  const hasTotal = isCollected && !needsMeasuring(item);
  const { status, rack = '' } = item;
  const showsStatus = variant === 'saved' && isCollected && (status !== 'received' || rack !== '');

  function describeQuantity(): string {
    if (!isCollected) return t('orderItems.notCollected');
    return variant === 'draft' && !hasTotal ? t('orderItems.measureLater') : formatItemSize(t, item);
  }

  const details =
    variant === 'draft'
      ? [describeQuantity(), formatUnitPrice(item.unitPrice, item.pricing)]
      : [item.labelCode, describeQuantity()];
  const content = (
    <>
      <View className={isCollected ? '' : 'opacity-40'}>
        <ItemThumbnail item={item} module={module} photo={photo} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="strong" color={isCollected ? 'main' : 'muted'} className="grow basis-1/2">
            {item.kind}
          </Text>
          <Text variant="strong" weight="bold" color={hasTotal ? 'main' : 'muted'} className="ml-auto">
            {hasTotal ? formatMoney(calculateLineTotal(item)) : '—'}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="small" color={variant === 'saved' && needsMeasuring(item) ? 'warning' : 'muted'}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {showsStatus && (
            <Text variant="small" color="muted">
              {formatItemStatus(t, { status, rack })}
            </Text>
          )}
        </View>
        {!!item.note && (
          <Text variant="small" color="secondary">
            {item.note}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable accessibilityHint={t('orderItems.edit')} onPress={onPress} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  );
}
