import { failQueuedPrintJobs } from '../../storage/printJobs';
import { requireSession } from '../services';
import { sessionStarted } from '../session/sessionSlice';
import type { StartListening } from '../storeTypes';
import { mutationsSaved } from '../sync/syncSlice';
import { restorePrinterSettings } from './printerSettings';
import { printJobsQueued, receiptOfferChanged } from './printingSlice';
import { queueAutomaticPrintJobs } from './printingThunks';
import { printQueuedJobs } from './printQueue';

export function registerPrintingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { dispatch, extra }) => {
      await Promise.all([
        dispatch(restorePrinterSettings()),
        // Jobs that the last run left unfinished wait for Retry, and do not print unexpectedly.
        requireSession(extra).write((connection) => failQueuedPrintJobs(connection, 'interrupted')),
      ]);
    },
  });

  startListening({
    actionCreator: mutationsSaved,
    effect: async ({ payload: mutations }, { dispatch }) => {
      const paidOrderIds = mutations.flatMap(({ type, payload }) =>
        type === 'payment.create' ? [payload.orderId] : [],
      );
      if (paidOrderIds.length > 0) dispatch(receiptOfferChanged([...new Set(paidOrderIds)]));
      await dispatch(queueAutomaticPrintJobs(mutations));
    },
  });

  // A printer accepts one connection, so each run starts after the previous one has ended.
  let lastRun: Promise<unknown> = Promise.resolve();
  startListening({
    actionCreator: printJobsQueued,
    effect: (_action, { dispatch }) => {
      const run = lastRun.then(() => dispatch(printQueuedJobs()));
      lastRun = run.catch(() => undefined);
      return run;
    },
  });
}
