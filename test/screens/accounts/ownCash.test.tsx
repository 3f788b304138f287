import { act, screen } from '@testing-library/react-native';

import { saveMutations } from '../../../src/store/sync/syncThunks';
import { buildCashBalance, buildLedgerEntry } from '../../support/accounts';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import { buildOrder, buildPaymentMutation } from '../../support/records';
import { renderAccounts } from './renderAccounts';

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
