import type { PrinterConnection } from './printer';

const ATT_HEADER_BYTE_COUNT = 3;
const DEFAULT_MTU = 23;
// Many printers negotiate a large MTU, yet drop longer writes.
const MAX_CHUNK_BYTE_COUNT = 100;
// Without a write response, only a pause keeps the printer's buffer from overflowing.
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;

export async function sendBytes(connection: PrinterConnection, bytes: Uint8Array): Promise<void> {
  const payloadByteCount = (connection.mtu ?? DEFAULT_MTU) - ATT_HEADER_BYTE_COUNT;
  const chunkByteCount = Math.min(payloadByteCount, MAX_CHUNK_BYTE_COUNT);
  for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
    await connection.write(bytes.subarray(offset, offset + chunkByteCount));
    if (!connection.hasWriteResponse) {
      await new Promise((resolve) => setTimeout(resolve, UNACKNOWLEDGED_WRITE_DELAY_MS));
    }
  }
}
