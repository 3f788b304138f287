import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormMoneyField, Text } from '../../components';
import { isNegativeMoney, type Money, parseTypedAmount, subtractMoney } from '../../domain/money';
import { useFormat } from '../../i18n';
import type { PaymentFormValues } from './paymentForm';

interface ChangeDueFieldProps {
  form: UseFormReturn<PaymentFormValues, unknown, PaymentFormValues>;
  amount: Money | null;
}

export function ChangeDueField({ form, amount }: ChangeDueFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const tendered = parseTypedAmount(useWatch({ control: form.control, name: 'tendered' }));
  const change = tendered && amount && subtractMoney(tendered, amount);

  return (
    <View className="flex-row gap-4">
      <View className="flex-1">
        <FormMoneyField
          form={form}
          name="tendered"
          label={t('collection.tendered')}
          hidesLabel
          placeholder={t('collection.tendered')}
        />
      </View>
      {!!change && !isNegativeMoney(change) && (
        <View accessible aria-live="polite" className="items-end justify-center">
          <Text variant="caption" color="muted">
            {t('collection.change')}
          </Text>
          <Text variant="title" color="success">
            {formatMoney(change)}
          </Text>
        </View>
      )}
    </View>
  );
}
