import { decode } from 'iconv-lite';
import jsQR from 'jsqr';

const CHARACTER_WIDTH = 12;
const CHARACTER_HEIGHT = 24;
const LINE_HEIGHT = 30;
const MAX_BAND_BYTE_COUNT = 4096;

// The makers' numbering, stated apart from the encoder's table so that each checks the other.
// prettier-ignore
const ENCODINGS: Record<number, string> = {
  0: 'cp437', 13: 'cp857', 61: 'cp857', 29: 'cp857', 48: 'cp1254', 91: 'cp1254', 32: 'cp1254',
};

export interface PrintedPage {
  /** The decoded lines, without padding. */
  lines: string[];
  /** One entry per dot row, in which 1 is black. A character is drawn as a solid block. */
  rows: Uint8Array[];
}

/**
 * Interprets `bytes` like a basic ESC/POS printer with a head of `headWidth` dots. Throws on an
 * unknown command, a stray control byte, a line or image wider than the head, or an uncut page.
 */
export function parseEscPos(bytes: ArrayLike<number>, headWidth: number): PrintedPage[] {
  return new EscPosParser(Uint8Array.from(bytes), headWidth).parsePages();
}

/** Decodes the page's image with jsQR, which shares no code with the app's QR encoder. */
export function decodeQrCode({ rows }: PrintedPage): string | null {
  const width = rows[0]?.length ?? 0;
  const pixels = new Uint8ClampedArray(width * rows.length * 4).fill(255);
  rows.forEach((row, y) =>
    row.forEach((dot, x) => {
      const offset = (y * width + x) * 4;
      if (dot) pixels.fill(0, offset, offset + 3);
    }),
  );
  return jsQR(pixels, width, rows.length, { inversionAttempts: 'dontInvert' })?.data ?? null;
}

class EscPosParser {
  private offset = 0;
  private pages: PrintedPage[] = [];
  private page: PrintedPage = { lines: [], rows: [] };
  private pendingText = '';
  private mode = { encoding: 'cp437', isCentered: false, isKanji: true, scale: 1 };

  constructor(
    private readonly bytes: Uint8Array,
    private readonly headWidth: number,
  ) {}

  parsePages(): PrintedPage[] {
    while (this.offset < this.bytes.length) {
      const byte = this.readByte();
      if (byte === 0x0a) this.printLine();
      else if (byte >= 0x20 && byte !== 0x7f) this.appendCharacter(byte);
      else if (byte !== 0) this.runCommand(`${byte.toString(16)} ${this.readByte().toString(16)}`);
    }
    this.require(this.pendingText === '' && this.page.rows.length === 0, 'the last page is uncut');
    return this.pages;
  }

  private runCommand(command: string): void {
    this.require(this.pendingText === '', `command ${command} is in the middle of a line`);
    switch (command) {
      case '1b 40':
        this.mode = { encoding: 'cp437', isCentered: false, isKanji: true, scale: 1 };
        break;
      case '1c 2e':
        this.mode.isKanji = false;
        break;
      case '1b 74':
        this.mode.encoding = ENCODINGS[this.readParameter(Object.keys(ENCODINGS).map(Number))]!;
        break;
      case '1b 61':
        this.mode.isCentered = this.readParameter([0, 1]) === 1;
        break;
      case '1b 45':
        this.readParameter([0, 1]);
        break;
      case '1d 21':
        this.mode.scale = (this.readParameter([0x00, 0x11, 0x22, 0x33]) & 0x0f) + 1;
        break;
      case '1b 64':
        this.addRows(this.readByte() * LINE_HEIGHT, 0, () => false);
        break;
      case '1d 76':
        this.printRaster();
        break;
      case '1d 56':
        this.readParameter([0, 1]);
        this.pages.push(this.page);
        this.page = { lines: [], rows: [] };
        break;
      default:
        this.require(false, `command ${command} is unknown`);
    }
  }

  private appendCharacter(byte: number): void {
    this.require(byte < 0x80 || !this.mode.isKanji, `byte ${byte} arrived in Kanji mode`);
    this.pendingText += decode(Buffer.from([byte]), this.mode.encoding);
  }

  private printLine(): void {
    const { pendingText: text, mode } = this;
    const cellWidth = CHARACTER_WIDTH * mode.scale;
    this.addRows(CHARACTER_HEIGHT * mode.scale, text.length * cellWidth, (x) => {
      return text[Math.floor(x / cellWidth)] !== ' ' && x % cellWidth >= 2;
    });
    this.addRows(LINE_HEIGHT - CHARACTER_HEIGHT, 0, () => false);
    this.page.lines.push(text.trim());
    this.pendingText = '';
  }

  private printRaster(): void {
    this.readParameter([0x30]);
    this.readParameter([0]);
    const rowByteCount = this.readByte() + 256 * this.readByte();
    const rowCount = this.readByte() + 256 * this.readByte();
    const byteCount = rowByteCount * rowCount;
    this.require(rowCount < 256 && byteCount <= MAX_BAND_BYTE_COUNT, 'the band is too large');
    const band = Array.from({ length: byteCount }, () => this.readByte());
    this.addRows(rowCount, rowByteCount * 8, (x, y) => {
      return ((band[y * rowByteCount + Math.floor(x / 8)]! >> (7 - (x % 8))) & 1) === 1;
    });
  }

  private addRows(height: number, width: number, isBlack: (x: number, y: number) => boolean): void {
    this.require(width <= this.headWidth, `${width} dots exceed the head's ${this.headWidth}`);
    const left = this.mode.isCentered ? Math.floor((this.headWidth - width) / 2) : 0;
    for (let y = 0; y < height; y += 1) {
      const row = new Uint8Array(this.headWidth);
      for (let x = 0; x < width; x += 1) row[left + x] = isBlack(x, y) ? 1 : 0;
      this.page.rows.push(row);
    }
  }

  private readParameter(allowedValues: number[]): number {
    const value = this.readByte();
    this.require(allowedValues.includes(value), `parameter ${value} is out of range`);
    return value;
  }

  private readByte(): number {
    this.require(this.offset < this.bytes.length, 'a command is incomplete');
    return this.bytes[this.offset++]!;
  }

  private require(condition: boolean, problem: string): void {
    if (!condition) throw new Error(`Invalid ESC/POS at offset ${this.offset}: ${problem}`);
  }
}
