import { isAnyOf } from '@reduxjs/toolkit';

import { getFreeStorageMb, type MediaUpload } from '../../domain/media';
import type { Business } from '../../domain/records';
import { MediaUploader } from '../../sync/MediaUploader';
import { requireSession } from '../services';
import { sessionEnded, sessionStarted } from '../session/sessionSlice';
import type { StartListening } from '../storeTypes';
import { connectivityChanged, syncFinished, type SyncSliceState } from '../sync/syncSlice';
import { uploadProgressed, uploadQueued } from './mediaSlice';
import { recoverInterruptedCapture, retryUploads } from './mediaThunks';

function isSyncHealthy({ isConnected, hasCaughtUp, lastError }: SyncSliceState): boolean {
  return isConnected && hasCaughtUp && lastError === null;
}

function isRefusedByAccount({ errorCode }: MediaUpload): boolean {
  return errorCode === 'storage_full' || errorCode === 'read_only';
}

function mayAcceptMoreMedia(previous: Business | null, current: Business | null): boolean {
  if (!previous || !current) return false;
  return (
    getFreeStorageMb(current) > getFreeStorageMb(previous) ||
    current.mediaPolicy !== previous.mediaPolicy ||
    current.plan !== previous.plan
  );
}

export function registerMediaListeners(startListening: StartListening): void {
  let uploader: MediaUploader | null = null;

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { dispatch, getState, extra: services }) => {
      uploader = new MediaUploader({
        session: requireSession(services),
        device: services.dependencies.mediaDevice,
        canUpload: () => isSyncHealthy(getState().sync),
        onProgress: (progress) => dispatch(uploadProgressed(progress)),
      });
      uploader.run();
      await Promise.all([dispatch(recoverInterruptedCapture()), dispatch(retryUploads(isRefusedByAccount))]);
    },
  });
  startListening({ actionCreator: sessionEnded, effect: () => uploader?.stop() });
  startListening({ matcher: isAnyOf(uploadQueued, connectivityChanged), effect: () => uploader?.run() });
  // A sync may have created the order that a capture waits for.
  startListening({ actionCreator: syncFinished, effect: () => uploader?.runUnlessDelayed() });
  startListening({
    predicate: (_action, state, previousState) =>
      state.session.status === 'signedIn' &&
      mayAcceptMoreMedia(previousState.session.business, state.session.business),
    effect: (_action, { dispatch }) => dispatch(retryUploads(isRefusedByAccount)),
  });
}
