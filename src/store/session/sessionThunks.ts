import {
  postRegistration,
  postSignIn,
  postSignOut,
  type AuthTokens,
  type RegisterRequest,
  type SignInRequest,
} from '../../api/auth/auth.api';
import { fetchBusiness } from '../../api/business/business.api';
import { getErrorDetails } from '../../domain/errors';
import { createId } from '../../platform/random';
import { openLocalDatabase } from '../../storage/LocalDatabase';
import { clearCachedRecords } from '../../storage/recordWrites';
import { getSyncValue, setSyncValue } from '../../storage/syncValues';
import { hasUnsentWork } from '../../storage/unsentWork';
import { forwardUnsentPayments } from '../../sync/forwardUnsentPayments';
import { UserSession } from '../../sync/UserSession';
import { LOCAL_DATA_TAG, localApi, remoteApi } from '../baseApi';
import type { AppThunk } from '../storeTypes';
import { syncFinished, syncStarted } from '../sync/syncSlice';
import {
  localDataChanged,
  sessionEnded,
  sessionRestoreFailed,
  sessionStarted,
  type SessionEndReason,
} from './sessionSlice';
import { deleteTokens, loadTokens, saveTokens } from './tokenStorage';

function getDatabaseName(userId: string): string {
  return `kirkit-${userId}.db`;
}

function createUserSession(tokens: AuthTokens): AppThunk<Promise<UserSession>> {
  return async (dispatch, _getState, { dependencies }) =>
    new UserSession({
      tokens,
      server: dependencies.server,
      database: await openLocalDatabase(await dependencies.openDatabase(getDatabaseName(tokens.user.id))),
      openSocket: dependencies.openSocket,
      getTime: () => new Date(),
      createId,
      saveTokens: (newTokens) => saveTokens(dependencies.secureStorage, newTokens),
      onExpired: () => void dispatch(endRefusedSession()),
      onLocalChange: (summary) => {
        dispatch(localDataChanged(summary));
        dispatch(localApi.util.invalidateTags([LOCAL_DATA_TAG]));
      },
      onSyncStarted: () => dispatch(syncStarted()),
      onSyncFinished: (error) => dispatch(syncFinished(error)),
    });
}

/** Needs the network only on the first start after signing in. */
async function ensureBusinessIsStored({ database, httpClient }: UserSession): Promise<void> {
  if (await database.read((connection) => getSyncValue(connection, 'business'))) return;
  const business = await fetchBusiness(httpClient);
  await database.write((connection) => setSyncValue(connection, 'business', business));
}

function openSession(tokens: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const session = await dispatch(createUserSession(tokens));
    try {
      await ensureBusinessIsStored(session);
      await session.publishLocalChange();
    } catch (error) {
      await session.database.close();
      throw error;
    }
    services.session = session;
    dispatch(sessionStarted());
    if (getState().sync.isConnected) session.resume();
  };
}

/** Signs in with tokens that the server has just issued. */
export function startSession(tokens: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    await saveTokens(dependencies.secureStorage, tokens);
    await dispatch(openSession(tokens));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies }) => {
    try {
      const tokens = await loadTokens(dependencies.secureStorage);
      if (tokens) await dispatch(openSession(tokens));
      else dispatch(sessionEnded('signedOut'));
    } catch (error) {
      const details = getErrorDetails(error);
      dispatch(
        details.code === 'not_authenticated' ? sessionEnded('expired') : sessionRestoreFailed(details),
      );
    }
  };
}

/** Removes the tokens and the cached records. Unsent work stays, unless the business was deleted. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { session, dependencies } = services;
    if (!session) return;
    services.session = null;
    await session.stop();
    await deleteTokens(dependencies.secureStorage);
    await session.database.write(clearCachedRecords);
    const isDatabaseKept = reason !== 'deleted' && (await session.database.read(hasUnsentWork));
    await session.database.close();
    // In a browser expo-sqlite holds six files, which the users of a shared computer would otherwise fill.
    if (!isDatabaseKept) await dependencies.deleteDatabase(getDatabaseName(session.user.id));
    dispatch(sessionEnded(reason));
    dispatch(localApi.util.resetApiState());
    dispatch(remoteApi.util.resetApiState());
  };
}

/** The tokens stay until the payments are forwarded: the next sync is refused too, and calls this again. */
function endRefusedSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { session, dependencies, publicHttpClient } = services;
    const tokens = await loadTokens(dependencies.secureStorage);
    if (!session || !tokens) return;
    const reason = await forwardUnsentPayments(session.database, publicHttpClient, tokens.refreshToken).then(
      (isForwarded): SessionEndReason => (isForwarded ? 'paymentsForwarded' : 'expired'),
      () => null,
    );
    // Another user may have signed in during the request.
    if (reason && services.session === session) await dispatch(endSession(reason));
  };
}

export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { publicHttpClient }) =>
    dispatch(startSession(await postSignIn(publicHttpClient, request)));
}

export function registerBusiness(request: RegisterRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { publicHttpClient }) => {
    // With the same businessId, a retry after a lost response signs in instead of failing.
    const tokens = await postRegistration(publicHttpClient, { ...request, businessId: createId() });
    await dispatch(startSession(tokens));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dependencies, publicHttpClient }) => {
    const tokens = await loadTokens(dependencies.secureStorage);
    await dispatch(endSession('signedOut'));
    // Signing out works offline too: the token is deleted from the device either way.
    if (tokens) postSignOut(publicHttpClient, tokens.refreshToken).catch(() => undefined);
  };
}
