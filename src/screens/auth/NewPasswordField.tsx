import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { PASSWORD_INPUT_PROPS } from './authForms';

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      onSubmitEditing={onSubmit}
      {...PASSWORD_INPUT_PROPS}
    />
  );
}
