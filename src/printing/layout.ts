import { appendBlankRows, type Bitmap, createQrBitmap, decodeBitmap } from './bitmap';
import { type CodePageId, transliterateText } from './codePages';
import type { Block, PaperMm, PrintDocument, RowBlock, TextBlock } from './document';

/** 42 columns are 504 dots, which fit 80 mm print heads of both 512 and 576 dots. */
export const COLUMN_COUNTS: Record<PaperMm, number> = { 58: 32, 80: 42 };

/** The 58 mm limit keeps a label with the largest logo under 12 KB. */
const QR_MAX_DOTS: Record<PaperMm, number> = { 58: 248, 80: 320 };

const LOGO_GAP_DOTS = 6;
const ELLIPSIS = '...';
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cf}]/gu;

export interface TextLine {
  type: 'text';
  text: string;
  isBold: boolean;
  scale: number;
  codePageId?: CodePageId;
}

/** Every line is centred on the paper; left-aligned text is padded to the full width. */
export type Line = TextLine | { type: 'rule' } | { type: 'bitmap'; bitmap: Bitmap; scale: number };

/**
 * Wraps the blocks of one page into lines. `codePageId` is null for output that has all of
 * Unicode. Transliteration can change a text's length, so it comes before wrapping.
 */
export function layOutPage(
  { paperMm, logo }: PrintDocument,
  blocks: Block[],
  codePageId: CodePageId | null,
): Line[] {
  const columnCount = COLUMN_COUNTS[paperMm];
  return blocks.flatMap((block): Line[] => {
    switch (block.type) {
      case 'text':
        return layOutText(block, columnCount, codePageId && (block.codePageId ?? codePageId));
      case 'row':
        return layOutRow(block, columnCount, codePageId);
      case 'rule':
        return [block];
      case 'logo':
        return logo
          ? [{ type: 'bitmap', bitmap: appendBlankRows(decodeBitmap(logo), LOGO_GAP_DOTS), scale: 1 }]
          : [];
      case 'qrCode': {
        const bitmap = createQrBitmap(block.content);
        return [{ type: 'bitmap', bitmap, scale: Math.floor(QR_MAX_DOTS[paperMm] / bitmap.width) }];
      }
    }
  });
}

function layOutText(block: TextBlock, columnCount: number, codePageId: CodePageId | null): Line[] {
  const { isCentered = false, isBold = false, maxScale = 1, maxLineCount = Infinity } = block;
  const paragraphs = block.text.split(/\r?\n/).map((text) => cleanText(text, codePageId));
  const longestLength = Math.max(...paragraphs.map((paragraph) => paragraph.length));
  const scale = Math.max(1, Math.min(maxScale, Math.floor(columnCount / longestLength)));
  const lineLength = Math.floor(columnCount / scale);

  const wrappedTexts = paragraphs.flatMap((paragraph) => wrapText(paragraph, lineLength));
  return truncateLines(wrappedTexts, maxLineCount, lineLength).map((text) => ({
    type: 'text',
    text: isCentered ? text : text.padEnd(lineLength),
    isBold,
    scale,
    codePageId: block.codePageId,
  }));
}

function layOutRow(block: RowBlock, columnCount: number, codePageId: CodePageId | null): Line[] {
  const labels = wrapText(cleanText(block.label, codePageId), columnCount);
  const values = wrapText(cleanText(block.value, codePageId), columnCount);
  const lastLabel = labels.at(-1) ?? '';
  const firstValue = values[0] ?? '';
  if (lastLabel.length + firstValue.length < columnCount) {
    labels.splice(-1, 1, lastLabel.padEnd(columnCount - firstValue.length) + firstValue);
    values.shift();
  }
  return [
    ...labels.map((label) => label.padEnd(columnCount)),
    ...values.map((value) => value.padStart(columnCount)),
  ].map((text) => ({ type: 'text', text, isBold: block.isBold ?? false, scale: 1 }));
}

function cleanText(text: string, codePageId: CodePageId | null): string {
  const visibleText = text
    .normalize('NFC')
    .replace(/[^\S\ufeff]/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '');
  const printableText = codePageId ? transliterateText(visibleText, codePageId) : visibleText;
  return printableText.replace(/ +/g, ' ').trim();
}

/** Breaks at spaces, and inside a word only when the word is longer than `lineLength`. */
function wrapText(text: string, lineLength: number): string[] {
  const linePattern = new RegExp(`\\S.{0,${lineLength - 1}}(?= |$)|\\S{${lineLength}}`, 'gu');
  return text.match(linePattern) ?? [];
}

function truncateLines(texts: string[], maxLineCount: number, lineLength: number): string[] {
  if (texts.length <= maxLineCount) return texts;
  const lastText = (texts[maxLineCount - 1] ?? '').slice(0, lineLength - ELLIPSIS.length);
  return [...texts.slice(0, maxLineCount - 1), lastText + ELLIPSIS];
}
