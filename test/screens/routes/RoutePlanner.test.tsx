import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { addDays } from '../../../src/domain/dates';
import { RoutesScreen } from '../../../src/screens/routes/RoutesScreen';
import { HttpError } from '../../support/FakeServer';
import {
  fillField,
  flushLocalData,
  listAppliedDrafts,
  listButtonNames,
  pressControl,
} from '../../support/interactions';
import { TODAY, USER_ID } from '../../support/records';
import { renderScreen, type RenderScreenOptions } from '../../support/renderScreen';
import {
  buildDelivery,
  buildPickup,
  buildPositionDependency,
  buildRoute,
  buildVisitRecords,
  OTHER_DRIVER,
  PLANT,
  ROUTE_ID,
} from '../../support/routes';
import { listStopNames } from './stopNames';

const ayse = buildPickup('Ayşe', 41.01, { driverId: null });
const murat = buildPickup(
  'Murat',
  40.98,
  { driverId: null },
  { text: 'Bağdat Cd. 5', neighbourhood: 'Göztepe' },
);
const elif = buildDelivery('Elif', 41.03, { driverId: null });
const sevgi = buildPickup('Sevgi', null, { driverId: null });

async function renderPlanner(visits = [elif, sevgi, murat, ayse], options: RenderScreenOptions = {}) {
  const app = await renderScreen(RoutesScreen, {
    business: PLANT,
    ...options,
    records: { ...buildVisitRecords(visits), ...options.records },
  });
  app.server.on('POST /routes/optimise', () => ({
    stopOrderIds: [murat, ayse, elif].map(({ order }) => order.id),
  }));
  return app;
}

describe('the plan', () => {
  it('says what to do without stops', async () => {
    await renderPlanner([]);

    expect(await screen.findByText('No stops to plan')).toBeOnTheScreen();
  });

  it('lists the stops by distance from the plant', async () => {
    await renderPlanner();

    expect(listStopNames()).toEqual(['Ayşe', 'Murat', 'Elif']);
    expect(screen.getByText('4 stops · about 10 km')).toBeOnTheScreen();
  });

  it('groups an unplaced order under its neighbourhood', async () => {
    await renderPlanner();

    expect(screen.getByTestId('unplaced-stops')).toHaveTextContent(/Unplaced · 1.*Moda.*Sevgi/);
  });

  it('shows only the chosen kind of visit', async () => {
    await renderPlanner();

    await pressControl('Delivery', 'tab');

    expect(listStopNames()).toEqual(['Elif']);
  });

  it('shows only the chosen neighbourhood', async () => {
    await renderPlanner();

    await pressControl('Neighbourhoods');
    await pressControl('Göztepe · 1 stop', 'checkbox');
    await pressControl('Done');

    expect(listStopNames()).toEqual(['Murat']);
  });

  it('is reordered by hand', async () => {
    await renderPlanner();

    await pressControl('Reorder');
    await pressControl('Move Elif up');

    expect(listStopNames()).toEqual(['Ayşe', 'Elif', 'Murat']);
  });

  it('lists a removed stop as excluded', async () => {
    await renderPlanner();

    await pressControl(/Murat/);
    await pressControl('Take off the route');

    expect(await screen.findByText('NOT ON THIS ROUTE · 1')).toBeOnTheScreen();
    expect(listStopNames()).toEqual(['Ayşe', 'Elif']);
  });

  it('has no buttons that save after the trial', async () => {
    await renderPlanner(undefined, { business: { ...PLANT, trialEndsAt: '2020-01-01T00:00:00Z' } });

    expect(listButtonNames(['Optimise', 'Start route', 'Add location: Sevgi'])).toEqual([]);
  });

  it('is translated into Turkish', async () => {
    await renderPlanner(undefined, { language: 'tr' });

    expect(screen.getByText('4 durak · yaklaşık 10 km')).toBeOnTheScreen();
  });
});

describe('an unsaved plan', () => {
  async function restartPlanner(app) {
    screen.unmount();
    await renderScreen(RoutesScreen, { app: await app.restartApp() });
    await flushLocalData();
  }

  it('keeps its order after a restart', async () => {
    const app = await renderPlanner();
    await pressControl('Optimise');

    await restartPlanner(app);

    expect(listStopNames()).toEqual(['Murat', 'Ayşe', 'Elif']);
  });

  it('is dropped once its date has passed', async () => {
    const app = await renderPlanner();
    await pressControl('Optimise');
    await AsyncStorage.mergeItem(
      `routeDraft:${USER_ID}:new`,
      JSON.stringify({ values: { date: addDays(TODAY, -1) } }),
    );

    await restartPlanner(app);

    expect(listStopNames()).toEqual(['Ayşe', 'Murat', 'Elif']);
  });

  it('clears the removed stops once it is saved', async () => {
    const app = await renderPlanner();
    await pressControl(/Murat/);
    await pressControl('Take off the route');
    await pressControl('Start route');

    await restartPlanner(app);

    expect(listStopNames()).toEqual(['Murat']);
  });
});

