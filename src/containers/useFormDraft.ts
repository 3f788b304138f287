import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { type DraftKind, useDraftStorage } from './useDraftStorage';

/**
 * Saves each edit of an open form, and restores it after the app was killed. Closing the form removes the
 * draft. A form that opens with other initial values, such as another caller's number, ignores it.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  kind: DraftKind,
  isOpen = true,
): { isDraftRestored: boolean } {
  const { readDraft, saveDraft, removeDraft } = useDraftStorage<Values>(kind);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    if (!isOpen) return undefined;
    let isCancelled = false;
    void readDraft().then((draft) => {
      if (isCancelled || !draft || JSON.stringify(draft.initialValues) !== JSON.stringify(getValues()))
        return;
      reset(draft.values, { keepDefaultValues: true });
      setIsDraftRestored(true);
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => saveDraft({ initialValues: defaultValues as Values, values }),
    });
    return () => {
      isCancelled = true;
      unsubscribe();
      removeDraft();
      setIsDraftRestored(false);
    };
  }, [isOpen, getValues, reset, subscribe, readDraft, saveDraft, removeDraft]);

  return { isDraftRestored };
}
