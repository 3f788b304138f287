import fc from 'fast-check';

import { CODE_PAGE_IDS, type CodePageId, encodeText } from '../../src/printing/codePages';
import type { Block, PaperMm } from '../../src/printing/document';
import { encodePage, encodeRecovery } from '../../src/printing/escPos';
import { decodeQrCode, parseEscPos } from '../support/printing/escPosParser';

const URL = 'https://kirkit.example/public/track/Zk3-hIi_9aQwErTyUiOp12#a1b2c3';
const TURKISH_LETTERS = 'çÇğĞıİöÖşŞüÜâÂîÎûÛ';

function encodeBlocks(blocks: Block[], codePageId: CodePageId = 'ascii', paperMm: PaperMm = 58) {
  return encodePage({ paperMm, logo: null, pages: [blocks] }, blocks, codePageId);
}

function printLines(block: Block, codePageId?: CodePageId) {
  return parseEscPos(encodeBlocks([block], codePageId), 384).flatMap((page) => page.lines);
}

describe('Turkish text', () => {
  test.each(CODE_PAGE_IDS.slice(1))('%s prints every Turkish letter', (codePageId) => {
    expect(printLines({ type: 'text', text: TURKISH_LETTERS }, codePageId)).toEqual([TURKISH_LETTERS]);
  });

  test('CP857 has the documented bytes', () => {
    expect(encodeText('ğĞıİşŞ', 'epsonCp857')).toEqual([0xa7, 0xa6, 0x8d, 0x98, 0x9f, 0x9e]);
  });

  test('ASCII transliterates every Turkish letter', () => {
    expect(printLines({ type: 'text', text: TURKISH_LETTERS })).toEqual(['cCgGiIoOsSuUaAiIuU']);
  });

  test('a letter typed with a combining mark prints as one letter', () => {
    expect(printLines({ type: 'text', text: 'Ays\u0327e' }, 'epsonCp857')).toEqual(['Ayşe']);
  });

  test('symbols that no code page has become ASCII', () => {
    expect(printLines({ type: 'text', text: '5 ₺ · 2 × 3 “é” 😀' }, 'epsonCp857')).toEqual([
      '5 TL - 2 x 3 "e" ?',
    ]);
  });
});

describe('user text', () => {
  test('control bytes in a name do not reach the printer as commands', () => {
    const name = 'Ali\x1b@\x1dV\x01\x1bp\x00\x10\x14\x7f\x9b Can';

    expect(printLines({ type: 'text', text: name })).toEqual(['Ali@Vp Can']);
  });

  test('any text in any code page prints as one page that fits the head', () => {
    const text = fc.string({
      unit: fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'binary' })),
    });
    fc.assert(
      fc.property(text, text, fc.constantFrom(...CODE_PAGE_IDS), (label, value, codePageId) => {
        const blocks: Block[] = [
          { type: 'text', text: label, maxScale: 4, maxLineCount: 2 },
          { type: 'row', label, value },
        ];

        expect(parseEscPos(encodeBlocks(blocks, codePageId), 384)).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});

describe('layout', () => {
  test('text wraps at spaces, and inside a word that is longer than the line', () => {
    expect(
      printLines({ type: 'text', text: `Coffee stain near the fringe at left ${'x'.repeat(34)}` }),
    ).toEqual(['Coffee stain near the fringe at', 'left', 'xxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxx', 'xx']);
  });

  test('text beyond its line limit ends with an ellipsis', () => {
    expect(printLines({ type: 'text', text: 'one\ntwo\nthree', maxLineCount: 2 })).toEqual(['one', 'two...']);
  });

  test("a row's value stays at the right edge after transliteration lengthens it", () => {
    expect(printLines({ type: 'row', label: 'Total', value: '300,00 ₺' })).toEqual([
      'Total                  300,00 TL',
    ]);
  });

  test("a row's value moves to the next line instead of being cut", () => {
    expect(printLines({ type: 'row', label: 'Hand-knotted silk carpet', value: '1.234.567,89 TL' })).toEqual([
      'Hand-knotted silk carpet',
      '1.234.567,89 TL',
    ]);
  });

  test('a long label code shrinks to stay on one line', () => {
    expect(printLines({ type: 'text', text: '200000-200', maxScale: 4 })).toEqual(['200000-200']);
  });
});

describe('raster images', () => {
  test.each([
    [58, 384],
    [80, 512],
    [80, 576],
  ] as const)('the QR code on %i mm paper decodes from a head of %i dots', (paperMm, headWidth) => {
    const bytes = encodeBlocks([{ type: 'rule' }, { type: 'qrCode', content: URL }], 'ascii', paperMm);

    expect(parseEscPos(bytes, headWidth).map(decodeQrCode)).toEqual([URL]);
  });

  test('the logo prints dot for dot, centred', () => {
    const logo = { width: 8, height: 2, data: btoa('\xf0\x01') };

    const [page] = parseEscPos(
      encodePage({ paperMm: 58, logo, pages: [] }, [{ type: 'logo' }], 'ascii'),
      384,
    );

    expect(page?.rows.slice(0, 2).map((row) => row.subarray(188, 196).join(''))).toEqual([
      '11110000',
      '00000001',
    ]);
  });

  test('after an interruption inside a band, the recovery bytes let the next page print whole', () => {
    const page = encodeBlocks([{ type: 'qrCode', content: URL }]);

    const pages = parseEscPos([...page.subarray(0, 40), ...encodeRecovery(), ...page], 384);

    expect(pages.map(decodeQrCode)).toEqual([URL]);
  });
});

describe('the test parser', () => {
  test.each([
    ['an unknown command', [0x1b, 0x70, 0], 'command 1b 70 is unknown'],
    ['an incomplete raster', [0x1d, 0x76, 0x30, 0, 1, 0, 2, 0, 0xff], 'a command is incomplete'],
    ['a line wider than the head', [...Array(33).fill(0x41), 0x0a], "396 dots exceed the head's 384"],
    ['an uncut page', [0x41, 0x0a], 'the last page is uncut'],
  ])('rejects %s', (_name, bytes, message) => {
    expect(() => parseEscPos(bytes, 384)).toThrow(message);
  });
});
