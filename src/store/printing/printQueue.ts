import { AppError } from '../../domain/errors';
import type { OrderPrintRequest } from '../../domain/printRequests';
import type { Business } from '../../domain/records';
import { getPrinterFailure, type PrinterConnection } from '../../platform/printer/printer';
import { sendBytes } from '../../platform/printer/sendBytes';
import type { Block, PrintDocument } from '../../printing/document';
import { encodePage, encodeRecovery } from '../../printing/escPos';
import { loadDocumentStyle, loadOrderDocument, requireOrder } from '../../printing/orderDocuments';
import { buildTestPage } from '../../printing/testPageDocument';
import {
  deletePrintJob,
  failQueuedPrintJobs,
  getNextPrintJob,
  type PrintJob,
  setPrintJobFailure,
  updatePrintRequest,
} from '../../storage/printJobs';
import type { UserSession } from '../../sync/UserSession';
import type { AppThunk } from '../storeTypes';
import { savePrinterSettings } from './printerSettings';

const NUMBERING_TIMEOUT_MS = 2000;

interface PrintRun {
  session: UserSession;
  business: Business;
  sendPage(document: PrintDocument, page: Block[]): Promise<void>;
}

/** Prints the queued jobs in order over one connection. A printer failure fails all that remain. */
export function printQueuedJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session, dependencies }) => {
    const { business } = getState().session;
    const { pairedPrinter } = getState().printing.settings;
    if (!session || !business || !(await session.database.read(getNextPrintJob))) return;
    if (!pairedPrinter) return session.write((database) => failQueuedPrintJobs(database, 'notPaired'));

    let connection: PrinterConnection | undefined;
    try {
      const openConnection = await dependencies.printer.connect(pairedPrinter.id);
      connection = openConnection;
      await printJobs({
        session,
        business,
        sendPage: (document, page) => dispatch(sendPage(openConnection, document, page)),
      });
    } catch (error) {
      await session.write((database) => failQueuedPrintJobs(database, getPrinterFailure(error)));
    } finally {
      await connection?.close();
    }
  };
}

async function printJobs(run: PrintRun): Promise<void> {
  const { session } = run;
  for (;;) {
    const job = await session.database.read(getNextPrintJob);
    if (!job) return;
    try {
      await printJob(run, job);
      await session.write((database) => deletePrintJob(database, job.id));
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'not_found')) throw error;
      await session.write((database) => setPrintJobFailure(database, job.id, 'orderMissing'));
    }
  }
}

async function printJob({ session, business, sendPage }: PrintRun, { id, request }: PrintJob): Promise<void> {
  if (request.kind === 'testPage') {
    const style = await session.database.read((database) => loadDocumentStyle(database, business, 'receipt'));
    const document = buildTestPage(style);
    return sendPage(document, document.pages.flat());
  }

  await waitForNumbering(session, request);
  const { document, items } = await session.database.read((database) =>
    loadOrderDocument(database, business, request),
  );
  for (const [pageIndex, page] of document.pages.entries()) {
    await sendPage(document, page);
    const itemIds = items.slice(pageIndex + 1).map((item) => item.id);
    if (request.kind === 'labels' && itemIds.length > 0) {
      await session.write((database) => updatePrintRequest(database, id, { ...request, itemIds }));
    }
  }
}

/** Lets a sync bring the codes of items that were just added. Offline, it returns at once. */
async function waitForNumbering(session: UserSession, { orderId }: OrderPrintRequest): Promise<void> {
  const { order } = await session.database.read((database) => requireOrder(database, orderId));
  if (order.number !== null && order.items.every(({ labelCode }) => labelCode !== null)) return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, NUMBERING_TIMEOUT_MS);
    void session.syncChanges().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function sendPage(
  connection: PrinterConnection,
  document: PrintDocument,
  page: Block[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { codePageId, isTransferIncomplete } = getState().printing.settings;
    if (isTransferIncomplete) await sendBytes(connection, encodeRecovery());
    await dispatch(savePrinterSettings({ isTransferIncomplete: true }));
    await sendBytes(connection, encodePage(document, page, codePageId));
    await dispatch(savePrinterSettings({ isTransferIncomplete: false }));
  };
}
