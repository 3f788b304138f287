import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getPeriodDates } from '../../../src/domain/accounts';
import { addDays } from '../../../src/domain/dates';
import { AccountsScreen } from '../../../src/screens/accounts/AccountsScreen';
import { RejectedPaymentsScreen } from '../../../src/screens/accounts/cash/RejectedPaymentsScreen';
import { FigureRowsScreen } from '../../../src/screens/accounts/revenue/FigureRowsScreen';
import { saveMutations } from '../../../src/store/sync/syncThunks';
import { buildCashBalance, buildLedgerEntry, serveAccounts } from '../../support/accounts';
import { HttpError } from '../../support/FakeServer';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder, buildPaymentMutation, TODAY, USER_ID } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';

const THIS_WEEK = getPeriodDates('week', TODAY);

async function renderAccounts(section?: string, options = {}) {
  const app = await renderScreen(AccountsScreen, {
    params: { section },
    setUpServer: serveAccounts,
    ...options,
  });
  await flushLocalData();
  return app;
}

describe('revenue', () => {
  test('shows the week with its change on last week', async () => {
    await renderAccounts();

    expect(screen.getByText('₺1,120')).toBeOnTheScreen();
    expect(screen.getByText('↑ 12% on this time last week')).toBeOnTheScreen();
  });

  test('Previous asks for the week before', async () => {
    const { server } = await renderAccounts();

    await pressControl('Previous period');

    expect(server.getRequests('GET /reports/revenue').at(-1).params).toEqual({
      period: 'week',
      date: addDays(THIS_WEEK.startDate, -7),
    });
  });

  test('tapping a figure opens its rows', async () => {
    const { navigations } = await renderAccounts();

    await pressControl('₺300');

    expect(navigations).toMatchObject([{ name: 'FigureRows', params: { figure: 'expenses', ...THIS_WEEK } }]);
  });

  test('a change on another device loads the report again', async () => {
    const { server } = await renderAccounts();

    server.business = { ...server.business, version: 99 };
    await act(async () => server.setRecords({}));
    await flushLocalData();

    expect(server.getRequests('GET /reports/revenue')).toHaveLength(2);
  });

  test('a failed load offers Retry and shows no figure', async () => {
    const setUpServer = (server) =>
      server.on('GET /reports/revenue', () => {
        throw new HttpError(403, 'not_allowed');
      });
    await renderAccounts('revenue', { setUpServer });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/₺/)).toBeNull();
  });

  test('a row behind a figure opens its order', async () => {
    const row = {
      id: 'row',
      at: TODAY,
      amount: '6.00',
      orderId: 'order',
      orderNumber: 7,
      customerName: 'Ayşe Yılmaz',
    };
    const { navigations } = await renderScreen(FigureRowsScreen, {
      params: { figure: 'area', ...THIS_WEEK },
      setUpServer: (server) =>
        server.on('GET /reports/revenue/rows', () => ({
          items: [row],
          nextCursor: null,
          totalAmount: '6.00',
        })),
    });

    await pressControl(/6 m²/);

    expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: 'order' } }]);
  });
});

describe('open accounts', () => {
  test('tell the delivered debt and its age from work in progress', async () => {
    await renderAccounts('debts');

    expect(screen.getByText('Delivered ₺300.00\nIn progress ₺80.00')).toBeOnTheScreen();
    expect(screen.getByText('12 days')).toBeOnTheScreen();
  });

  test("the WhatsApp reminder is in the business's language", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderAccounts('debts', { business: { language: 'tr', name: 'Moda Halı' } });

    await pressControl('WhatsApp: Ayşe Yılmaz');

    expect(decodeURIComponent(openUrl.mock.lastCall[0])).toBe(
      'whatsapp://send?phone=905320000001&text=Merhaba Ayşe Yılmaz, Moda Halı hesabınızda ₺380,00 bakiye bulunuyor. Teşekkür ederiz.',
    );
  });
});

