import { screen } from '@testing-library/react-native';

import { ItemDetailScreen } from '../../../src/screens/plant/ItemDetailScreen';
import { fillField, flushLocalData, listButtonNames, pressControl } from '../../support/interactions';
import { buildMedia, getUploadRequests } from '../../support/media';
import { renderScreen } from '../../support/renderScreen';
import { renderMediaScreen } from '../media/renderMediaScreen';
import { buildPlantRecords, listPayloads, UNMEASURED } from './plantRecords';

async function renderItem(itemFields, { role = 'plant', itemId = undefined } = {}) {
  const { order, records } = buildPlantRecords([itemFields, { status: 'loaded' }]);
  const params = { orderId: order.id, itemId: itemId ?? order.items[0].id };
  const app = await renderScreen(ItemDetailScreen, { records, role, params });
  await flushLocalData();
  return app;
}

test("it shows the carpet's code, status, rack and customer, and the order's other carpets", async () => {
  await renderItem({ status: 'ready', rack: 'B4' });

  for (const text of ['1042-1', 'Ready · Rack B4', 'Ayşe Yılmaz', '1042-2 · 200 × 300 cm', 'Loaded']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a received carpet is marked ready on a rack', async () => {
  const { server } = await renderItem({});

  await pressControl('Mark ready');
  await fillField('Rack', 'c1');
  await pressControl('Save');

  expect(listPayloads(server)).toMatchObject([{ status: 'ready', rack: 'C1' }]);
});

test('a carpet that was handed over by mistake goes back into the van', async () => {
  const { server } = await renderItem({ status: 'delivered' });

  await pressControl('Status and rack');
  await pressControl('Loaded', 'tab');
  await pressControl('Save');

  expect(listPayloads(server)).toMatchObject([{ status: 'loaded' }]);
});

test.each([
  ['plant', ['Measure', 'Mark ready', 'Add photo or video', 'Print this label']],
  ['accounting', ['Print this label']],
])('the role %s has the actions %j', async (role, expected) => {
  await renderItem(UNMEASURED, { role });

  expect(listButtonNames(['Measure', 'Mark ready', 'Add photo or video', 'Print this label'])).toEqual(
    expected,
  );
});

test("it shows the carpet's own photos only", async () => {
  const { order, records } = buildPlantRecords();
  const [item, otherItem] = order.items;
  order.media = [
    buildMedia(order, { itemId: item.id, phase: 'after' }),
    buildMedia(order, { itemId: otherItem.id, phase: 'before' }),
  ];

  await renderScreen(ItemDetailScreen, {
    records,
    isOffline: true,
    params: { orderId: order.id, itemId: item.id },
  });
  await flushLocalData();

  expect(listButtonNames(['Photo, Before', 'Photo, After'])).toEqual(['Photo, After']);
});

test('"After" takes a photo of the carpet without another screen', async () => {
  const { order } = buildPlantRecords();
  const itemId = order.items[1].id;
  const { server } = await renderMediaScreen(ItemDetailScreen, order, { params: { itemId } });

  await pressControl('Take photo, After');

  expect(await screen.findByRole('button', { name: 'Photo, After' })).toBeOnTheScreen();
  expect(getUploadRequests(server)[0].body.get('itemId')).toBe(itemId);
});

test('a removed carpet says so', async () => {
  await renderItem({}, { itemId: 'removed' });

  expect(screen.getByText('This carpet is not on its order')).toBeOnTheScreen();
});
