import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorDetails } from '../../domain/errors';
import type { Business, User } from '../../domain/records';
import type { LocalSummary } from '../../sync/UserSession';

export type SessionEndReason = 'signedOut' | 'expired' | 'paymentsForwarded' | 'deleted';

export interface SessionState {
  /** "failed" means that the stored session could not be opened; `error` has the cause. */
  status: 'restoring' | 'failed' | 'signedOut' | 'signedIn';
  user: User | null;
  business: Business | null;
  /** True after the server ended the session, so that the sign-in screen can say why it is shown. */
  hasExpired: boolean;
  /** True when the user was deactivated, and the server took their unsent payments for accounting. */
  hasForwardedPayments: boolean;
  error: ErrorDetails | null;
}

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  business: null,
  hasExpired: false,
  hasForwardedPayments: false,
  error: null,
};

function hasSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    localDataChanged(state, { payload: { user, business } }: PayloadAction<LocalSummary>) {
      // Every screen reads these two, so an equal copy must not replace them.
      if (!hasSameJson(state.user, user)) state.user = user;
      if (business && !hasSameJson(state.business, business)) state.business = business;
    },
    sessionStarted(state) {
      state.status = 'signedIn';
      state.hasExpired = false;
      state.hasForwardedPayments = false;
      state.error = null;
    },
    sessionRestoreFailed(state, { payload }: PayloadAction<ErrorDetails>) {
      state.status = 'failed';
      state.error = payload;
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEndReason>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      hasExpired: payload === 'expired' || payload === 'paymentsForwarded',
      hasForwardedPayments: payload === 'paymentsForwarded',
    }),
  },
});

export const { localDataChanged, sessionStarted, sessionRestoreFailed, sessionEnded } = sessionSlice.actions;
