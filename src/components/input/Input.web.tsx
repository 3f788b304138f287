import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

/** Safari drops a selection made during a click, so it is made again afterwards unless typing has begun. */
function selectText(input: HTMLInputElement): void {
  input.select();
  const timer = setTimeout(() => document.activeElement === input && input.select());
  input.addEventListener('input', () => clearTimeout(timer), { once: true });
}

/**
 * Corrects two props of react-native-web's `TextInput`. It ignores `submitBehavior`, and its
 * `selectTextOnFocus` selects after a timeout, so the second digit typed would replace the first.
 */
export function Input({
  selectTextOnFocus,
  submitBehavior,
  onFocus,
  ...inputProps
}: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  return (
    <TextInput
      blurOnSubmit={submitBehavior && submitBehavior === 'blurAndSubmit'}
      onFocus={(event) => {
        if (selectTextOnFocus && event.target instanceof HTMLInputElement) selectText(event.target);
        onFocus?.(event);
      }}
      {...inputProps}
    />
  );
}
