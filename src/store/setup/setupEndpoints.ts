import { createEndpoint, localApi } from '../baseApi';
import { requireSession, type StoreServices } from '../services';

function getStorageKey(services: StoreServices): string {
  return `setupHidden.${requireSession(services).user.businessId}`;
}

async function getDeviceSetup(services: StoreServices) {
  const { settingsStorage, printer } = services.dependencies;
  const isHidden = (await settingsStorage.getItem(getStorageKey(services))) !== null;
  return { isHidden, isPrinterSupported: printer.isSupported };
}

function hideSetup(services: StoreServices): Promise<void> {
  return services.dependencies.settingsStorage.setItem(getStorageKey(services), 'true');
}

export const { useGetDeviceSetupQuery, useHideSetupMutation } = localApi
  .enhanceEndpoints({ addTagTypes: ['DeviceSetup'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getDeviceSetup: build.query({ ...createEndpoint(getDeviceSetup), providesTags: ['DeviceSetup'] }),
      hideSetup: build.mutation({ ...createEndpoint(hideSetup), invalidatesTags: ['DeviceSetup'] }),
    }),
  });
