import { screen } from '@testing-library/react-native';

import { HttpError } from '../../support/FakeServer';
import { fillField, pressControl } from '../../support/interactions';
import { buildUser, USER_ID } from '../../support/records';
import { renderAccounts } from './renderAccounts';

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

test('the office cash and the held cash add up to the closing balance', async () => {
  await renderAccounts('cash');

  expect(screen.getByText('₺3,050.00 with the drivers’ cash')).toBeOnTheScreen();
});

test('a shortage is written off on request', async () => {
  const { server } = await renderAccounts('cash');

  await pressControl(/Hasan Aydın/);
  await fillField('Counted', '500');
  await pressControl('Write off the difference', 'switch');
  await pressControl('Confirm handover');

  expect(server.getRequests('POST /ledger/handovers')).toMatchObject([
    { body: { writesOffDifference: true } },
  ]);
});

describe('cash advance', () => {
  async function openAdvanceSheet(options = {}) {
    const users = [
      buildUser({ id: 'driver', displayName: 'Emre Çelik', role: 'field' }),
      buildUser({ id: 'former', displayName: 'Ali Uçar', role: 'field', active: false }),
      buildUser({ id: 'plant', displayName: 'Yusuf Polat', role: 'plant' }),
    ];
    const app = await renderAccounts('cash', { records: { users }, ...options });
    await pressControl('Add an entry');
    await pressControl(/Cash advance/);
    await fillField('Amount', '500');
    return app;
  }

  test('is sent with its recipient', async () => {
    const { server } = await openAdvanceSheet();

    await pressControl(/Given to/);
    await pressControl('Emre Çelik', 'radio');
    await pressControl('Save');

    expect(server.getRequests('POST /ledger/movements')).toMatchObject([
      { body: { kind: 'advance', amount: '500.00', userId: 'driver' } },
    ]);
  });

  test('is not sent without a recipient', async () => {
    const { server } = await openAdvanceSheet();

    await pressControl('Save');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
    expect(server.getRequests('POST /ledger/movements')).toEqual([]);
  });

  test('goes only to active staff who carry cash', async () => {
    await openAdvanceSheet();

    await pressControl(/Given to/);

    expect(screen.queryByRole('radio', { name: /Ali Uçar|Yusuf Polat/ })).toBeNull();
  });

  test('needs a connection', async () => {
    await openAdvanceSheet({ isOffline: true });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
