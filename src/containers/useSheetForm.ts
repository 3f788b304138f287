import { yupResolver } from '@hookform/resolvers/yup';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useAsyncPress } from '../components';
import { useConfirmDiscard } from './useDiscardGuard';

interface SheetFormOptions<Values> {
  isVisible: boolean;
  /** Read each time the sheet opens. */
  initialValues: Values;
  schema: AnyObjectSchema;
  /** `initialValues` are those from when the sheet opened. The sheet closes unless this rejects. */
  onSubmit: (values: Values, initialValues: Values) => unknown;
  onClose: () => void;
}

interface SheetForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  saveError: unknown;
  isSaving: boolean;
  handleSubmit: () => void;
  /** Asks before it discards an edit. */
  handleClose: () => Promise<void>;
}

/** The form of a `BottomSheet` that stays mounted while it is closed. */
export function useSheetForm<Values extends FieldValues>({
  isVisible,
  initialValues,
  schema,
  onSubmit,
  onClose,
}: SheetFormOptions<Values>): SheetForm<Values> {
  const confirmDiscard = useConfirmDiscard();
  const [saveError, setSaveError] = useState<unknown>(null);
  const form = useForm<Values, unknown, Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: yupResolver(schema) as Resolver<Values, unknown, Values>,
  });
  const { isDirty, defaultValues, submitCount } = form.formState;
  const resetForm = useEffectEvent(() => form.reset(initialValues));

  useLayoutEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);

  async function saveValues(values: Values) {
    try {
      await onSubmit(values, defaultValues as Values);
      onClose();
    } catch (error) {
      setSaveError(error);
    }
  }

  const { isPending, handlePress } = useAsyncPress(() => {
    setSaveError(null);
    // The button can still be tapped during the closing animation.
    return isVisible && form.handleSubmit(saveValues)();
  });

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return {
    form,
    saveError: submitCount > 0 ? saveError : null,
    isSaving: isPending,
    handleSubmit: handlePress,
    handleClose,
  };
}