describe('Optimise', () => {
  it('reorders the placed stops and shows the distance saved', async () => {
    await renderPlanner();

    await pressControl('Optimise');

    expect(listStopNames()).toEqual(['Murat', 'Ayşe', 'Elif']);
    expect(screen.getByText('About 2.2 km saved')).toBeOnTheScreen();
  });

  it('sends the plant as the end, and no unplaced stop', async () => {
    const { server } = await renderPlanner();

    await pressControl('End at the plant', 'switch');
    await pressControl('Optimise');

    expect(server.getRequests('POST /routes/optimise')[0].body).toMatchObject({
      start: PLANT,
      end: PLANT,
      stops: { length: 3 },
    });
  });

  it('keeps the straight-line order and says so when the optimiser fails', async () => {
    const { server } = await renderPlanner();
    server.on('POST /routes/optimise', () => Promise.reject(new HttpError(503, 'service_unavailable')));

    await pressControl('Optimise');

    expect(screen.getByText('The stops stay sorted by straight-line distance.')).toBeOnTheScreen();
    expect(listStopNames()).toEqual(['Ayşe', 'Murat', 'Elif']);
    expect(server.getRequests('POST /routes/optimise')).toHaveLength(1);
  });

  it('says that it needs a connection', async () => {
    await renderPlanner(undefined, { isOffline: true });

    await pressControl('Optimise');

    expect(screen.getByText('Optimising needs a connection')).toBeOnTheScreen();
  });
});

describe('the starting point', () => {
  it("is the driver's position", async () => {
    await renderPlanner(undefined, { dependencies: buildPositionDependency(41.05) });

    expect(await screen.findByText('My position')).toBeOnTheScreen();
    expect(listStopNames()).toEqual(['Elif', 'Ayşe', 'Murat']);
  });

  it.each([
    ['BAGDAT caddesi no 5', /Bağdat Cd. 5/],
    ['40,97 29,0', '40.97000, 29.00000'],
    ['Yeni Sk. 3 Göztepe', 'Centre of Göztepe (approximate)'],
  ])('is typed as %j when location is denied', async (text, option) => {
    await renderPlanner(undefined, { business: {} });

    await pressControl(/Starting point/);
    await fillField('Starting address', text);
    await screen.findByText(option, {}, { timeout: 10_000 });
    await pressControl(option);

    expect(listStopNames()).toEqual(['Murat', 'Ayşe', 'Elif']);
  });

  it('is the only match after Enter', async () => {
    await renderPlanner();
    await pressControl(/Starting point/);
    await fillField('Starting address', '40,97 29,0');
    await screen.findByText('40.97000, 29.00000', {}, { timeout: 10_000 });

    fireEvent(screen.getByLabelText('Starting address'), 'submitEditing');
    await flushLocalData();

    expect(listStopNames()).toEqual(['Murat', 'Ayşe', 'Elif']);
  });
});

describe('saving', () => {
  it('assigns the orders to the driver that the office chose', async () => {
    const { server } = await renderPlanner([murat, ayse], {
      role: 'callcenter',
      records: { users: [OTHER_DRIVER] },
    });

    await pressControl('Choose driver');
    await pressControl('Hasan Aydın', 'radio');
    await pressControl('Save route');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'route.create', payload: { driverId: OTHER_DRIVER.id, type: 'pickup', distanceM: 4448 } },
      { type: 'order.update', payload: { id: ayse.order.id, driverId: OTHER_DRIVER.id } },
      { type: 'order.update', payload: { id: murat.order.id, driverId: OTHER_DRIVER.id } },
    ]);
  });

  it('splits 51 stops into two routes', async () => {
    const { server } = await renderPlanner(
      Array.from({ length: 51 }, () => buildPickup('Can', 41.01)),
      { role: 'field' },
    );

    await pressControl('Start route');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'route.create', payload: { tripNumber: 1, stops: { length: 26 } } },
      { type: 'route.create', payload: { tripNumber: 2, stops: { length: 25 } } },
      { type: 'route.change_state', payload: { state: 'running' } },
    ]);
  });

  it('opens the load check before a route with deliveries', async () => {
    const { navigations } = await renderPlanner();

    await pressControl('Start route');

    expect(navigations).toMatchObject([{ name: 'LoadCheck' }]);
  });

  it("starts the driver's saved route from the tab", async () => {
    const routes = [buildRoute([ayse], { state: 'draft' })];
    const { server } = await renderPlanner([ayse], { role: 'field', records: { routes } });

    await pressControl('Start route');

    expect(listAppliedDrafts(server)).toEqual([
      { type: 'route.change_state', payload: { id: ROUTE_ID, state: 'running' } },
    ]);
  });

  it('opens a saved route from its card', async () => {
    const routes = [buildRoute([ayse], { driverId: OTHER_DRIVER.id })];
    const { navigations } = await renderPlanner([ayse], { records: { users: [OTHER_DRIVER], routes } });

    await pressControl(/Hasan Aydın/);

    expect(navigations).toMatchObject([{ name: 'RouteDetail', params: { routeId: ROUTE_ID } }]);
  });
});

it("places an order at its neighbourhood's centre, marked as approximate", async () => {
  await renderPlanner();

  await pressControl('Add location: Sevgi');
  await pressControl('Centre of Moda (approximate)');
  await pressControl('Save');

  expect(listStopNames()).toContain('Sevgi');
  expect(within(screen.getByTestId('stop-sequence')).getByText('Approximate location')).toBeOnTheScreen();
});
