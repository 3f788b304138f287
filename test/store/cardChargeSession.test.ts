import { listInterruptedCardCharges } from '../../src/storage/cardCharges';
import { chargeCard } from '../../src/store/accounts/cardCharges';
import { endSession, signIn } from '../../src/store/session/sessionThunks';
import { buildCustomer, buildOrder, buildPaymentMutation, USER_ID } from '../support/records';
import { startTestStore } from '../support/testStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

test.each(['signedOut', 'expired'] as const)(
  'an unconfirmed card charge survives a session that ends as %s',
  async (reason) => {
    const order = buildOrder();
    const { store, device } = await startTestStore({
      records: { customers: [buildCustomer()], orders: [order] },
    });
    const terminal = { charge: () => Promise.reject(new Error('terminal disconnected')) };
    const drafts = [buildPaymentMutation(order, '100.00')];
    await expect(
      store.dispatch(chargeCard(terminal, { amount: '100.00', customerName: 'Ayşe Yılmaz', drafts })),
    ).rejects.toThrow('terminal disconnected');

    await store.dispatch(endSession(reason));
    await store.dispatch(signIn({ email: 'selin@example.com', password: 'correct horse' }));

    const connection = await device.sqliteFiles.open(`kirkit-${USER_ID}.db`);
    expect(await listInterruptedCardCharges(connection)).toMatchObject([{ amount: '100.00' }]);
  },
);
