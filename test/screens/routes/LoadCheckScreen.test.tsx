import { screen } from '@testing-library/react-native';

import { LoadCheckScreen } from '../../../src/screens/routes/LoadCheckScreen';
import { showToCamera } from '../../support/FakeQrCamera';
import { flushLocalData, listAppliedDrafts, pressControl } from '../../support/interactions';
import { buildItem } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { buildDelivery, buildPickup, buildRoute, buildVisitRecords, ROUTE_ID } from '../../support/routes';

const ayse = buildDelivery('Ayşe', 41.01, {
  number: 1042,
  items: [
    buildItem({ status: 'ready', rack: 'B10' }),
    buildItem({ status: 'loaded' }),
    buildItem({ status: 'notCollected' }),
  ],
});
const murat = buildDelivery('Murat', 41.02, {
  number: 1044,
  items: [buildItem({ status: 'ready', rack: 'B2' })],
});
const elif = buildDelivery('Elif', 41.03, {
  number: 1039,
  items: [buildItem({ status: 'ready', rack: 'A2' })],
});
const routeVisits = [ayse, murat, buildPickup('Sevgi', 41.04, { number: 1050 })];

const RECORDS = buildVisitRecords([...routeVisits, elif], buildRoute(routeVisits, { state: 'draft' }));

async function renderLoadCheck(records = RECORDS) {
  const app = await renderScreen(LoadCheckScreen, {
    role: 'field',
    params: { routeId: ROUTE_ID },
    records,
  });
  await flushLocalData();
  return app;
}

const listCodes = () => screen.getAllByText(/^10\d\d-\d$/).map((text) => text.props.children);

it('lists the missing carpets by rack, then the loaded ones', async () => {
  await renderLoadCheck();

  expect(listCodes()).toEqual(['1044-1', '1042-1', '1042-2']);
  expect(screen.getByText('2 missing')).toBeOnTheScreen();
});

it('renders only the first rows of a long list', async () => {
  const items = Array.from({ length: 200 }, () => buildItem({ status: 'ready' }));
  const visits = [buildDelivery('Can', 41.01, { items })];

  await renderLoadCheck(buildVisitRecords(visits, buildRoute(visits, { state: 'draft' })));

  expect(screen.getByText('200 missing')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

it('ticks off a scanned carpet', async () => {
  const { server } = await renderLoadCheck();

  await showToCamera('1044-1');

  expect(await screen.findByText('2 of 3 loaded')).toBeOnTheScreen();
  expect(listAppliedDrafts(server)).toMatchObject([
    { type: 'item.update', payload: { id: murat.order.items[0].id, status: 'loaded' } },
  ]);
});

it('warns of a carpet that is not on the route, with its rack', async () => {
  const { server } = await renderLoadCheck();

  await showToCamera('1039-1');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    '1039-1 is not on this routePut it back on rack A2',
  );
  expect(server.mutations).toEqual([]);
});

it('says when a carpet is scanned again', async () => {
  await renderLoadCheck();

  await showToCamera('1042-2');

  expect(await screen.findByText('1042-2 is already loaded')).toBeOnTheScreen();
});

it('keeps a carpet in its row when it is ticked by hand', async () => {
  await renderLoadCheck();

  await pressControl(/1044-1/, 'checkbox');

  expect(screen.getByText('2 of 3 loaded')).toBeOnTheScreen();
  expect(listCodes()).toEqual(['1044-1', '1042-1', '1042-2']);
});

it('warns of missing carpets, and still starts with every delivery', async () => {
  const { server } = await renderLoadCheck();

  await pressControl('Start route');
  expect(screen.getByText('2 items are not ticked off')).toBeOnTheScreen();
  await pressControl('Start anyway');

  expect(listAppliedDrafts(server)).toMatchObject([
    { type: 'order.change_stage', payload: { orderId: ayse.order.id, to: 'distribution' } },
    { type: 'order.change_stage', payload: { orderId: murat.order.id, to: 'distribution' } },
    { type: 'route.change_state', payload: { state: 'running' } },
  ]);
});

it('does not move an order that is left behind', async () => {
  const { server } = await renderLoadCheck();

  await pressControl('Start route');
  await pressControl('Leave behind: Murat', 'switch');
  await pressControl('Start without 1 order');

  expect(listAppliedDrafts(server)).toMatchObject([
    { type: 'order.change_stage', payload: { orderId: ayse.order.id } },
    { type: 'route.resolve_stop', payload: { orderId: murat.order.id, status: 'removed' } },
    { type: 'route.change_state' },
  ]);
});
