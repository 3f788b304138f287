import { createHttpClient, type HttpClient } from '../api/httpClient';
import { AppError } from '../domain/errors';
import type { UserSession } from '../sync/UserSession';
import type { AppDependencies } from './dependencies';

/** The extra argument of every thunk, listener and endpoint. */
export interface StoreServices {
  dependencies: AppDependencies;
  /** Sends no access token. */
  publicHttpClient: HttpClient;
  session: UserSession | null;
}

export function createStoreServices(dependencies: AppDependencies): StoreServices {
  return { dependencies, publicHttpClient: createHttpClient(dependencies.server), session: null };
}

export function requireSession({ session }: StoreServices): UserSession {
  if (!session) throw new AppError('not_authenticated', 'no user is signed in');
  return session;
}
