import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { OrderDatePicker } from '../../../containers/orders/OrderDatePicker';
import type { OrderDateField } from '../../../domain/orderDates';
import type { BulkActionProps } from './bulkAction';

function DateAction({ orders, onDone, field }: BulkActionProps & { field: OrderDateField }): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <Button
        label={t(`orderDates.${field}.action`)}
        variant="secondary"
        isDisabled={orders.length === 0}
        onPress={() => setIsPickerVisible(true)}
      />
      <OrderDatePicker
        orders={orders}
        field={field}
        isVisible={isPickerVisible}
        onSaved={onDone}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function PickupDateAction(props: BulkActionProps): ReactNode {
  return <DateAction {...props} field="pickupDate" />;
}

export function DeliveryDateAction(props: BulkActionProps): ReactNode {
  return <DateAction {...props} field="deliveryDate" />;
}
