import { getRandomValues, randomUUID } from 'expo-crypto';

const TRACKING_TOKEN_LENGTH = 22;
// Letters and digits only: messaging apps drop a trailing "-" or "_" when they detect a link.
const TRACKING_TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function createId(): string {
  return randomUUID();
}

export function createTrackingToken(): string {
  const randomValues = getRandomValues(new Uint32Array(TRACKING_TOKEN_LENGTH));
  return Array.from(randomValues, (value) =>
    TRACKING_TOKEN_ALPHABET.charAt(value % TRACKING_TOKEN_ALPHABET.length),
  ).join('');
}
