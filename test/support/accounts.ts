import { randomUUID } from 'node:crypto';

import type { FakeServer } from './FakeServer';
import { CUSTOMER_ID, USER_ID } from './records';

export function buildLedgerEntry(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'collection',
    amount: '850.00',
    method: 'cash',
    userId: USER_ID,
    isHeld: true,
    category: null,
    expectedAmount: null,
    orderId: null,
    reversedEntryId: null,
    note: '',
    byUserId: USER_ID,
    at: new Date().toISOString(),
    version: 1,
    ...fields,
  };
}

export function buildCashBalance(amount: string) {
  return { id: 'balance', userId: USER_ID, amount, lastHandoverAt: null, version: 1 };
}

function buildRevenueReport({ period, date }) {
  const totals = {
    billedAmount: '1500.00',
    discountAmount: '0.00',
    expenseAmount: '300.00',
    areaM2: '18.50',
  };
  return {
    ...totals,
    period,
    collectedAmount: '1120.00',
    outstandingAmount: '380.00',
    comparableCollectedAmount: '1000.00',
    previous: { ...totals, collectedAmount: '2000.00' },
    buckets: [{ date, hour: null, collectedAmount: '1120.00' }],
    methods: [{ method: 'card', collectedAmount: '1120.00' }],
    modules: [{ module: 'carpet', collectedAmount: '1120.00', billedAmount: '1500.00' }],
  };
}

/** Answers the reads of the Accounts tab, and accepts its writes. */
export function serveAccounts(server: FakeServer) {
  const account = {
    customerId: CUSTOMER_ID,
    name: 'Ayşe Yılmaz',
    phone: '+905320000001',
    balance: '380.00',
    deliveredAmount: '300.00',
    inProgressAmount: '80.00',
    refundDueAmount: '0.00',
    owedSince: new Date(Date.now() - 12 * 86_400_000).toISOString(),
    orderId: 'order',
  };
  const expense = buildLedgerEntry({ id: 'fuel', kind: 'expense', category: 'fuel', amount: '-300.00' });
  server.on('GET /reports/revenue', ({ params }) => buildRevenueReport(params));
  server.on('GET /reports/open-accounts', () => ({
    items: [account],
    nextCursor: null,
    totals: { all: '380.00' },
  }));
  server.on('GET /ledger/cash', () => ({
    officeAmount: '2500.00',
    holders: [{ ...buildCashBalance('550.00'), displayName: 'Hasan Aydın' }],
    rejectedPaymentCount: 1,
  }));
  server.on('GET /ledger', () => ({
    items: [{ ...expense, balance: '3050.00', isReversible: true }],
    nextCursor: null,
    openingBalance: '3350.00',
    closingBalance: '3050.00',
  }));
  for (const route of ['POST /ledger/*', 'POST /ledger/*/reversal']) server.on(route, () => null);
}
