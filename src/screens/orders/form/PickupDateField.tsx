import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '../../../components';
import { DateChips } from '../../../containers/DateChips';
import { getPickupDateLabel } from '../../../i18n/orderText';
import { useToday } from '../../../store/session/sessionHooks';
import { type OrderFieldProps, setOrderValues } from './orderForm';

export function PickupDateField({ form, values: { pickupDate, module } }: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const label = getPickupDateLabel(t, module);

  return (
    <View className="mt-1 gap-1">
      <SectionLabel label={label} />
      <DateChips
        title={label}
        firstDate={today}
        value={pickupDate}
        onChange={(date) => setOrderValues(form, { pickupDate: date })}
      />
    </View>
  );
}
