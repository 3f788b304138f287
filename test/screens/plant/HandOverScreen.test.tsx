import { screen } from '@testing-library/react-native';

import { HandOverScreen } from '../../../src/screens/plant/HandOverScreen';
import { showToCamera } from '../../support/FakeQrCamera';
import { flushLocalData, pressControl } from '../../support/interactions';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../support/renderScreen';
import { buildPlantRecords, CANCELLED_IN_WASHING, listPayloads, UNMEASURED } from './plantRecords';

async function renderHandOver(itemFields = [{}, {}], orderFields = { stage: 'distribution' }) {
  const { order, records } = buildPlantRecords(itemFields, orderFields);
  const app = await renderScreen(HandOverScreen, { records, role: 'field', params: { orderId: order.id } });
  await flushLocalData();
  return { order, ...app };
}

test('a scanned carpet is handed over, and the order does not move', async () => {
  const { server, order, getCurrentRouteName } = await renderHandOver();

  await showToCamera('1042-2');
  await pressControl('Hand over 1 of 2');

  expect(listPayloads(server)).toEqual([{ id: order.items[1].id, orderId: order.id, status: 'delivered' }]);
  expect(getCurrentRouteName()).toBe(PREVIOUS_ROUTE_NAME);
});

test('handing over every carpet delivers the order', async () => {
  const { server } = await renderHandOver();

  await pressControl('Select all');
  await pressControl('Hand over 2 of 2');
  await pressControl('Yes, delivered');

  expect(listPayloads(server)).toMatchObject([{ from: 'distribution', to: 'delivered' }]);
});

test("another order's carpet is refused", async () => {
  await renderHandOver();

  await showToCamera('1043-1');

  expect(await screen.findByText('1043-1 is not on this order')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hand over 0 of 2' })).toBeDisabled();
});

test('a carpet without a size cannot be ticked', async () => {
  await renderHandOver([UNMEASURED, {}]);

  await pressControl('1042-1 · Machine-made', 'checkbox');

  expect(screen.getByRole('checkbox', { name: '1042-1 · Machine-made' })).not.toBeChecked();
});

test("a cancelled order's carpets are handed back, measured or not", async () => {
  const { server } = await renderHandOver([UNMEASURED, {}], CANCELLED_IN_WASHING);

  await pressControl('Select all');
  await pressControl('Hand back 2 of 2');

  expect(listPayloads(server)).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
});

test('a carpet that was added to a delivered order is handed over without a stage move', async () => {
  const { server } = await renderHandOver([{ status: 'delivered' }, { status: 'ready' }], {
    stage: 'delivered',
  });

  await pressControl('Select all');
  await pressControl('Hand over 1 of 1');

  expect(listPayloads(server)).toMatchObject([{ status: 'delivered' }]);
});

test('an order that is not picked up has nothing to hand over', async () => {
  await renderHandOver([{}], { stage: 'pickup' });

  expect(screen.getByText('Nothing to hand over')).toBeOnTheScreen();
});
