import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { getDisplayCode } from '../../../domain/labels';
import type { Order, OrderItem } from '../../../domain/records';
import { listDeliveryScopes, type DeliveryScope } from '../../../domain/routes/completion';
import { isItemLoaded, listUndeliveredItems } from '../../../domain/routes/routeMutations';

const SCOPE_ICONS = {
  noItems: 'time-outline',
  loadedItems: 'car-outline',
  allItems: 'checkmark-done',
} as const;

interface DeliveryScopeSheetProps {
  isVisible: boolean;
  order: Order;
  onSelect: (scope: DeliveryScope) => unknown;
  onClose: () => void;
}

function joinCodes(items: OrderItem[]): string {
  return items.map(getDisplayCode).join(', ');
}

/** Asks what the customer receives, when some items were not loaded or some are already delivered. */
export function DeliveryScopeSheet({ order, onSelect, ...sheetProps }: DeliveryScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const scopes = listDeliveryScopes(order);
  const items = listUndeliveredItems(order);
  const isPartlyLoaded = scopes.includes('loadedItems');

  return (
    <ActionSheet
      {...sheetProps}
      title={t(isPartlyLoaded ? 'driving.notLoadedTitle' : 'driving.remainingTitle')}
      subtitle={
        isPartlyLoaded
          ? t('loadCheck.missingCodes', { codes: joinCodes(items.filter((item) => !isItemLoaded(item))) })
          : joinCodes(items)
      }
      actions={scopes.map((scope) => ({
        label: t(`driving.scopes.${scope}`),
        icon: SCOPE_ICONS[scope],
        onPress: () => onSelect(scope),
      }))}
    />
  );
}
