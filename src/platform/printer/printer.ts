export type PrinterFailure =
  | 'unsupported'
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'locationOff'
  | 'unreachable'
  | 'notPrinter'
  | 'connectionLost';

export class PrinterError extends Error {
  constructor(
    readonly failure: PrinterFailure,
    message: string,
  ) {
    super(message);
    this.name = 'PrinterError';
  }
}

export interface PrinterDevice {
  id: string;
  name: string;
}

export interface PrinterConnection {
  /** The negotiated ATT MTU, or null when it is unknown. */
  mtu: number | null;
  /** True when `write` resolves only after the printer has accepted the chunk. */
  hasWriteResponse: boolean;
  /** Sends one chunk of at most `mtu - 3` bytes. Use `sendBytes` for anything longer. */
  write(chunk: Uint8Array): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** Access to ESC/POS printers. Every method rejects with a `PrinterError`. */
export interface Printer {
  /** False in a browser, which prints through its own dialog. */
  isSupported: boolean;
  /** Reports each named device, possibly more than once. Resolves after a timeout or an abort. */
  scan(onDeviceFound: (device: PrinterDevice) => void, signal: AbortSignal): Promise<void>;
  connect(deviceId: string): Promise<PrinterConnection>;
}

/** Returns why `error` stopped a scan or a print job. */
export function getPrinterFailure(error: unknown): PrinterFailure {
  return error instanceof PrinterError ? error.failure : 'connectionLost';
}
