import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components';
import type { PaymentMethod } from '../../domain/records';

export const PAYMENT_METHODS: PaymentMethod[] = ['cash', 'card', 'transfer'];

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transfer: 'swap-horizontal-outline',
};

interface PaymentMethodPickerProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodPicker({ value, onChange }: PaymentMethodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paymentSheet.method')} className="flex-row gap-2.5">
      {PAYMENT_METHODS.map((method) => {
        const isSelected = method === value;
        const color = isSelected ? 'info' : 'secondary';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-label={t(`paymentMethods.${method}`)}
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            className={`min-h-[72px] flex-1 items-center justify-center gap-1 rounded-field ${isSelected ? 'border-2 border-primary bg-primary-tint' : 'border border-control'}`}
          >
            <Icon name={PAYMENT_METHOD_ICONS[method]} size={24} color={color} />
            <Text variant="label" color={color}>
              {t(`paymentMethods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
