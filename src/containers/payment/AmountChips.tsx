import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from '../../components';
import type { Money } from '../../domain/money';
import { suggestRoundAmounts } from '../../domain/paymentSuggestions';
import { useFormat } from '../../i18n';

interface AmountChipsProps {
  amountDue: Money;
  value: Money | null;
  onChange: (amount: Money) => void;
}

export function AmountChips({ amountDue, value, onChange }: AmountChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2">
      <FilterChip
        label={t('paymentSheet.full', { amount: formatMoney(amountDue) })}
        isSelected={value === amountDue}
        onPress={() => onChange(amountDue)}
      />
      {suggestRoundAmounts(amountDue).map((amount) => (
        <FilterChip
          key={amount}
          label={formatMoney(amount, { isCompact: true })}
          isSelected={value === amount}
          onPress={() => onChange(amount)}
        />
      ))}
    </View>
  );
}
