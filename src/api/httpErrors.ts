import { isAxiosError } from 'axios';

import { AppError, getErrorDetails, type ErrorCode, type ErrorDetails } from '../domain/errors';

function isErrorDetails(body: unknown): body is ErrorDetails {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** For a response without a readable error code: one from a proxy, or one to a request for a file. */
const STATUS_ERROR_CODES: Record<number, ErrorCode> = {
  401: 'not_authenticated',
  403: 'not_allowed',
  413: 'request_too_large',
  502: 'network_unreachable',
  503: 'network_unreachable',
  504: 'network_unreachable',
};

export function convertHttpError(error: unknown): AppError {
  if (!isAxiosError(error)) {
    const { code, message } = getErrorDetails(error);
    return new AppError(code, message);
  }
  const { response, message } = error;
  if (!response) return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable', message);
  if (isErrorDetails(response.data)) return new AppError(response.data.code, response.data.message);
  return new AppError(STATUS_ERROR_CODES[response.status] ?? 'unexpected_error', message);
}
