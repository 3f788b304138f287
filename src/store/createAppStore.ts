import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../platform/deviceInterfaces';
import { registerCardChargeListeners } from './accounts/cardCharges';
import { localApi, remoteApi } from './baseApi';
import { registerCustomerDataListeners } from './customerData/customerDataListeners';
import type { AppDependencies } from './dependencies';
import { registerMediaListeners } from './media/mediaListeners';
import { registerNotificationListeners } from './notifications/notificationListeners';
import { registerPrintingListeners } from './printing/printingListeners';
import { rootReducer } from './rootReducer';
import { createStoreServices } from './services';
import { restoreSession } from './session/sessionThunks';
import type { AppDispatch, AppThunk, RootState, StartListening } from './storeTypes';
import { registerSyncListeners } from './sync/syncListeners';
import { connectivityChanged } from './sync/syncSlice';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** One function for each feature that reacts to actions, such as `mutationsSaved` or `syncFinished`. */
const LISTENER_REGISTRARS: ((startListening: StartListening) => void)[] = [
  registerCardChargeListeners,
  registerCustomerDataListeners,
  registerMediaListeners,
  registerNotificationListeners,
  registerPrintingListeners,
  registerSyncListeners,
];

export function createAppStore(dependencies: AppDependencies): AppStore {
  const services = createStoreServices(dependencies);
  const listeners = createListenerMiddleware({ extra: services });
  for (const registerListeners of LISTENER_REGISTRARS)
    registerListeners(listeners.startListening as StartListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two checks walk every cached record on each action, which makes development builds slow.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(localApi.middleware, remoteApi.middleware),
  });
}

/** Restores the stored session and follows the device's state. The returned function stops both. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, getState, services) => {
    const { deviceEvents } = services.dependencies;
    const unsubscribeFromConnectivity = deviceEvents.subscribeToConnectivity((isConnected) => {
      dispatch(connectivityChanged(isConnected));
      if (isConnected) services.session?.resume();
      else services.session?.pause();
    });
    const unsubscribeFromForeground = deviceEvents.subscribeToForeground(() => {
      if (getState().sync.isConnected) services.session?.resume();
    });
    void dispatch(restoreSession());

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      void services.session?.stop();
    };
  };
}
