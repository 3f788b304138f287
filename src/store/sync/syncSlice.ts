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
  uploadCount: number;
  /** Mutations sent and records received since the last complete sync. */
  sentCount: number;
  receivedCount: number;
}

const initialState: SyncSliceState = {
  isConnected: true,
  isSyncing: false,
  hasCaughtUp: false,
  lastError: null,
  waitingCount: 0,
  attentionCount: 0,
  uploadCount: 0,
  sentCount: 0,
  receivedCount: 0,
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
      if (payload) return;
      state.sentCount = 0;
      state.receivedCount = 0;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(localDataChanged, (state, { payload }) => {
      state.hasCaughtUp = payload.hasCaughtUp;
      state.waitingCount = payload.waitingCount;
      state.attentionCount = payload.attentionCount;
      state.uploadCount = payload.uploadCount;
      if (!payload.progress) return;
      // The server has answered, so the device is online while the rest of the sync runs.
      state.lastError = null;
      state.sentCount += payload.progress.sentCount;
      state.receivedCount += payload.progress.receivedCount;
    });
    builder.addCase(sessionEnded, ({ isConnected }) => ({ ...initialState, isConnected }));
  },
});

export const { connectivityChanged, syncStarted, syncFinished } = syncSlice.actions;
