import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField } from '../../components';
import { usePressDefaultButton } from '../../components/form/defaultButton';
import { MAX_FOOTER_LENGTH } from '../../domain/templates';

interface FooterTextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function FooterTextField({ value, onChangeText }: FooterTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const pressDefaultButton = usePressDefaultButton();
  return (
    <TextField
      label={t('templates.footerText')}
      placeholder={t('templates.footerPlaceholder')}
      hint={`${value.length} / ${MAX_FOOTER_LENGTH}`}
      value={value}
      maxLength={MAX_FOOTER_LENGTH}
      returnKeyType="done"
      onChangeText={onChangeText}
      onSubmitEditing={Platform.OS === 'web' ? pressDefaultButton : undefined}
    />
  );
}
