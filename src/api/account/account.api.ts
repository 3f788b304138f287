import type { Schemas, User } from '../../domain/records';
import type { AuthTokens } from '../auth/auth.api';
import type { HttpClient } from '../httpClient';

export type PasswordResetConfirmation = Schemas['PasswordResetConfirmation'];
export type BusinessDeletion = Schemas['BusinessDeletion'];

// The server's time grows with the number of orders, and a retry would find the user deleted.
const DELETION_TIMEOUT_MS = 300_000;

export function patchProfile(httpClient: HttpClient, data: Schemas['ProfileUpdate']): Promise<User> {
  return httpClient.request({ method: 'PATCH', url: '/profile', data });
}

export function putPassword(httpClient: HttpClient, data: Schemas['PasswordChange']): Promise<void> {
  return httpClient.request({ method: 'PUT', url: '/auth/password', data });
}

export function postPasswordResetRequest(httpClient: HttpClient, email: string): Promise<void> {
  return httpClient.request({ method: 'POST', url: '/auth/password-reset', data: { email } });
}

export function postPasswordReset(
  httpClient: HttpClient,
  data: PasswordResetConfirmation,
): Promise<AuthTokens> {
  return httpClient.request({ method: 'POST', url: '/auth/password-reset/confirm', data });
}

export function postBusinessDeletion(httpClient: HttpClient, data: BusinessDeletion): Promise<void> {
  return httpClient.request({
    method: 'POST',
    url: '/business/deletion',
    data,
    timeout: DELETION_TIMEOUT_MS,
  });
}
