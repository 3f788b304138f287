import { BleManager, type Characteristic, type Device, fullUUID } from 'react-native-ble-plx';

import { convertBleError, requireBluetooth } from './bluetoothAccess';
import { type Printer, type PrinterConnection, type PrinterDevice, PrinterError } from './printer';

const SCAN_DURATION_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
// Applies to Android only; iOS negotiates the MTU itself.
const REQUESTED_MTU = 185;
// The last writes may still be in the phone's transmit queue, which a disconnect discards.
const DISCONNECT_DELAY_MS = 2_000;

/** The services and write characteristics of known ESC/POS printers, in order of preference. */
const WRITE_CHANNELS = [
  ['18f0', '2af1'],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
  ['ff00', 'ff02'],
  ['ffe0', 'ffe1'],
] as const;

export function createBluetoothPrinter(): Printer {
  // Constructing the manager shows the iOS permission prompt, so it waits for the first use.
  let manager: BleManager | undefined;
  const getManager = (): BleManager => (manager ??= new BleManager());

  return {
    isSupported: true,
    scan: (onDeviceFound, signal) => scanForDevices(getManager(), onDeviceFound, signal),
    connect: (deviceId) => connectToPrinter(getManager(), deviceId),
  };
}

async function scanForDevices(
  manager: BleManager,
  onDeviceFound: (device: PrinterDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  await requireBluetooth(manager, 'scan');
  if (signal.aborted) return;

  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', () => resolve());
      // No service filter: most printers do not advertise their print service.
      manager
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (device && name) onDeviceFound({ id: device.id, name });
        })
        .catch(reject);
    });
  } catch (error) {
    throw convertBleError(error, 'unreachable');
  } finally {
    clearTimeout(timer);
    await manager.stopDeviceScan();
  }
}

async function connectToPrinter(manager: BleManager, deviceId: string): Promise<PrinterConnection> {
  await requireBluetooth(manager, 'connect');
  // Cancelling rejects when the link is already down, which is the state that it asks for.
  const cancelConnection = (): Promise<unknown> =>
    manager.cancelDeviceConnection(deviceId).catch(() => undefined);

  try {
    const device = await manager.connectToDevice(deviceId, {
      timeout: CONNECT_TIMEOUT_MS,
      requestMTU: REQUESTED_MTU,
    });
    const characteristic = await findWriteCharacteristic(device);
    return {
      mtu: device.mtu,
      hasWriteResponse: characteristic.isWritableWithResponse,
      write: (chunk) => writeChunk(characteristic, chunk),
      close: async () => {
        await new Promise((resolve) => setTimeout(resolve, DISCONNECT_DELAY_MS));
        await cancelConnection();
      },
    };
  } catch (error) {
    await cancelConnection();
    throw convertBleError(error, 'unreachable');
  }
}

async function findWriteCharacteristic(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  for (const [serviceUuid, characteristicUuid] of WRITE_CHANNELS) {
    const service = services.find(({ uuid }) => uuid === fullUUID(serviceUuid));
    const characteristics = (await service?.characteristics()) ?? [];
    const characteristic = characteristics.find(({ uuid }) => uuid === fullUUID(characteristicUuid));
    if (characteristic) return characteristic;
  }
  const serviceUuids = services.map(({ uuid }) => uuid).join(', ');
  throw new PrinterError('notPrinter', `No known print service among: ${serviceUuids}`);
}

async function writeChunk(characteristic: Characteristic, chunk: Uint8Array): Promise<void> {
  const value = btoa(String.fromCharCode(...chunk));
  try {
    if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(value);
    else await characteristic.writeWithoutResponse(value);
  } catch (error) {
    throw convertBleError(error, 'connectionLost');
  }
}
