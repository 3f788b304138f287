import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { StoreServices } from './services';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
