import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';

import { useCurrentUser } from '../store/session/sessionHooks';

export interface Draft<Values> {
  /** The values that the user started from. */
  initialValues: Values;
  values: Values;
}

export interface DraftStorage<Values> {
  readDraft: () => Promise<Draft<Values> | null>;
  saveDraft: (draft: Draft<Values>) => void;
  removeDraft: () => void;
}

/** The forms that keep a draft. A draft is not encrypted, so none of them holds a password or a payment. */
export type DraftKind = 'order' | 'customer' | 'business' | 'route';

// A draft is a backup, so a failure of its storage must not stop the form.
const ignoreStorageError = () => null;

/** The signed-in user's unsaved form. `subject` distinguishes the forms of a kind that each have a draft. */
export function useDraftStorage<Values>(kind: DraftKind, subject = 'new'): DraftStorage<Values> {
  const storageKey = `${kind}Draft:${useCurrentUser().id}:${subject}`;
  return useMemo(
    () => ({
      readDraft: () =>
        AsyncStorage.getItem(storageKey)
          .then((json) => (json ? (JSON.parse(json) as Draft<Values>) : null))
          .catch(ignoreStorageError),
      saveDraft: (draft) =>
        void AsyncStorage.setItem(storageKey, JSON.stringify(draft)).catch(ignoreStorageError),
      removeDraft: () => void AsyncStorage.removeItem(storageKey).catch(ignoreStorageError),
    }),
    [storageKey],
  );
}
