import type { CodePageId } from './codePages';

export type PaperMm = 58 | 80;

/** A one-bit image that survives JSON. `data` is base64; see `Bitmap` for the row format. */
export interface EncodedBitmap {
  width: number;
  height: number;
  data: string;
}

export interface TextBlock {
  type: 'text';
  text: string;
  isCentered?: boolean;
  isBold?: boolean;
  /** The largest character magnification. The layout lowers it until `text` fits on one line. */
  maxScale?: number;
  /** Longer text ends with an ellipsis. */
  maxLineCount?: number;
  /** Overrides the printer's code page. Only the test page does this. */
  codePageId?: CodePageId;
}

/** A label at the left edge and a value at the right edge. */
export interface RowBlock {
  type: 'row';
  label: string;
  value: string;
  isBold?: boolean;
}

export type Block =
  TextBlock | RowBlock | { type: 'rule' } | { type: 'logo' } | { type: 'qrCode'; content: string };

/** The one model behind the preview, the PDF and the ESC/POS bytes. Paper is cut after a page. */
export interface PrintDocument {
  paperMm: PaperMm;
  logo: EncodedBitmap | null;
  pages: Block[][];
}
