import type { ErrorCode } from '../domain/errors';
import { errors } from './en/errors';
import { i18n } from './i18n';

/** Returns the `code` of `error`, or `unexpected_error` when it has none that the app knows. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
  return Object.hasOwn(errors, code) ? (code as ErrorCode) : 'unexpected_error';
}

/** Does not compile while an `ErrorCode` is missing from `en/errors.ts`. */
export function getErrorMessage(error: unknown): string {
  const code: keyof typeof errors = getErrorCode(error);
  return i18n.t(`errors.${code}`);
}
