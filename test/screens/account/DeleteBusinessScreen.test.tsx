import { screen } from '@testing-library/react-native';

import { DeleteBusinessScreen } from '../../../src/screens/account/DeleteBusinessScreen';
import { useSession } from '../../../src/store/session/sessionHooks';
import { saveMutations } from '../../../src/store/sync/syncThunks';
import { HttpError } from '../../support/FakeServer';
import { fillField, pressControl } from '../../support/interactions';
import { buildCustomer, buildOrder, buildPaymentMutation } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { waitForState } from '../../support/testStore';

const order = buildOrder();

function SignedInScreen() {
  return useSession().status === 'signedIn' && <DeleteBusinessScreen />;
}

function renderDeletion(options = {}) {
  return renderScreen(SignedInScreen, {
    business: { name: 'Moda Halı Yıkama' },
    records: { customers: [buildCustomer()], orders: [order] },
    setUpServer: (server) =>
      server.on('POST /business/deletion', ({ body }) => {
        if (body.password !== 'doğru şifre') throw new HttpError(403, 'wrong_password');
      }),
    ...options,
  });
}

async function confirmDeletion(businessName, password = 'doğru şifre') {
  await fillField('Business name', businessName);
  await fillField('Password', password);
  await pressControl('Delete everything');
}

test('another name sends nothing', async () => {
  const { server } = await renderDeletion();

  await confirmDeletion('Moda');

  expect(screen.getByText('This is not the name of your business')).toBeOnTheScreen();
  expect(server.getRequests('POST /business/deletion')).toEqual([]);
});

test('a wrong password keeps the session', async () => {
  await renderDeletion();

  await confirmDeletion('Moda Halı Yıkama', 'yanlış şifre');

  expect(screen.getByText('The password is wrong.')).toBeOnTheScreen();
});

test('the name typed without Turkish letters deletes the business and signs out', async () => {
  const { store } = await renderDeletion();

  await confirmDeletion('moda hali yikama ');

  expect(store.getState().session).toMatchObject({ status: 'signedOut', hasExpired: false });
});

test("deletion removes the device's database even with unsent changes", async () => {
  const deleteDatabase = jest.fn(async () => undefined);
  const { server, store } = await renderDeletion({ dependencies: { deleteDatabase } });
  server.refuseMutations('payment.create', 'not_found');
  await store.dispatch(saveMutations([buildPaymentMutation(order, '100.00')]));

  await confirmDeletion('Moda Halı Yıkama');

  await waitForState(store, ({ session }) => session.status === 'signedOut');
  expect(deleteDatabase).toHaveBeenCalledTimes(1);
});

test("deletion removes the user's drafts", async () => {
  const clearRecordCaches = jest.fn(async () => undefined);
  const { store } = await renderDeletion({ dependencies: { clearRecordCaches } });
  const userId = store.getState().session.user.id;

  await confirmDeletion('Moda Halı Yıkama');

  await waitForState(store, ({ session }) => session.status === 'signedOut');
  expect(clearRecordCaches).toHaveBeenCalledWith([userId]);
});
