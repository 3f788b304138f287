import { type Bitmap, isBlackDot } from './bitmap';
import type { PrintDocument } from './document';
import { COLUMN_COUNTS, layOutPage, type Line } from './layout';

// Lengths are in printer dots, and match a thermal printer's default font and line spacing.
const DOTS_PER_MM = 8;
const CHARACTER_WIDTH = 12;
const CHARACTER_HEIGHT = 24;
const FONT_SIZE = 20;
const LINE_GAP = 6;
const PAGE_PADDING = 32;

interface RenderedHtml {
  html: string;
  pageWidthMm: number;
  /** The height of the longest page. */
  pageHeightMm: number;
}

/** Renders each page as an SVG image, which scales to a preview and to paper without a script. */
export function renderHtml(document: PrintDocument, title: string): RenderedHtml {
  const { paperMm } = document;
  const pages = document.pages.map((blocks) => renderPage(document, layOutPage(document, blocks, null)));
  // The spare millimetres keep a rounding error from adding an empty page.
  const pageHeightMm = Math.ceil(Math.max(0, ...pages.map((page) => page.height)) / DOTS_PER_MM) + 2;
  const html = `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${paperMm}mm ${pageHeightMm}mm; margin: 0; }
@media print { body { max-width: ${paperMm}mm; } }
body { margin: 0; background: white; }
svg { display: block; width: 100%; }
svg + svg { page-break-before: always; }
text { font-family: Menlo, "DejaVu Sans Mono", Consolas, monospace; white-space: pre; }
</style></head><body>${pages.map((page) => page.svg).join('')}</body></html>`;
  return { html, pageWidthMm: paperMm, pageHeightMm };
}

function renderPage({ paperMm }: PrintDocument, lines: Line[]): { svg: string; height: number } {
  const width = paperMm * DOTS_PER_MM;
  let top = PAGE_PADDING;
  const elements = lines.map((line) => {
    const element = renderLine(line, top, COLUMN_COUNTS[paperMm]);
    top += getLineHeight(line);
    return element;
  });
  const height = top + PAGE_PADDING;
  return { svg: `<svg viewBox="${-width / 2} 0 ${width} ${height}">${elements.join('')}</svg>`, height };
}

function getLineHeight(line: Line): number {
  if (line.type === 'bitmap') return line.bitmap.height * line.scale;
  return CHARACTER_HEIGHT * (line.type === 'text' ? line.scale : 1) + LINE_GAP;
}

/** The x axis starts at the centre of the paper. */
function renderLine(line: Line, top: number, columnCount: number): string {
  switch (line.type) {
    case 'text': {
      const cellWidth = CHARACTER_WIDTH * line.scale;
      const text = line.text.trimEnd();
      const x = (-line.text.length * cellWidth) / 2;
      const fontSize = FONT_SIZE * line.scale;
      const font = `font-size="${fontSize}" font-weight="${line.isBold ? 700 : 400}"`;
      const position = `x="${x}" y="${top + LINE_GAP / 2 + fontSize}"`;
      return `<text ${position} textLength="${text.length * cellWidth}" ${font}>${escapeHtml(text)}</text>`;
    }
    case 'rule': {
      const width = columnCount * CHARACTER_WIDTH;
      const path = `M${-width / 2} ${top + getLineHeight(line) / 2}h${width}`;
      return `<path d="${path}" stroke="black" stroke-width="2" stroke-dasharray="8 4"/>`;
    }
    case 'bitmap': {
      const transform = `translate(${(-line.bitmap.width * line.scale) / 2} ${top}) scale(${line.scale})`;
      return `<path transform="${transform}" d="${traceBitmap(line.bitmap)}"/>`;
    }
  }
}

/** Returns SVG path data with one rectangle per horizontal run of black dots. */
function traceBitmap(bitmap: Bitmap): string {
  let path = '';
  for (let y = 0; y < bitmap.height; y += 1) {
    for (let x = 0; x < bitmap.width; x += 1) {
      const startX = x;
      while (x < bitmap.width && isBlackDot(bitmap, x, y)) x += 1;
      if (x > startX) path += `M${startX} ${y}H${x}v1H${startX}z`;
    }
  }
  return path;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
