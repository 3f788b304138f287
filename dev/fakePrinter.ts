import {
  type Printer,
  type PrinterConnection,
  type PrinterDevice,
  PrinterError,
  type PrinterFailure,
} from '../src/platform/printer/printer';

const ATT_HEADER_BYTE_COUNT = 3;
const BUFFER_BYTE_COUNT = 4096;
const PRINTED_BYTES_PER_MS = 8;

/** A Bluetooth LE printer with an MTU, a finite buffer and disconnects. Set a field to steer it. */
export class FakePrinter implements Printer {
  isSupported = true;
  devices: PrinterDevice[] = [{ id: 'fake-printer', name: 'MTP-58' }];
  mtu = 23;
  hasWriteResponse = true;
  /** Makes every scan and connection attempt fail. */
  failure: PrinterFailure | null = null;
  /** Drops the connection once, when `receivedBytes` reaches this length. */
  disconnectAtByteCount: number | null = null;

  receivedBytes: number[] = [];

  private isConnected = false;
  private bufferEmptyAtMs = 0;

  async scan(onDeviceFound: (device: PrinterDevice) => void): Promise<void> {
    this.throwConfiguredFailure();
    this.devices.forEach((device) => onDeviceFound(device));
  }

  async connect(deviceId: string): Promise<PrinterConnection> {
    this.throwConfiguredFailure();
    // A real printer accepts one connection at a time.
    if (this.isConnected || !this.devices.some(({ id }) => id === deviceId)) {
      throw new PrinterError('unreachable', `Device ${deviceId} is absent or already connected`);
    }
    this.isConnected = true;
    return {
      mtu: this.mtu,
      hasWriteResponse: this.hasWriteResponse,
      write: async (chunk) => this.receiveChunk(chunk),
      close: async () => {
        this.isConnected = false;
      },
    };
  }

  private throwConfiguredFailure(): void {
    if (this.failure) throw new PrinterError(this.failure, `Configured failure: ${this.failure}`);
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.receivedBytes.length >= (this.disconnectAtByteCount ?? Infinity)) {
      this.disconnectAtByteCount = null;
      this.isConnected = false;
    }
    if (!this.isConnected) throw new PrinterError('connectionLost', 'The printer disconnected');

    // Like a real link, it loses the excess of a long write and an overflow without an error.
    const payload = chunk.subarray(0, this.mtu - ATT_HEADER_BYTE_COUNT);
    if (this.hasWriteResponse || this.reserveBuffer(payload.length)) {
      this.receivedBytes.push(...payload);
    }
  }

  private reserveBuffer(byteCount: number): boolean {
    const nowMs = Date.now();
    const bufferedByteCount = Math.max(0, this.bufferEmptyAtMs - nowMs) * PRINTED_BYTES_PER_MS;
    if (bufferedByteCount + byteCount > BUFFER_BYTE_COUNT) return false;
    this.bufferEmptyAtMs = nowMs + (bufferedByteCount + byteCount) / PRINTED_BYTES_PER_MS;
    return true;
  }
}
