import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useAsyncPress } from '../../components';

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
  onSubmit: (values: Values, form: UseFormReturn<Values, unknown, Values>) => Promise<unknown>,
): RequestForm<Values> {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm<Values, unknown, Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values, unknown, Values>,
  });
  const { isPending, handlePress } = useAsyncPress(() => {
    setSubmitError(null);
    return form.handleSubmit((values) => onSubmit(values, form).catch(setSubmitError))();
  });
  return { form, submitError, isSubmitting: isPending, handleSubmit: handlePress };
}
