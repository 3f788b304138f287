import { combineSlices } from '@reduxjs/toolkit';

import { localApi, remoteApi } from './baseApi';
import { mediaSlice } from './media/mediaSlice';
import { printingSlice } from './printing/printingSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  syncSlice,
  printingSlice,
  mediaSlice,
  localApi,
  remoteApi,
);
