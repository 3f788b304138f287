import type { Mutation } from '../../domain/mutations/applyMutation';
import {
  listAutomaticRequests,
  listPrintTriggerOrderIds,
  type PrintRequest,
} from '../../domain/printRequests';
import { deletePrintJob, queuePrintJob, setPrintJobFailure } from '../../storage/printJobs';
import { listRecordsById } from '../../storage/recordQueries';
import { requireSession } from '../services';
import type { AppThunk } from '../storeTypes';
import { printJobsQueued } from './printingSlice';

/** Resolves once the jobs are stored. They print in the background. */
export function queuePrintJobs(requests: PrintRequest[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await requireSession(services).write(async (connection) => {
      for (const request of requests) await queuePrintJob(connection, request);
    });
    dispatch(printJobsQueued());
  };
}

export function queueAutomaticPrintJobs(mutations: Mutation[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { pairedPrinter, automaticPrinting } = getState().printing.settings;
    const orderIds = listPrintTriggerOrderIds(mutations);
    if (!pairedPrinter || orderIds.length === 0) return;
    const orders = await requireSession(services).database.read((connection) =>
      listRecordsById(connection, 'orders', orderIds),
    );
    orders.sort((left, right) => orderIds.indexOf(left.id) - orderIds.indexOf(right.id));
    await dispatch(
      queuePrintJobs(orders.flatMap((order) => listAutomaticRequests(order, mutations, automaticPrinting))),
    );
  };
}

export function retryPrintJobs(jobIds: number[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await requireSession(services).write(async (connection) => {
      for (const jobId of jobIds) await setPrintJobFailure(connection, jobId, null);
    });
    dispatch(printJobsQueued());
  };
}

export function discardPrintJob(jobId: number): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) =>
    requireSession(services).write((connection) => deletePrintJob(connection, jobId));
}
