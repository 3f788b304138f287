type CharacterTable = Readonly<Record<string, number>>;

// prettier-ignore
const CP857: CharacterTable = {
  ç: 0x87, Ç: 0x80, ğ: 0xa7, Ğ: 0xa6, ı: 0x8d, İ: 0x98, ö: 0x94, Ö: 0x99, ş: 0x9f, Ş: 0x9e,
  ü: 0x81, Ü: 0x9a, â: 0x83, Â: 0xb6, î: 0x8c, Î: 0xd7, û: 0x96, Û: 0xea, '²': 0xfd,
};

// prettier-ignore
const WINDOWS_1254: CharacterTable = {
  ç: 0xe7, Ç: 0xc7, ğ: 0xf0, Ğ: 0xd0, ı: 0xfd, İ: 0xdd, ö: 0xf6, Ö: 0xd6, ş: 0xfe, Ş: 0xde,
  ü: 0xfc, Ü: 0xdc, â: 0xe2, Â: 0xc2, î: 0xee, Î: 0xce, û: 0xfb, Û: 0xdb, '²': 0xb2,
};

/** In the order of the test page's lines. Makers give the same two tables different numbers. */
export const CODE_PAGE_IDS = [
  'ascii',
  'epsonCp857',
  'epsonWindows1254',
  'zjiangCp857',
  'zjiangWindows1254',
  'rongtaCp857',
  'rongtaWindows1254',
] as const;

export type CodePageId = (typeof CODE_PAGE_IDS)[number];

const CODE_PAGES: Record<CodePageId, { number: number; table: CharacterTable }> = {
  ascii: { number: 0, table: {} },
  epsonCp857: { number: 13, table: CP857 },
  epsonWindows1254: { number: 48, table: WINDOWS_1254 },
  zjiangCp857: { number: 61, table: CP857 },
  zjiangWindows1254: { number: 91, table: WINDOWS_1254 },
  rongtaCp857: { number: 29, table: CP857 },
  rongtaWindows1254: { number: 32, table: WINDOWS_1254 },
};

/** Characters that Unicode decomposition does not reduce to ASCII. */
// prettier-ignore
const ASCII_REPLACEMENTS: Readonly<Record<string, string>> = {
  ı: 'i', ß: 'ss', ə: 'e', Ə: 'E', '₺': 'TL', '€': 'EUR', '×': 'x', '·': '-', '•': '-',
  '–': '-', '—': '-', '−': '-', '‘': "'", '’': "'", '“': '"', '”': '"',
};

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f\ufe00-\ufe0f]/g;

/** Returns the parameter of `ESC t` that selects the code page. */
export function getCodePageNumber(codePageId: CodePageId): number {
  return CODE_PAGES[codePageId].number;
}

/** Replaces each character that the code page lacks with its nearest ASCII form, or with `?`. */
export function transliterateText(text: string, codePageId: CodePageId): string {
  const { table } = CODE_PAGES[codePageId];
  return text.replace(/[^ -~]/gu, (character) => {
    if (character in table) return character;
    const replacement =
      ASCII_REPLACEMENTS[character] ?? character.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '');
    return PRINTABLE_ASCII_PATTERN.test(replacement) ? replacement : '?';
  });
}

/** Never returns a control byte, so no `text` can become a printer command. */
export function encodeText(text: string, codePageId: CodePageId): number[] {
  const { table } = CODE_PAGES[codePageId];
  return [...transliterateText(text, codePageId)].map(
    (character) => table[character] ?? character.charCodeAt(0),
  );
}
