interface PrintablePages {
  html: string;
  pageWidthMm: number;
  pageHeightMm: number;
}

/** Shares the pages as a PDF file on a phone, and opens the print dialog in a browser. */
export type ExportPages = (pages: PrintablePages, fileName: string) => Promise<void>;
