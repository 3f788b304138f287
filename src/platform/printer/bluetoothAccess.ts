import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { BleError, BleErrorCode, type BleManager, State } from 'react-native-ble-plx';

import { PrinterError, type PrinterFailure } from './printer';

const ANDROID_12_API_LEVEL = 31;
// iOS reports an unknown state until the user has answered its permission prompt.
const STATE_TIMEOUT_MS = 15_000;

const FAILURES_BY_STATE: Partial<Record<State, PrinterFailure>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'permissionDenied',
  [State.Unsupported]: 'unsupported',
};

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, PrinterFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Resolves once the app is permitted to use Bluetooth for `purpose` and the radio is on. */
export async function requireBluetooth(manager: BleManager, purpose: 'scan' | 'connect'): Promise<void> {
  if (Platform.OS === 'android') await requestAndroidPermissions(Platform.Version, purpose);
  const state = await waitForSettledState(manager);
  if (state !== State.PoweredOn) {
    throw new PrinterError(FAILURES_BY_STATE[state] ?? 'bluetoothOff', `Bluetooth state: ${state}`);
  }
}

export function convertBleError(error: unknown, defaultFailure: PrinterFailure): PrinterError {
  if (error instanceof PrinterError) return error;
  const failure = error instanceof BleError ? FAILURES_BY_ERROR_CODE[error.errorCode] : undefined;
  return new PrinterError(failure ?? defaultFailure, String(error));
}

async function requestAndroidPermissions(apiLevel: number, purpose: 'scan' | 'connect'): Promise<void> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const permissions: Permission[] = [];
  if (apiLevel >= ANDROID_12_API_LEVEL) {
    permissions.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  // The manifest omits neverForLocation, so Android withholds scan results without location.
  if (purpose === 'scan') {
    permissions.push(PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION);
  }
  if (permissions.length === 0) return;

  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermissions = permissions.filter((name) => results[name] !== RESULTS.GRANTED);
  if (deniedPermissions.length > 0) {
    throw new PrinterError('permissionDenied', `Denied: ${deniedPermissions.join(', ')}`);
  }
}

function waitForSettledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(State.Unknown), STATE_TIMEOUT_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) finishWaiting(state);
    }, true);

    function finishWaiting(state: State): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    }
  });
}
