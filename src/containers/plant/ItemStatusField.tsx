import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '../../components';
import type { OrderItem } from '../../domain/records';
import { formatItemStatus } from '../../i18n/itemText';
import { ItemStatusSheet } from './ItemStatusSheet';

/** Shows an item's status and rack, and opens the sheet that saves them. */
export function ItemStatusField({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FieldButton
        label={t('plant.statusAndRack')}
        valueText={formatItemStatus(t, item)}
        icon="chevron-forward"
        onPress={() => setIsSheetVisible(true)}
      />
      <ItemStatusSheet isVisible={isSheetVisible} item={item} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
