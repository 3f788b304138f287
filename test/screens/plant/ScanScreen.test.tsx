import { screen } from '@testing-library/react-native';

import { ScanScreen } from '../../../src/screens/plant/ScanScreen';
import { showToCamera } from '../../support/FakeQrCamera';
import { fillField, flushLocalData, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildPlantRecords, CANCELLED_IN_WASHING, listPayloads, UNMEASURED } from './plantRecords';

async function renderMode(mode, itemFields?, orderFields?, role = 'plant') {
  const { order, records } = buildPlantRecords(itemFields, orderFields);
  const app = await renderScreen(ScanScreen, { records, role });
  await pressControl(mode, 'radio');
  return { order, ...app };
}

async function scanLabels(...texts) {
  for (const text of texts) {
    await showToCamera(text);
    await flushLocalData();
  }
}

async function measureLabel(text) {
  await scanLabels(text);
  await fillField('Width', '200');
  await fillField('Length', '250');
  await pressControl('Save and scan the next');
}

test('a label opens its carpet', async () => {
  const { order, navigations } = await renderMode('Open');

  await scanLabels('1042-2');

  expect(navigations).toMatchObject([
    { name: 'ItemDetail', params: { orderId: order.id, itemId: order.items[1].id } },
  ]);
});

test('a receipt opens its order', async () => {
  const { order, navigations } = await renderMode('Open');

  await scanLabels(`https://kirkit.test/public/track/${order.trackingToken}`);

  expect(navigations).toMatchObject([{ name: 'OrderDetail', params: { orderId: order.id } }]);
});

