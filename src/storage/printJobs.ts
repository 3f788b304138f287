import type { PrintRequest } from '../domain/printRequests';
import type { PrinterFailure } from '../platform/printer/printer';
import type { SqlConnection } from './sql';

type PrintJobFailure = PrinterFailure | 'interrupted' | 'notPaired' | 'orderMissing';

/** A job is deleted once it has printed. */
export interface PrintJob {
  id: number;
  request: PrintRequest;
  /** Null while the job waits or prints. */
  failure: PrintJobFailure | null;
}

export async function listPrintJobs(connection: SqlConnection): Promise<PrintJob[]> {
  const rows = await connection.getAllAsync<Omit<PrintJob, 'request'> & { request: string }>(
    'SELECT id, request, failure FROM print_jobs ORDER BY id',
    [],
  );
  return rows.map((row) => ({ ...row, request: JSON.parse(row.request) as PrintRequest }));
}

export async function getNextPrintJob(connection: SqlConnection): Promise<PrintJob | null> {
  return (await listPrintJobs(connection)).find(({ failure }) => failure === null) ?? null;
}

/** Replaces an equal job that has failed, so that a later Retry does not print it a second time. */
export async function queuePrintJob(connection: SqlConnection, request: PrintRequest): Promise<void> {
  const json = JSON.stringify(request);
  await connection.runAsync('DELETE FROM print_jobs WHERE request = ? AND failure IS NOT NULL', [json]);
  await connection.runAsync('INSERT INTO print_jobs (request) VALUES (?)', [json]);
}

export async function updatePrintRequest(
  connection: SqlConnection,
  jobId: number,
  request: PrintRequest,
): Promise<void> {
  await connection.runAsync('UPDATE print_jobs SET request = ? WHERE id = ?', [
    JSON.stringify(request),
    jobId,
  ]);
}

export async function setPrintJobFailure(
  connection: SqlConnection,
  jobId: number,
  failure: PrintJobFailure | null,
): Promise<void> {
  await connection.runAsync('UPDATE print_jobs SET failure = ? WHERE id = ?', [failure, jobId]);
}

export async function failQueuedPrintJobs(
  connection: SqlConnection,
  failure: PrintJobFailure,
): Promise<void> {
  await connection.runAsync('UPDATE print_jobs SET failure = ? WHERE failure IS NULL', [failure]);
}

export async function deletePrintJob(connection: SqlConnection, jobId: number): Promise<void> {
  await connection.runAsync('DELETE FROM print_jobs WHERE id = ?', [jobId]);
}
