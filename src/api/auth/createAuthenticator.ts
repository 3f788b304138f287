import { getErrorDetails } from '../../domain/errors';
import type { Authenticator, HttpClient } from '../httpClient';
import { postTokenRefresh, type AuthTokens } from './auth.api';

interface AuthenticatorOptions {
  /** A client without an authenticator. */
  httpClient: HttpClient;
  tokens: AuthTokens;
  saveTokens(tokens: AuthTokens): Promise<void>;
  /** Called only when the server refuses the refresh token, never after a network error. */
  onExpired(): void;
}

/** Keeps one refresh in flight, however many requests are refused at once. */
export function createAuthenticator(options: AuthenticatorOptions): Authenticator {
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await postTokenRefresh(options.httpClient, tokens.refreshToken);
      // Saved before use: a restart must not go back to a token that the server has seen replaced.
      await options.saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (getErrorDetails(error).code === 'not_authenticated') options.onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => tokens.accessToken,
    async refreshTokens(rejectedAccessToken) {
      if (rejectedAccessToken !== tokens.accessToken) return;
      pendingRefresh ??= rotateTokens();
      await pendingRefresh;
    },
  };
}
