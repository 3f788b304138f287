import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormTextField } from '../../components';
import type { PaymentMethod } from '../../domain/records';
import { PaymentMethodPicker } from './PaymentMethodPicker';

interface FieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  name: FieldPath<Values>;
}

export function AmountField<Values extends FieldValues>(
  props: FieldProps<Values> & { label?: string; hint?: string },
): ReactNode {
  const { t } = useTranslation();
  return <FormMoneyField size="large" label={t('paymentSheet.amount')} {...props} />;
}

export function MethodField<Values extends FieldValues>({ form, name }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <PaymentMethodPicker value={field.value as PaymentMethod} onChange={field.onChange} />;
}

export function NoteField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormTextField label={t('common.note')} hidesLabel placeholder={t('common.note')} {...props} />;
}
