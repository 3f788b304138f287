import type { Schemas } from '../../domain/records';
import { fetchSpreadsheet } from '../fetchSpreadsheet';
import type { HttpClient } from '../httpClient';

// Covers 20 MB on a slow connection, 50,000 imported rows, or the export of a large business.
const FILE_TIMEOUT_MS = 15 * 60_000;

export type ImportField = Schemas['ImportField'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportResult = Schemas['ImportResult'];
export type RowIssue = Schemas['RowIssue'];

export interface ImportUpload {
  id: string;
  formPart: Blob;
  /** One for each column. Left out, the server suggests them from the headers. */
  fields?: ImportField[];
  sheetIndex?: number;
}

export interface ExportOptions {
  language: Schemas['Language'];
  isCustomersOnly: boolean;
}

export interface CustomerMerge {
  customerId: string;
  duplicateId: string;
}

function postUpload<Body>(
  httpClient: HttpClient,
  url: string,
  { id, formPart, fields = [], sheetIndex }: ImportUpload,
): Promise<Body> {
  const form = new FormData();
  form.append('id', id);
  for (const field of fields) form.append('fields', field);
  if (sheetIndex !== undefined) form.append('sheetIndex', String(sheetIndex));
  form.append('file', formPart);
  return httpClient.request({
    method: 'POST',
    url,
    data: form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
  });
}

export function previewImport(httpClient: HttpClient, upload: ImportUpload): Promise<ImportPreview> {
  return postUpload(httpClient, '/customers/import/preview', upload);
}

export function importCustomers(httpClient: HttpClient, upload: ImportUpload): Promise<ImportResult> {
  return postUpload(httpClient, '/customers/import', upload);
}

export function fetchImportProgress(
  httpClient: HttpClient,
  importId: string,
): Promise<Schemas['ImportProgress']> {
  return httpClient.request({ url: `/customer-imports/${importId}` });
}

export function fetchBusinessExport(httpClient: HttpClient, params: ExportOptions): Promise<ArrayBuffer> {
  return fetchSpreadsheet(httpClient, {
    url: '/business/export',
    params,
    timeout: FILE_TIMEOUT_MS,
  });
}

export async function fetchDuplicateGroups(httpClient: HttpClient): Promise<Schemas['DuplicateGroup'][]> {
  return (await httpClient.request<Schemas['DuplicateGroupPage']>({ url: '/customer-duplicates' })).items;
}

export async function mergeCustomers(
  httpClient: HttpClient,
  { customerId, duplicateId }: CustomerMerge,
): Promise<void> {
  await httpClient.request({ method: 'POST', url: `/customers/${customerId}/merge`, data: { duplicateId } });
}

export async function eraseCustomer(httpClient: HttpClient, customerId: string): Promise<void> {
  await httpClient.request({ method: 'POST', url: `/customers/${customerId}/erase` });
}
