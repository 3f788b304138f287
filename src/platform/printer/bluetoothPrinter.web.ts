import { type Printer, PrinterError } from './printer';

/** A browser pairs no printer: it prints the document through its own dialog. */
export function createBluetoothPrinter(): Printer {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new PrinterError('unsupported', 'Bluetooth printing is unavailable on web'));
  return { isSupported: false, scan: rejectCall, connect: rejectCall };
}
