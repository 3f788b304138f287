import { deleteLogo, putLogo, putTemplate } from '../../api/printing/printing.api';
import type { OrderPrintRequest } from '../../domain/printRequests';
import type { Business } from '../../domain/records';
import { loadOrderDocument, type OrderDocument } from '../../printing/orderDocuments';
import { getOrder, type OrderEntry } from '../../storage/orderQueries';
import { listPrintJobs, type PrintJob } from '../../storage/printJobs';
import type { SqlConnection } from '../../storage/sql';
import { getPrintDesign } from '../../storage/templateQueries';
import { createLocalQuery, createSyncedWrite, localApi, remoteApi } from '../baseApi';

export interface PrintJobEntry extends PrintJob {
  /** Null for the test page, and for an order that the device no longer has. */
  orderEntry: OrderEntry | null;
}

async function listPrintJobEntries(connection: SqlConnection): Promise<PrintJobEntry[]> {
  const jobs = await listPrintJobs(connection);
  return Promise.all(
    jobs.map(async (job) => ({
      ...job,
      orderEntry: job.request.kind === 'testPage' ? null : await getOrder(connection, job.request.orderId),
    })),
  );
}

function getOrderDocument(
  connection: SqlConnection,
  { business, request }: { business: Business; request: OrderPrintRequest },
): Promise<OrderDocument> {
  return loadOrderDocument(connection, business, request);
}

export const { useGetPrintDesignQuery, useListPrintJobsQuery, useGetOrderDocumentQuery } =
  localApi.injectEndpoints({
    endpoints: (build) => ({
      getPrintDesign: build.query(createLocalQuery(getPrintDesign)),
      listPrintJobs: build.query(createLocalQuery(listPrintJobEntries)),
      getOrderDocument: build.query(createLocalQuery(getOrderDocument)),
    }),
  });

export const { useSaveTemplateMutation, useUploadLogoMutation, useRemoveLogoMutation } =
  remoteApi.injectEndpoints({
    endpoints: (build) => ({
      saveTemplate: build.mutation(createSyncedWrite(putTemplate)),
      uploadLogo: build.mutation(createSyncedWrite(putLogo)),
      removeLogo: build.mutation(createSyncedWrite(deleteLogo)),
    }),
  });
