import { type Bitmap, getRowByteCount, scaleBitmap } from './bitmap';
import { type CodePageId, encodeText, getCodePageNumber } from './codePages';
import type { Block, PrintDocument } from './document';
import { COLUMN_COUNTS, layOutPage, type TextLine } from './layout';

const LF = 0x0a;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const INITIALIZE = [ESC, 0x40];
// Printers made for China start in a two-byte mode that joins a Turkish letter to the next byte.
const CANCEL_KANJI_MODE = [FS, 0x2e];
const ALIGN_CENTER = [ESC, 0x61, 1];
const FEED_PAST_TEAR_BAR = [ESC, 0x64, 4];
const CUT_PAPER = [GS, 0x56, 1];
const PRINT_RASTER = [GS, 0x76, 0x30, 0];

// Inexpensive printers read only the low byte of the row count, and have a 4 KB buffer.
const MAX_BAND_ROW_COUNT = 255;
const MAX_BAND_BYTE_COUNT = 2048;

/** Encodes one page. It sets every mode that it relies on, so a job can resume at any page. */
export function encodePage(document: PrintDocument, blocks: Block[], codePageId: CodePageId): Uint8Array {
  const ruleText = '-'.repeat(COLUMN_COUNTS[document.paperMm]);
  const lineBytes = layOutPage(document, blocks, codePageId).flatMap((line) => {
    switch (line.type) {
      case 'text':
        return encodeTextLine(line, codePageId);
      case 'rule':
        return encodeTextLine({ type: 'text', text: ruleText, isBold: false, scale: 1 }, codePageId);
      case 'bitmap':
        return encodeRaster(scaleBitmap(line.bitmap, line.scale));
    }
  });
  return Uint8Array.from([
    ...INITIALIZE,
    ...CANCEL_KANJI_MODE,
    ...selectCodePage(codePageId),
    ...ALIGN_CENTER,
    ...lineBytes,
    ...FEED_PAST_TEAR_BAR,
    ...CUT_PAPER,
  ]);
}

/**
 * Returns the bytes to send after an interrupted transfer. The printer may still be waiting for
 * the rest of a raster band, and would consume the next page as dots. NUL bytes complete the
 * band in white, and are ignored outside one.
 */
export function encodeRecovery(): Uint8Array {
  return Uint8Array.from([...new Uint8Array(MAX_BAND_BYTE_COUNT), LF, ...FEED_PAST_TEAR_BAR]);
}

function encodeTextLine(line: TextLine, pageCodePageId: CodePageId): number[] {
  const setBold = [ESC, 0x45, Number(line.isBold)];
  const setScale = [GS, 0x21, (line.scale - 1) * 0x11];
  const codePageId = line.codePageId ?? pageCodePageId;
  const bytes = [...setBold, ...setScale, ...encodeText(line.text, codePageId), LF];
  if (codePageId === pageCodePageId) return bytes;
  return [...selectCodePage(codePageId), ...bytes, ...selectCodePage(pageCodePageId)];
}

/** A printer ignores a number that it lacks, so page 0 first removes the previous selection. */
function selectCodePage(codePageId: CodePageId): number[] {
  return [ESC, 0x74, 0, ESC, 0x74, getCodePageNumber(codePageId)];
}

function encodeRaster({ width, height, bytes }: Bitmap): number[] {
  const rowByteCount = getRowByteCount(width);
  const bandRowCount = Math.min(MAX_BAND_ROW_COUNT, Math.floor(MAX_BAND_BYTE_COUNT / rowByteCount));
  return Array.from({ length: Math.ceil(height / bandRowCount) }, (_, bandIndex) => {
    const bandByteCount = bandRowCount * rowByteCount;
    const band = bytes.subarray(bandIndex * bandByteCount, (bandIndex + 1) * bandByteCount);
    return [...PRINT_RASTER, rowByteCount, 0, band.length / rowByteCount, 0, ...band];
  }).flat();
}
