import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';

import { useCurrentUser } from '../../../store/session/sessionHooks';
import type { OrderFormValues } from './orderForm';

export interface OrderDraft {
  /** The values that the user started from. An edit saves its difference from these. */
  initialValues: OrderFormValues;
  values: OrderFormValues;
}

export interface OrderDraftStorage {
  /** The draft from before this screen opened: undefined while it is being read, null without one. */
  restoredDraft: OrderDraft | null | undefined;
  saveDraft: (draft: OrderDraft) => void;
  removeDraft: () => void;
}

// A draft is a safety copy, so a failure of its storage must not stop the form.
const ignoreStorageError = () => null;

/** The unsaved form of the signed-in user. `subject` tells apart the forms that can each have a draft. */
export function useOrderDraft(subject: string): OrderDraftStorage {
  const storageKey = `orderDraft:${useCurrentUser().id}:${subject}`;
  const [restoredDraft, setRestoredDraft] = useState<OrderDraft | null>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey)
      .then((json) => (json ? (JSON.parse(json) as OrderDraft) : null))
      .catch(ignoreStorageError)
      .then(setRestoredDraft);
  }, [storageKey]);

  return useMemo(
    () => ({
      restoredDraft,
      saveDraft: (draft) =>
        void AsyncStorage.setItem(storageKey, JSON.stringify(draft)).catch(ignoreStorageError),
      removeDraft: () => void AsyncStorage.removeItem(storageKey).catch(ignoreStorageError),
    }),
    [restoredDraft, storageKey],
  );
}
