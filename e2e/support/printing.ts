import path from 'node:path';

import { FakePrinter } from '../../dev/fakePrinter';
import type { ChangePage } from '../../src/api/sync/sync.api';
import { buildLabelsRequest } from '../../src/domain/printRequests';
import type { Order } from '../../src/domain/records';
import { sendBytes } from '../../src/platform/printer/sendBytes';
import { encodePage } from '../../src/printing/escPos';
import { loadOrderDocument } from '../../src/printing/orderDocuments';
import { createLocalDatabase } from '../../test/support/localDatabase';
import type { BusinessApi } from './BusinessApi';

export const LOGO_PATH = path.resolve(__dirname, '../../assets/icon.png');

/**
 * Pulls the business from the server into SQLite, prints the order's labels with the app's own
 * modules, and returns the bytes that the fake printer received. A browser has no Bluetooth printer.
 */
export async function printLabels(api: BusinessApi, order: Order): Promise<number[]> {
  const changes = await api.call<ChangePage>('GET', '/sync/changes');
  const database = await createLocalDatabase(changes);
  const { document } = await database.read((connection) =>
    loadOrderDocument(connection, changes.business, buildLabelsRequest(order)),
  );
  const printer = new FakePrinter();
  const connection = await printer.connect(printer.devices[0].id);
  for (const page of document.pages) await sendBytes(connection, encodePage(document, page, 'ascii'));
  return printer.receivedBytes;
}
