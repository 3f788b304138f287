import type { Schemas } from '../../domain/records';
import type { operations } from '../../types/openapi';
import { fetchSpreadsheet } from '../fetchSpreadsheet';
import type { HttpClient } from '../httpClient';

const EXPORT_TIMEOUT_MS = 120_000;

type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type RevenueQuery = QueryOf<'read_revenue_report'>;
export type FigureQuery = QueryOf<'list_figure_rows'>;
export type OpenAccountQuery = QueryOf<'list_open_accounts'>;
export type LedgerQuery = QueryOf<'list_ledger'>;

export type ExportRequest =
  | { report: 'revenue'; query: RevenueQuery }
  | { report: 'open-accounts'; query: OpenAccountQuery }
  | { report: 'ledger'; query: LedgerQuery };

export function fetchRevenueReport(
  httpClient: HttpClient,
  params: RevenueQuery,
): Promise<Schemas['RevenueReport']> {
  return httpClient.request({ url: '/reports/revenue', params });
}

export function fetchFigurePage(httpClient: HttpClient, params: FigureQuery): Promise<Schemas['FigurePage']> {
  return httpClient.request({ url: '/reports/revenue/rows', params });
}

export function fetchOpenAccountPage(
  httpClient: HttpClient,
  params: OpenAccountQuery,
): Promise<Schemas['OpenAccountPage']> {
  return httpClient.request({ url: '/reports/open-accounts', params });
}

export function fetchLedgerPage(httpClient: HttpClient, params: LedgerQuery): Promise<Schemas['LedgerPage']> {
  return httpClient.request({ url: '/ledger', params });
}

export function fetchCashSummary(httpClient: HttpClient): Promise<Schemas['CashSummary']> {
  return httpClient.request({ url: '/ledger/cash' });
}

export function fetchRejectedPayments(httpClient: HttpClient): Promise<Schemas['RejectedPaymentPage']> {
  return httpClient.request({ url: '/rejected-payments' });
}

export function fetchExport(
  httpClient: HttpClient,
  { report, query }: ExportRequest,
  language: string,
): Promise<ArrayBuffer> {
  return fetchSpreadsheet(httpClient, {
    url: `/reports/${report}/export`,
    params: { ...query, language },
    timeout: EXPORT_TIMEOUT_MS,
  });
}

export function postHandover(httpClient: HttpClient, data: Schemas['HandoverCreate']): Promise<void> {
  return httpClient.request({ method: 'POST', url: '/ledger/handovers', data });
}

export function postCashMovement(httpClient: HttpClient, data: Schemas['CashMovementCreate']): Promise<void> {
  return httpClient.request({ method: 'POST', url: '/ledger/movements', data });
}

export function postEntryReversal(
  httpClient: HttpClient,
  { entryId, ...data }: Schemas['EntryReversalCreate'] & { entryId: string },
): Promise<void> {
  return httpClient.request({ method: 'POST', url: `/ledger/${entryId}/reversal`, data });
}

export function postPaymentReversal(
  httpClient: HttpClient,
  { paymentId, ...data }: Schemas['PaymentReversalCreate'] & { paymentId: string },
): Promise<void> {
  return httpClient.request({ method: 'POST', url: `/payments/${paymentId}/reversals`, data });
}

export function postPaymentResolution(
  httpClient: HttpClient,
  { paymentId, ...data }: Schemas['RejectedPaymentResolve'] & { paymentId: string },
): Promise<void> {
  return httpClient.request({ method: 'POST', url: `/rejected-payments/${paymentId}/resolution`, data });
}
