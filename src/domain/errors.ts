import type { Schemas } from './records';

export type ErrorCode = Schemas['ErrorCode'] | 'network_unreachable' | 'timeout' | 'unexpected_error';

const SERVER_FAULT_CODES: ErrorCode[] = ['internal_error', 'service_unavailable', 'unexpected_error'];

/** A serialisable error. `message` is technical; screens translate `code`. */
export interface ErrorDetails {
  code: ErrorCode;
  message: string;
}

export class AppError extends Error implements ErrorDetails {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof AppError) return { code: error.code, message: error.message };
  return { code: 'unexpected_error', message: String(error) };
}

export function isConnectionError(error: ErrorDetails): boolean {
  return error.code === 'network_unreachable' || error.code === 'timeout';
}

/** True when the same request may succeed later. */
export function isTransientError(error: ErrorDetails): boolean {
  return isConnectionError(error) || SERVER_FAULT_CODES.includes(error.code);
}