test('accounting can only open labels', async () => {
  await renderScreen(ScanScreen, { role: 'accounting' });

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('a change of mode clears the last outcome', async () => {
  await renderMode('Ready');
  await scanLabels('1042-1');

  await pressControl('Load', 'radio');

  expect(screen.queryByText('1042-1 is ready')).toBeNull();
});

describe('racking', () => {
  test('each scanned carpet becomes ready on the typed rack', async () => {
    const { server, order } = await renderMode('Ready');
    await fillField('Rack', ' b4');

    await scanLabels('1042-1', '1042-2');

    expect(listPayloads(server)).toEqual(
      order.items.map(({ id }) => ({ id, orderId: order.id, status: 'ready', rack: 'B4' })),
    );
    expect(screen.getByText('Rack B4 · Ayşe Yılmaz · 2 of 2')).toBeOnTheScreen();
  });

  test('a carpet that is ready on that rack is a repeat', async () => {
    const { server } = await renderMode('Ready', [{ status: 'ready', rack: 'B4' }]);
    await fillField('Rack', 'B4');

    await scanLabels('1042-1');

    expect(screen.getByText('1042-1 is already ready')).toBeOnTheScreen();
    expect(server.mutations).toEqual([]);
  });

  test('a ready carpet moves to another rack', async () => {
    const { server } = await renderMode('Ready', [{ status: 'ready', rack: 'B4' }]);
    await fillField('Rack', 'C1');

    await scanLabels('1042-1');

    expect(listPayloads(server)).toMatchObject([{ rack: 'C1' }]);
  });
});

test('the scanned carpets are listed with their saved state, the latest first', async () => {
  await renderMode('Ready');
  await fillField('Rack', 'B4');

  await scanLabels('1042-1', '1042-2');

  expect(screen.getAllByText(/^1042-\d$|^Ready · /).map(({ props }) => props.children)).toEqual([
    '1042-2',
    'Ready · Rack B4',
    '1042-1',
    'Ready · Rack B4',
  ]);
});

test.each([
  ['Ready', UNMEASURED, 'ready', 'It has no size, so it has no price yet. Measure it.'],
  ['Load', { status: 'received' }, 'loaded', 'It was not marked as ready. Check that it is washed.'],
])('%s saves a carpet with %j, and warns', async (mode, itemFields, expectedStatus, expectedWarning) => {
  const { server } = await renderMode(mode, [itemFields]);

  await scanLabels('1042-1');

  expect(listPayloads(server)).toMatchObject([{ status: expectedStatus }]);
  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('a loaded carpet keeps its rack', async () => {
  const { server, order } = await renderMode('Load', [{ status: 'ready', rack: 'B4' }]);

  await scanLabels('1042-1');

  expect(listPayloads(server)).toEqual([{ id: order.items[0].id, orderId: order.id, status: 'loaded' }]);
});

test.each([
  ['Ready', '1042-1 is recorded as delivered', { status: 'delivered' }, {}],
  ['Load', '1042-1 is marked as not collected', { status: 'notCollected' }, {}],
  ['Load', '1042-1 is still in Pickup', {}, { stage: 'pickup' }],
  ['Deliver', '1042-1 is not measured', UNMEASURED, {}],
  ['Measure', '1042-1 is on a cancelled order', UNMEASURED, CANCELLED_IN_WASHING],
])('%s is refused with "%s"', async (mode, title, itemFields, orderFields) => {
  const { server } = await renderMode(mode, [itemFields, {}], orderFields);

  await scanLabels('1042-1');

  expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(title));
  expect(server.mutations).toEqual([]);
});

describe('delivering', () => {
  test('the first of two carpets leaves the order in Distribution', async () => {
    const { server } = await renderMode('Deliver');

    await scanLabels('1042-1');

    expect(listPayloads(server)).toMatchObject([
      { status: 'delivered' },
      { from: 'washing', to: 'distribution' },
    ]);
    expect(screen.getByText('Ayşe Yılmaz · 1 left')).toBeOnTheScreen();
  });

  test('the last carpet delivers the order after a confirmation', async () => {
    const { server } = await renderMode('Deliver', [{ status: 'delivered' }, {}], { stage: 'distribution' });

    await scanLabels('1042-2');
    await pressControl('Yes, delivered');

    expect(listPayloads(server)).toMatchObject([{ from: 'distribution', to: 'delivered' }]);
  });

  test('a label that passes the camera during the confirmation is not delivered', async () => {
    const { server } = await renderMode('Deliver', [{}], { stage: 'distribution' });

    await scanLabels('1042-1', '1043-1');
    await pressControl('Yes, delivered');

    expect(listPayloads(server)).toMatchObject([{ to: 'delivered' }]);
  });

  test("another customer's carpet is refused while an order is half delivered", async () => {
    const { server } = await renderMode('Deliver', undefined, { stage: 'distribution' });

    await scanLabels('1042-1', '1043-1');

    expect(screen.getByRole('alert')).toHaveTextContent(/It belongs to İsmail Kaya/);
    expect(server.mutations).toHaveLength(1);
  });

  test('"Next customer" accepts another order again', async () => {
    await renderMode('Deliver');
    await scanLabels('1042-1');

    await pressControl('Next customer');
    await scanLabels('1043-1');

    expect(screen.getByText('1043-1 is delivered')).toBeOnTheScreen();
  });
});

describe('measuring', () => {
  test('the price shows while the size is typed', async () => {
    await renderMode('Measure', [UNMEASURED]);
    await scanLabels('1042-1');

    await fillField('Width', '200x250');

    expect(screen.getByText('₺250.00')).toBeOnTheScreen();
  });

  test('an empty size is refused', async () => {
    await renderMode('Measure', [UNMEASURED]);
    await scanLabels('1042-1');

    await pressControl('Save and scan the next');

    expect(screen.getAllByText('Enter both sides')).toHaveLength(2);
  });

  test('one carpet after another is measured', async () => {
    const { server, order } = await renderMode('Measure', [UNMEASURED, UNMEASURED]);

    await measureLabel('1042-1');
    await measureLabel('1042-2');

    expect(listPayloads(server)).toEqual(
      order.items.map(({ id }) => ({ id, orderId: order.id, widthCm: 200, lengthCm: 250 })),
    );
  });

  test('the price SMS is not offered while a carpet has no size', async () => {
    await renderMode('Measure', [UNMEASURED, UNMEASURED], {}, 'admin');

    await measureLabel('1042-1');

    expect(screen.queryByText('Every item is measured')).toBeNull();
  });

  test('the last measurement offers the price SMS', async () => {
    await renderMode('Measure', [{}, UNMEASURED], {}, 'admin');

    await measureLabel('1042-2');

    expect(screen.getByText('Order #1042 · ₺550.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send price SMS' })).toBeOnTheScreen();
  });

  test('plant staff, who may not send an SMS, see only the total', async () => {
    await renderMode('Measure', [UNMEASURED]);

    await measureLabel('1042-1');

    expect(screen.getByText('Order #1042 · ₺250.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send price SMS' })).toBeNull();
  });
});
