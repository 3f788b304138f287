import { act, screen } from '@testing-library/react-native';

import type { Route } from '../../../src/domain/routes/route';
import { loadMapsApp } from '../../../src/platform/mapsApp';
import { RouteDetailScreen } from '../../../src/screens/routes/RouteDetailScreen';
import { flushLocalData, listAppliedDrafts, listButtonNames, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildPickup, buildRoute, buildVisitRecords, OTHER_DRIVER, ROUTE_ID } from '../../support/routes';
import { listStopNames } from './stopNames';

const visits = [buildPickup('Ayşe', 41.01), buildPickup('Murat', 41.02)];

async function renderDetail(...routes: Route[]) {
  const app = await renderScreen(RouteDetailScreen, {
    params: { routeId: ROUTE_ID },
    records: { ...buildVisitRecords(visits, ...routes), users: [OTHER_DRIVER] },
  });
  await flushLocalData();
  return app;
}

it('says when the route is not on the device', async () => {
  await renderDetail();

  expect(await screen.findByText('Route not found')).toBeOnTheScreen();
});

it("follows a driver's progress", async () => {
  const route = buildRoute(visits, { driverId: OTHER_DRIVER.id });
  const { server } = await renderDetail(route);

  const stops = [
    { ...route.stops[0], status: 'skipped' as const, skipReason: 'Not at home' },
    route.stops[1],
  ];
  act(() => server.setRecords({ routes: [{ ...route, stops }] }));
  await flushLocalData();

  expect(await screen.findByText('1 of 2 stops')).toBeOnTheScreen();
  expect(screen.getByText('Skipped · Not at home')).toBeOnTheScreen();
});

it('marks a stop that the driver has not seen', async () => {
  const route = buildRoute(visits, { driverId: OTHER_DRIVER.id });
  route.stops[1].isSeen = false;

  await renderDetail(route);

  expect(screen.getByText('New · not seen yet')).toBeOnTheScreen();
});

it('saves an order that was set by hand', async () => {
  const { server } = await renderDetail(buildRoute(visits));

  await pressControl('Reorder');
  await pressControl('Move Ayşe down');

  expect(listStopNames()).toEqual(['Murat', 'Ayşe']);
  expect(listAppliedDrafts(server)).toMatchObject([{ type: 'route.reorder', payload: { distanceM: 3336 } }]);
});

it('starts a pickup route without a load check', async () => {
  const { server } = await renderDetail(buildRoute(visits, { state: 'draft' }));

  await pressControl('Start route');

  expect(listAppliedDrafts(server)).toMatchObject([
    { type: 'route.change_state', payload: { state: 'running' } },
  ]);
});

it("does not offer to start another driver's route", async () => {
  await renderDetail(buildRoute(visits, { state: 'draft', driverId: OTHER_DRIVER.id }));

  expect(listButtonNames(['Optimise', 'Start route'])).toEqual(['Optimise']);
});

it('does not offer to start a second route', async () => {
  await renderDetail(
    buildRoute([visits[0]], { state: 'draft' }),
    buildRoute([visits[1]], { id: 'running-route' }),
  );

  expect(await screen.findByText(/Finish the route that you are driving/)).toBeOnTheScreen();
  expect(listButtonNames(['Start route'])).toEqual([]);
});

it('ends a route after saying what happens to its stops', async () => {
  const { server } = await renderDetail(buildRoute(visits));

  await pressControl('More');
  await pressControl('End route');
  expect(await screen.findByText(/2 stops go back to planning/)).toBeOnTheScreen();
  await pressControl('End route');

  expect(listAppliedDrafts(server)).toMatchObject([
    { type: 'route.change_state', payload: { state: 'done' } },
  ]);
});

it('remembers the maps app', async () => {
  await renderDetail(buildRoute(visits));

  await pressControl('More');
  await pressControl('Maps app');
  await pressControl('Yandex Navigator', 'radio');

  expect(await loadMapsApp()).toBe('yandex');
});
