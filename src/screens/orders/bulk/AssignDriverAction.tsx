import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { AssignDriverSheet } from '../../../containers/orders/AssignDriverSheet';
import type { BulkActionProps } from './bulkAction';

export function AssignDriverAction({ orders, onDone }: BulkActionProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={t('assignment.assignDriver')}
        isDisabled={orders.length === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <AssignDriverSheet
        orders={orders}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onAssigned={onDone}
      />
    </>
  );
}
