import type { ReactNode } from 'react';
import { formatWithMask } from 'react-native-mask-input';

import { TextField, type TextFieldProps } from './TextField';

const buildMask = (pattern: string) =>
  [...pattern].map((character) => (character === '#' ? /\d/ : character));

const MASKS = [
  { digitPattern: /^0(?:[1-9]\d{0,9})?$/, mask: buildMask('#### ### ## ##') },
  { digitPattern: /^[2-58]\d{0,9}$/, mask: buildMask('### ### ## ##') },
];

/** Groups a Turkish national number. Any other text stays as typed, so that no digit is dropped. */
function maskPhoneNumber(text: string): string {
  const digits = text.replace(/[\s()-]/g, '');
  const mask = MASKS.find(({ digitPattern }) => digitPattern.test(digits))?.mask;
  return mask ? formatWithMask({ text: digits, mask }).masked : text;
}

/** Holds the number as typed; read it with `parsePhoneNumber`. */
export function PhoneField({ onChangeText, ...fieldProps }: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="tel"
      autoComplete="off"
      placeholder="05xx xxx xx xx"
      onChangeText={(text) => onChangeText(maskPhoneNumber(text))}
      {...fieldProps}
    />
  );
}