describe('cash', () => {
  test('a handover shows the shortage and sends both amounts', async () => {
    const { server } = await renderAccounts('cash');

    await pressControl(/Hasan Aydın/);
    await fillField('Counted', '500');
    expect(screen.getByText('₺50.00 short')).toBeOnTheScreen();
    await pressControl('Confirm handover');

    expect(server.getRequests('POST /ledger/handovers')).toMatchObject([
      {
        body: {
          userId: USER_ID,
          expectedAmount: '550.00',
          countedAmount: '500.00',
          writesOffDifference: false,
        },
      },
    ]);
  });

  test('saving a deposit again after a failure keeps its ID', async () => {
    const { server } = await renderAccounts('cash');
    server.on('POST /ledger/movements', () => {
      throw new HttpError(409, 'service_unavailable');
    });
    await pressControl('Add an entry');
    await pressControl(/Bank deposit/);

    for (const amount of ['2000', '2.000']) {
      await fillField('Amount', amount);
      await pressControl('Save');
    }

    const [first, second] = server.getRequests('POST /ledger/movements').map(({ body }) => body);
    expect(second).toEqual({ id: first.id, kind: 'deposit', amount: '2000.00', userId: null, note: '' });
  });

  test('an expense is reversed with a reason', async () => {
    const { server } = await renderAccounts('cash');

    await pressControl(/Fuel/);
    await fillField('Reason', 'Typo');
    await pressControl('Reverse this entry');

    expect(server.getRequests('POST /ledger/fuel/reversal')).toMatchObject([{ body: { reason: 'Typo' } }]);
  });

  test('the ledger is filtered by person', async () => {
    const { server } = await renderAccounts('cash');

    await pressControl('Person: Everyone');
    await pressControl('Office cash', 'radio');

    expect(server.getRequests('GET /ledger').at(-1).params).toMatchObject({ method: 'cash', isHeld: false });
  });

  test('after the trial, only the export is left', async () => {
    await renderAccounts('cash', { business: { trialEndsAt: '2020-01-01T00:00:00Z' } });

    expect(screen.queryByRole('button', { name: /Add an entry|Hasan Aydın|Fuel/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Export to Excel' })).toBeOnTheScreen();
  });

  test("a rejected payment is applied to another of the customer's orders", async () => {
    const order = buildOrder({ number: 1050 });
    const payment = {
      id: 'rejected',
      amount: '300.00',
      method: 'cash',
      errorCode: 'order_cancelled',
      at: TODAY,
      customerName: 'Ayşe Yılmaz',
    };
    const { server } = await renderScreen(RejectedPaymentsScreen, {
      records: { customers: [buildCustomer()], orders: [order] },
      setUpServer: (fakeServer) => fakeServer.on('GET /rejected-payments', () => ({ items: [payment] })),
    });

    for (const name of ['Decide', /Apply to an order/, /#1050/, 'Confirm']) await pressControl(name);

    expect(server.getRequests('POST /rejected-payments/rejected/resolution')).toMatchObject([
      { body: { resolution: 'applied', orderId: order.id } },
    ]);
  });
});

describe('own cash', () => {
  test.each(['field', 'callcenter'])('%s staff see their own cash and request no report', async (role) => {
    const { server } = await renderAccounts('revenue', {
      role,
      records: { cashBalances: [buildCashBalance('850.00')] },
    });

    expect(screen.getByText('₺850.00')).toBeOnTheScreen();
    expect(server.requests.filter(({ route }) => /reports|ledger/.test(route))).toEqual([]);
  });

  test('offline, 300 of fuel leaves 550 of 850', async () => {
    await renderAccounts(undefined, {
      role: 'field',
      isOffline: true,
      records: { cashBalances: [buildCashBalance('850.00')] },
    });

    await pressControl('Add expense');
    await fillField('Amount', '300');
    await pressControl('Save');

    expect(screen.getByText('₺550.00')).toBeOnTheScreen();
  });

  test('of two queued payments, the one that the server already has is counted once', async () => {
    const order = buildOrder();
    const drafts = [buildPaymentMutation(order, '100.00'), buildPaymentMutation(order, '20.00')];
    const ledgerEntries = [buildLedgerEntry({ id: drafts[0].payload.id, amount: '100.00' })];
    const records = { orders: [order], cashBalances: [buildCashBalance('100.00')], ledgerEntries };
    const { store } = await renderAccounts(undefined, { role: 'field', isOffline: true, records });

    await act(() => store.dispatch(saveMutations(drafts)));
    await flushLocalData();

    expect(screen.getByText('₺120.00')).toBeOnTheScreen();
  });
});
