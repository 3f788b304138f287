import { act, screen } from '@testing-library/react-native';

import { renderOrderDetail, woolPrice } from '../screens/orders/renderOrderDetail';
import { fillField, flushLocalData, listAppliedDrafts, pressControl } from '../support/interactions';
import { buildItem, buildPayment } from '../support/records';

const unmeasuredItem = buildItem({ widthCm: null, lengthCm: null });

async function openItem(orderFields = {}, options = {}) {
  const app = await renderOrderDetail(orderFields, options);
  await pressControl('Machine-made');
  return app;
}

async function saveSize(width, length) {
  await fillField('Width', width);
  await fillField('Length', length);
  await pressControl('Save');
}

test.each([
  ['200', '250'],
  ['2 m', '2,5'],
  ['200x250', ''],
])('the sides %j and %j are saved as 200 by 250 cm', async (width, length) => {
  const { server, order } = await openItem({ items: [unmeasuredItem] }, { role: 'plant' });

  await saveSize(width, length);

  expect(listAppliedDrafts(server)).toEqual([
    {
      type: 'item.update',
      payload: { id: unmeasuredItem.id, orderId: order.id, widthCm: 200, lengthCm: 250 },
    },
  ]);
});

test.each([
  ['200', '', 'Enter both sides'],
  ['200', '3', 'Sizes are in cm: for 2 m, type 200'],
  ['200', '3000', 'Enter 10 to 2000 cm'],
])('the sides %j and %j are refused with "%s"', async (width, length, message) => {
  const { server } = await openItem({ items: [unmeasuredItem] });

  await saveSize(width, length);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.mutations).toEqual([]);
});

test('changing one side sends both', async () => {
  const { server } = await openItem();

  await saveSize('200', '310');

  expect(server.mutations).toMatchObject([{ payload: { widthCm: 200, lengthCm: 310 } }]);
});

test('a size that another device sets while the sheet is open is not overwritten', async () => {
  const { server, order } = await openItem({ items: [unmeasuredItem] });
  act(() =>
    server.setRecords({ orders: [{ ...order, items: [{ ...order.items[0], widthCm: 80, lengthCm: 300 }] }] }),
  );
  await flushLocalData();

  await fillField('Note', 'Tea stain');
  await pressControl('Save');

  expect(server.mutations[0].payload).toEqual({
    id: unmeasuredItem.id,
    orderId: order.id,
    note: 'Tea stain',
  });
});

test('field staff mark an item as not collected, which adds nothing', async () => {
  await openItem({}, { role: 'field' });

  await pressControl('Not collected', 'switch');
  await pressControl('Save');

  expect(screen.getByText('1042-1 · Not collected')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance ₺0.00')).toBeOnTheScreen();
});

test('field staff can neither remove an item nor set its price', async () => {
  await openItem({}, { role: 'field' });

  expect(screen.queryByRole('button', { name: 'Remove item' })).toBeNull();
  expect(screen.queryByLabelText('Unit price')).toBeNull();
});

test('removing a paid item shows "Refund due"', async () => {
  await openItem({ payments: [buildPayment()] });

  await pressControl('Remove item');
  await pressControl('Remove');

  expect(screen.getByLabelText('Refund due ₺100.00')).toBeOnTheScreen();
});

test('an added item takes its price from the list', async () => {
  const { server } = await renderOrderDetail({ items: [] }, { role: 'plant' });

  await pressControl('Add item');
  await pressControl('Add');

  expect(server.mutations).toMatchObject([
    {
      type: 'item.create',
      payload: { kind: 'Wool', priceItemId: woolPrice.id, unitPrice: '135.00', widthCm: null },
    },
  ]);
});

test('another type brings its list price', async () => {
  await openItem();

  await pressControl(/^Type/);
  await pressControl('Wool', 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Balance ₺810.00')).toBeOnTheScreen();
});

test('closing with an edit asks before it is discarded', async () => {
  await openItem();

  await fillField('Note', 'Tea stain');
  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tea stain');
});
