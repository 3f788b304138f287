import { i18n } from '../i18n/i18n';
import { CODE_PAGE_IDS, type CodePageId } from './codePages';
import type { PrintDocument } from './document';
import { buildDocument, buildText, collectBlocks, type DocumentStyle } from './documentParts';

export const TURKISH_LETTERS = 'çğıöşü ÇĞİÖŞÜ';

export function getTestLineNumber(codePageId: CodePageId): number {
  return CODE_PAGE_IDS.indexOf(codePageId) + 1;
}

/** Prints the Turkish letters once in each code page. Staff read it, so it uses the app's language. */
export function buildTestPage(style: DocumentStyle): PrintDocument {
  const page = collectBlocks(
    { type: 'logo' },
    buildText(i18n.t('documents.testPage'), { isCentered: true, isBold: true, maxScale: 2 }),
    { type: 'rule' },
    ...CODE_PAGE_IDS.map((codePageId) =>
      buildText(`${getTestLineNumber(codePageId)}: ${TURKISH_LETTERS}`, { codePageId }),
    ),
    { type: 'rule' },
    buildText(i18n.t('documents.testPageInstruction'), { isCentered: true }),
    { type: 'qrCode', content: style.business.name },
  );
  return buildDocument(style, [page]);
}
