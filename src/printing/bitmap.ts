import { create as createQrCode } from 'qrcode';

import type { EncodedBitmap } from './document';

const QR_QUIET_ZONE_MODULES = 4;

/** Each row is padded to whole bytes. The highest bit is the leftmost dot, and 1 is black. */
export interface Bitmap {
  width: number;
  height: number;
  bytes: Uint8Array;
}

export function getRowByteCount(width: number): number {
  return Math.ceil(width / 8);
}

export function isBlackDot({ width, bytes }: Bitmap, x: number, y: number): boolean {
  const byte = bytes[y * getRowByteCount(width) + (x >> 3)] ?? 0;
  return (byte & (0x80 >> (x & 7))) !== 0;
}

export function decodeBitmap({ width, height, data }: EncodedBitmap): Bitmap {
  return { width, height, bytes: Uint8Array.from(atob(data), (byte) => byte.charCodeAt(0)) };
}

/** Returns one dot per module, with the quiet zone. */
export function createQrBitmap(content: string): Bitmap {
  const { modules } = createQrCode(content, { errorCorrectionLevel: 'M' });
  const side = modules.size + 2 * QR_QUIET_ZONE_MODULES;
  return createBitmap(side, side, (x, y) => {
    const column = x - QR_QUIET_ZONE_MODULES;
    const row = y - QR_QUIET_ZONE_MODULES;
    const isInside = Math.min(row, column) >= 0 && Math.max(row, column) < modules.size;
    return isInside && Boolean(modules.get(row, column));
  });
}

/** `scale` is an integer, so that every QR module has the same size. */
export function scaleBitmap(bitmap: Bitmap, scale: number): Bitmap {
  return createBitmap(bitmap.width * scale, bitmap.height * scale, (x, y) =>
    isBlackDot(bitmap, Math.floor(x / scale), Math.floor(y / scale)),
  );
}

export function appendBlankRows({ width, height, bytes }: Bitmap, rowCount: number): Bitmap {
  const extendedBytes = new Uint8Array(getRowByteCount(width) * (height + rowCount));
  extendedBytes.set(bytes);
  return { width, height: height + rowCount, bytes: extendedBytes };
}

function createBitmap(width: number, height: number, isBlack: (x: number, y: number) => boolean): Bitmap {
  const rowByteCount = getRowByteCount(width);
  const bytes = new Uint8Array(rowByteCount * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const index = y * rowByteCount + (x >> 3);
      if (isBlack(x, y)) bytes[index] = (bytes[index] ?? 0) | (0x80 >> (x & 7));
    }
  }
  return { width, height, bytes };
}
