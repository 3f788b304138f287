import type { Block, PrintDocument } from './document';

/** Renders a document for a message: a QR code becomes its link, and a rule an empty line. */
export function renderPlainText({ pages }: PrintDocument): string {
  return pages.flat().flatMap(renderBlock).join('\n').trim();
}

function renderBlock(block: Block): string[] {
  switch (block.type) {
    case 'text':
      return [block.text];
    case 'row':
      return [`${block.label}: ${block.value}`];
    case 'rule':
      return [''];
    case 'logo':
      return [];
    case 'qrCode':
      return [block.content];
  }
}
