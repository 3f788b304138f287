import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UploadProgress } from '../../sync/MediaUploader';

interface MediaState {
  progress: UploadProgress | null;
}

const initialState: MediaState = { progress: null };

/** Dispatched after a capture has been queued, or queued again. */
export const uploadQueued = createAction('media/uploadQueued');

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<UploadProgress | null>) {
      state.progress = payload;
    },
  },
});

export const { uploadProgressed } = mediaSlice.actions;
