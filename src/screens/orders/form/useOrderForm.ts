import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import { type Resolver, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { useDiscardGuard } from '../../../containers/useDiscardGuard';
import type { MutationDraft } from '../../../domain/mutations/applyMutation';
import { useSaveMutations } from '../../../store/sync/syncHooks';
import { buildOrderSchema, type OrderForm, type OrderFormValues } from './orderForm';
import type { OrderDraftStorage } from './useOrderDraft';

export interface OrderFormOptions {
  /** The values without a draft. */
  defaultValues: OrderFormValues;
  draftStorage: OrderDraftStorage;
  buildMutations: (values: OrderFormValues, initialValues: OrderFormValues) => MutationDraft[];
  onSaved: (orderId: string) => void;
}

interface OrderFormState {
  form: OrderForm;
  values: OrderFormValues;
  initialValues: OrderFormValues;
  isDraftRestored: boolean;
  saveError: unknown;
  handleStartOver: () => void;
  handleSave: () => Promise<void>;
}

/** Keeps a draft of every edit, and asks before the user leaves one behind. */
export function useOrderForm({
  defaultValues,
  draftStorage,
  buildMutations,
  onSaved,
}: OrderFormOptions): OrderFormState {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  const saveMutations = useSaveMutations();
  const { restoredDraft, saveDraft, removeDraft } = draftStorage;
  const [initialValues, setInitialValues] = useState(restoredDraft?.initialValues ?? defaultValues);
  const [saveError, setSaveError] = useState<unknown>(null);
  const isSaved = useRef(false);
  const form = useForm<OrderFormValues>({
    defaultValues: restoredDraft?.values ?? defaultValues,
    resolver: yupResolver(buildOrderSchema(t)) as Resolver<OrderFormValues>,
  });
  const values = useWatch({ control: form.control }) as OrderFormValues;
  const isEdited = JSON.stringify(values) !== JSON.stringify(initialValues);
  const { allowLeaving } = useDiscardGuard(isEdited, removeDraft);

  useEffect(() => {
    if (isEdited && !isSaved.current) saveDraft({ initialValues, values });
    else removeDraft();
  }, [isEdited, initialValues, values, saveDraft, removeDraft]);

  async function saveOrder(validValues: OrderFormValues) {
    // The button can still be tapped while the screen slides away.
    if (isSaved.current) return;
    try {
      await saveMutations(buildMutations(validValues, initialValues));
    } catch (error) {
      setSaveError(error);
      return;
    }
    isSaved.current = true;
    removeDraft();
    allowLeaving();
    showSuccess(t('orderForm.saved'));
    onSaved(validValues.id);
  }

  return {
    form,
    values,
    initialValues,
    isDraftRestored: initialValues === restoredDraft?.initialValues,
    saveError,
    handleStartOver: () => {
      setInitialValues(defaultValues);
      form.reset(defaultValues);
    },
    // The field with the error may be scrolled out of view.
    handleSave: () =>
      form.handleSubmit(saveOrder, (errors) => showError(Object.values(errors)[0]?.message))(),
  };
}
