import type { Schemas } from '../../domain/records';
import type { HttpClient } from '../httpClient';

export type AuthTokens = Schemas['AuthTokens'];
export type RegisterRequest = Schemas['RegisterRequest'];
export type SignInRequest = Schemas['SignInRequest'];

export function postRegistration(httpClient: HttpClient, data: RegisterRequest): Promise<AuthTokens> {
  return httpClient.request({ method: 'POST', url: '/auth/register', data });
}

export function postSignIn(httpClient: HttpClient, data: SignInRequest): Promise<AuthTokens> {
  return httpClient.request({ method: 'POST', url: '/auth/login', data });
}

export function postTokenRefresh(httpClient: HttpClient, refreshToken: string): Promise<AuthTokens> {
  return httpClient.request({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
}

export function postSignOut(httpClient: HttpClient, refreshToken: string): Promise<void> {
  return httpClient.request({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}
