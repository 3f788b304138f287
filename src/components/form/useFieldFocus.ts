import { type RefCallback, useCallback } from 'react';
import type { TextInput } from 'react-native';

const inputsByForm = new WeakMap<object, Map<string, TextInput | null>>();

interface FieldFocus {
  inputRef: RefCallback<TextInput>;
  focusField: (name: string) => void;
}

/**
 * Moves the focus between the text fields of the form with `control`. react-hook-form's `setFocus` waits
 * for a timeout, so the letters typed right after Enter would land in the previous field.
 */
export function useFieldFocus(control: object, name: string, fieldRef: RefCallback<TextInput>): FieldFocus {
  const inputRef = useCallback(
    (input: TextInput | null) => {
      inputsByForm.set(control, (inputsByForm.get(control) ?? new Map()).set(name, input));
      fieldRef(input);
    },
    [control, name, fieldRef],
  );
  return { inputRef, focusField: (otherName) => inputsByForm.get(control)?.get(otherName)?.focus() };
}
