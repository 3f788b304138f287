import { isAxiosError } from 'axios';

import { AppError, getErrorDetails, type ErrorDetails } from '../domain/errors';

function isErrorDetails(body: unknown): body is ErrorDetails {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

const GATEWAY_STATUSES = [502, 503, 504];

export function convertHttpError(error: unknown): AppError {
  if (!isAxiosError(error)) {
    const { code, message } = getErrorDetails(error);
    return new AppError(code, message);
  }
  const { response, message } = error;
  if (!response) return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_unreachable', message);
  if (isErrorDetails(response.data)) return new AppError(response.data.code, response.data.message);
  // A body without an error code comes from a proxy, not from the API.
  return new AppError(
    GATEWAY_STATUSES.includes(response.status) ? 'network_unreachable' : 'unexpected_error',
    message,
  );
}
