import { listPrintJobs } from '../../../src/storage/printJobs';
import { pairPrinter } from '../../../src/store/printing/printerSettings';
import { requireSession } from '../../../src/store/services';
import type { TestStore } from '../testStore';
import { parseEscPos } from './escPosParser';

export function pairFakePrinter({ store, device }: TestStore) {
  return store.dispatch(pairPrinter(device.printer.devices[0]));
}

/** Resolves with the failed jobs once no job is waiting or printing. */
export async function waitForPrinting({ store }: TestStore) {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    const jobs = await store.dispatch((_dispatch, _getState, services) =>
      requireSession(services).database.read(listPrintJobs),
    );
    if (jobs.every(({ failure }) => failure !== null)) return jobs;
  }
}

export function getPrintedPages({ device }: TestStore, headWidth = 384) {
  return parseEscPos(device.printer.receivedBytes, headWidth);
}

/** Returns the label code or order title of each printed page. */
export function getPrintedTitles(app: TestStore) {
  return getPrintedPages(app).map(({ lines }) =>
    lines.find((line) => /^(\d+-\d+|[0-9A-F]{6}|Order #\d+)$/.test(line)),
  );
}
