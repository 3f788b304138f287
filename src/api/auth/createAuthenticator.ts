import { getErrorDetails, type ErrorCode } from '../../domain/errors';
import type { Authenticator, HttpClient } from '../httpClient';
import { postTokenRefresh, type AuthTokens } from './auth.api';

const REFUSAL_CODES: ErrorCode[] = ['not_authenticated', 'account_disabled'];
// A token that is refused later than this may have expired on a slow network or in a suspended app.
const NEW_TOKEN_PERIOD_MS = 10_000;

interface AuthenticatorOptions {
  /** A client without an authenticator. */
  httpClient: HttpClient;
  tokens: AuthTokens;
  saveTokens(tokens: AuthTokens): Promise<void>;
  /** Called when the server refuses the refresh or the token that it gave, never after a network error. */
  onExpired(): void;
}

function isRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorDetails(error).code);
}

/** Keeps one refresh in flight, however many requests are refused at once. */
export function createAuthenticator(options: AuthenticatorOptions): Authenticator {
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;
  let refreshStartedAtMs = 0;

  async function rotateTokens(): Promise<void> {
    refreshStartedAtMs = Date.now();
    try {
      const newTokens = await postTokenRefresh(options.httpClient, tokens.refreshToken);
      // Saved before use: a restart must not go back to a token that the server has seen replaced.
      await options.saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (isRefusal(error)) options.onExpired();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function sendAfterRefresh<Body>(send: (accessToken: string) => Promise<Body>): Promise<Body> {
    await (pendingRefresh ??= rotateTokens());
    const deadlineMs = refreshStartedAtMs + NEW_TOKEN_PERIOD_MS;
    try {
      return await send(tokens.accessToken);
    } catch (error) {
      if (isRefusal(error) && Date.now() < deadlineMs) options.onExpired();
      throw error;
    }
  }

  async function authenticate<Body>(send: (accessToken: string) => Promise<Body>): Promise<Body> {
    const { accessToken } = tokens;
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // Another request may have replaced the token while this one was in flight.
      return accessToken === tokens.accessToken ? sendAfterRefresh(send) : authenticate(send);
    }
  }

  return { getAccessToken: () => tokens.accessToken, authenticate };
}
