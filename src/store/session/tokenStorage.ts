import type { AuthTokens } from '../../api/auth/auth.api';
import type { SecureStorage } from '../../platform/deviceInterfaces';

const TOKENS_KEY = 'kirkit.tokens';

export async function loadTokens(storage: SecureStorage): Promise<AuthTokens | null> {
  const json = await storage.getItem(TOKENS_KEY);
  return json ? (JSON.parse(json) as AuthTokens) : null;
}

export function saveTokens(storage: SecureStorage, tokens: AuthTokens): Promise<void> {
  return storage.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function deleteTokens(storage: SecureStorage): Promise<void> {
  return storage.removeItem(TOKENS_KEY);
}
