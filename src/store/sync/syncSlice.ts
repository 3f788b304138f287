import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorDetails } from '../../domain/errors';
import type { Mutation } from '../../domain/mutations/applyMutation';
import { localDataChanged, sessionEnded } from '../session/sessionSlice';

export interface SyncSliceState {
  /** Whether the device has a network, which does not mean that the server answers. */
  isConnected: boolean;
  isSyncing: boolean;
  hasCaughtUp: boolean;
  lastError: ErrorDetails | null;
  waitingCount: number;
  attentionCount: number;
}

const initialState: SyncSliceState = {
  isConnected: true,
  isSyncing: false,
  hasCaughtUp: false,
  lastError: null,
  waitingCount: 0,
  attentionCount: 0,
};

/** Dispatched after this device has queued the mutations. */
export const mutationsSaved = createAction<Mutation[]>('sync/mutationsSaved');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncFinished(state, { payload }: PayloadAction<ErrorDetails | null>) {
      state.isSyncing = false;
      state.lastError = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataChanged, (state, { payload }) => {
      state.hasCaughtUp = payload.hasCaughtUp;
      state.waitingCount = payload.waitingCount;
      state.attentionCount = payload.attentionCount;
    });
    builder.addCase(sessionEnded, ({ isConnected }) => ({ ...initialState, isConnected }));
  },
});

export const { connectivityChanged, syncStarted, syncFinished } = syncSlice.actions;
