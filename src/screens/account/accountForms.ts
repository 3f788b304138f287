import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { type AnyObjectSchema, string, type StringSchema } from 'yup';

import { useAsyncPress } from '../../components';

const CODE_LENGTH = 10;

export const CODE_INPUT_PROPS = {
  placeholder: 'XXXXX-XXXXX',
  autoCapitalize: 'characters',
  autoComplete: 'one-time-code',
  autoCorrect: false,
} as const;

/** Also accepts a pasted message or link that holds a code. The server ignores case and punctuation. */
export function buildCodeRule(t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .transform((text: string) => /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)?.[0] ?? text.trim())
    .test('code', t('join.codeInvalid'), (code) => code.replace(/[\s-]/g, '').length === CODE_LENGTH);
}

interface RequestForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  submitError: unknown;
  isSubmitting: boolean;
  handleSubmit: () => void;
}

/** A screen's form that sends one request. A rejection of `onSubmit` becomes `submitError`. */
export function useRequestForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  initialValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
): RequestForm<Values> {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm<Values, unknown, Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values, unknown, Values>,
  });
  const { isPending, handlePress } = useAsyncPress(() => {
    setSubmitError(null);
    return form.handleSubmit((values) => onSubmit(values).catch(setSubmitError))();
  });
  return { form, submitError, isSubmitting: isPending, handleSubmit: handlePress };
}
