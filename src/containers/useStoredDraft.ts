import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';

import { useCurrentUser } from '../store/session/sessionHooks';

export interface DraftStorage<Draft> {
  /** The draft from before this screen opened: undefined while it is being read, null without one. */
  restoredDraft: Draft | null | undefined;
  saveDraft: (draft: Draft) => void;
  removeDraft: () => void;
}

// A draft is a safety copy, so a failure of its storage must not stop the form.
const ignoreStorageError = () => null;

/** Unsaved input of the signed-in user. `subject` tells apart the drafts of one `kind`. */
export function useStoredDraft<Draft>(kind: `${string}Draft`, subject: string): DraftStorage<Draft> {
  const storageKey = `${kind}:${useCurrentUser().id}:${subject}`;
  const [restoredDraft, setRestoredDraft] = useState<Draft | null>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey)
      .then((json) => (json ? (JSON.parse(json) as Draft) : null))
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
