import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type { Printer, PrinterDevice } from '../../../src/platform/printer/printer';

// Only the native module is replaced, so react-native-ble-plx's own JavaScript runs.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  isDeviceConnected: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  servicesForDevice: jest.fn(),
  characteristicsForService: jest.fn(),
  writeCharacteristic: jest.fn(),
};
NativeModules.BlePlx = nativeModule;

const { createBluetoothPrinter } = jest.requireActual('../../../src/platform/printer/bluetoothPrinter');

const DEVICE = { id: 'AA:BB', name: 'MTP-II', mtu: 185 };
const SERVICE = { id: 1, uuid: '000018f0-0000-1000-8000-00805f9b34fb' };
const CHARACTERISTIC = { id: 7, uuid: '00002af1-0000-1000-8000-00805f9b34fb', isWritableWithResponse: true };

let printer: Printer;

function createNativeError(errorCode: number) {
  return new Error(JSON.stringify({ errorCode }));
}

function answerPermissions(result: string) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])) as never);
}

function emulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function scanAdvertisements(advertisements: [string | null, object | null][]) {
  const devices: PrinterDevice[] = [];
  nativeModule.startDeviceScan.mockImplementation(async () => {
    advertisements.forEach((advertisement) => DeviceEventEmitter.emit('ScanEvent', advertisement));
  });
  await Promise.all([
    printer.scan((device) => devices.push(device), new AbortController().signal),
    jest.runAllTimersAsync(),
  ]);
  return devices;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  answerPermissions('granted');
  nativeModule.state.mockResolvedValue('PoweredOn');
  nativeModule.connectToDevice.mockResolvedValue(DEVICE);
  nativeModule.cancelDeviceConnection.mockResolvedValue(DEVICE);
  nativeModule.servicesForDevice.mockResolvedValue([SERVICE]);
  nativeModule.characteristicsForService.mockResolvedValue([CHARACTERISTIC]);
  nativeModule.writeCharacteristic.mockResolvedValue(CHARACTERISTIC);
  printer = createBluetoothPrinter();
});

afterEach(() => jest.restoreAllMocks());

test('creating the adapter does not start Bluetooth', () => {
  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test('a scan reports named devices, without a service filter, and then stops', async () => {
  const devices = await scanAdvertisements([
    [null, DEVICE],
    [null, { id: 'CC:DD', name: null }],
  ]);

  expect(devices).toEqual([{ id: 'AA:BB', name: 'MTP-II' }]);
  expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(null, null);
  expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('a scan with location services off names that cause', async () => {
  await expect(scanAdvertisements([['{"errorCode":601}', null]])).rejects.toMatchObject({
    failure: 'locationOff',
  });
});

test.each([
  ['PoweredOff', 'bluetoothOff'],
  ['Unauthorized', 'permissionDenied'],
  ['Unsupported', 'unsupported'],
  ['Unknown', 'bluetoothOff'],
])('state %s fails as %s', async (state, failure) => {
  nativeModule.state.mockResolvedValue(state);

  await expect(scanAdvertisements([])).rejects.toMatchObject({ failure });
});

test('connecting waits until the state is known', async () => {
  nativeModule.state.mockResolvedValue('Unknown');
  const connecting = printer.connect('AA:BB');
  await jest.advanceTimersByTimeAsync(1000);

  DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');

  await expect(connecting).resolves.toMatchObject({ mtu: 185, hasWriteResponse: true });
});

test('Android 12 asks for no location permission to print', async () => {
  emulateAndroid(31);

  await printer.connect('AA:BB');

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
});

test('a permission denied on Android stops the scan', async () => {
  emulateAndroid(30);
  answerPermissions('never_ask_again');

  await expect(scanAdvertisements([])).rejects.toMatchObject({ failure: 'permissionDenied' });
});

test.each([true, false])('a chunk is written as base64 with response=%s', async (isWritableWithResponse) => {
  nativeModule.characteristicsForService.mockResolvedValue([{ ...CHARACTERISTIC, isWritableWithResponse }]);
  const connection = await printer.connect('AA:BB');

  await connection.write(Uint8Array.of(0x1b, 0x40, 0xff));

  expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
    7,
    'G0D/',
    isWritableWithResponse,
    expect.any(String),
  );
});

test('a device without a print service is refused and disconnected', async () => {
  nativeModule.servicesForDevice.mockResolvedValue([{ id: 1, uuid: '0000ae30-0000-1000-8000-00805f9b34fb' }]);

  await expect(printer.connect('AA:BB')).rejects.toMatchObject({ failure: 'notPrinter' });
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
});

test('a connection timeout fails as unreachable', async () => {
  nativeModule.connectToDevice.mockRejectedValue(createNativeError(3));

  await expect(printer.connect('AA:BB')).rejects.toMatchObject({ failure: 'unreachable' });
});

test('a disconnect during a write fails as a lost connection', async () => {
  nativeModule.writeCharacteristic.mockRejectedValue(createNativeError(201));
  const connection = await printer.connect('AA:BB');

  await expect(connection.write(Uint8Array.of(0))).rejects.toMatchObject({ failure: 'connectionLost' });
});

test('closing leaves the link up until the last writes are transmitted', async () => {
  const connection = await printer.connect('AA:BB');

  void connection.close();
  await jest.advanceTimersByTimeAsync(1999);
  expect(nativeModule.cancelDeviceConnection).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith('AA:BB');
});
