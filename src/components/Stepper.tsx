import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({ label, value, onChange, min, max }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" aria-live="polite" className="min-w-10 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
