import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormDateField } from '../../../components';
import { hasDeliveryVisit } from '../../../domain/orderDates';
import type { OrderFieldProps } from './orderForm';

/** The time of the first visit, and the date of the delivery. */
export function ScheduleFields({ form, values }: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <FormDateField
        form={form}
        name="appointmentTime"
        mode="time"
        isOptional
        label={t('orderForm.appointmentTime')}
        placeholder={t('orderForm.anyTime')}
        className="flex-1"
      />
      {hasDeliveryVisit(values) && (
        <FormDateField
          form={form}
          name="deliveryDate"
          isOptional
          minimumDate={values.pickupDate}
          label={t('orderForm.deliveryDate')}
          placeholder={t('common.choose')}
          className="flex-1"
        />
      )}
    </View>
  );
}
