export interface SharedFile {
  /** With its extension, for example `orders.csv`. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: Uint8Array<ArrayBuffer> | string;
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export type ShareFile = (file: SharedFile) => Promise<void>;

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
