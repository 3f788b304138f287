import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDays } from '../../../src/domain/dates';
import { saveMapsApp } from '../../../src/platform/mapsApp';
import { RoutesScreen } from '../../../src/screens/routes/RoutesScreen';
import { flushLocalData, listAppliedDrafts, pressControl } from '../../support/interactions';
import { buildItem, buildPayment, TODAY } from '../../support/records';
import { renderScreen } from '../../support/renderScreen';
import { buildDelivery, buildPositionDependency, buildRoute, buildVisitRecords } from '../../support/routes';

import { delivery, pickup, renderDriving, unplacedPickup } from './renderDriving';

describe('the current stop', () => {
  let openUrl;
  beforeEach(() => (openUrl = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true)));

  it('shows its number, distance and amount to collect', async () => {
    await renderDriving([delivery, pickup]);

    expect(screen.getByText('STOP 1 OF 2 · ≈ 2.2 km')).toBeOnTheScreen();
    expect(screen.getByText('Collect ₺300.00')).toBeOnTheScreen();
  });

  it('does not ask again for money that waits for accounting', async () => {
    const unappliedPayments = [buildPayment({ amount: '100.00' })];
    await renderDriving([buildDelivery('Murat', 41.02, { stage: 'distribution', unappliedPayments })]);

    expect(screen.getByText('Collect ₺200.00')).toBeOnTheScreen();
  });

  it('shows the directions to the door', async () => {
    await renderDriving([pickup]);

    expect(screen.getByText('Above the pharmacy')).toBeOnTheScreen();
  });

  it('is handed to the chosen maps app', async () => {
    await saveMapsApp('yandex');
    await renderDriving([pickup]);

    await pressControl('Navigate');

    expect(openUrl).toHaveBeenCalledWith('yandexnavi://build_route_on_map?lat_to=41.01&lon_to=29');
  });

  it('is handed to Google Maps when the chosen app is missing', async () => {
    await saveMapsApp('yandex');
    openUrl.mockRejectedValueOnce(new Error('No activity found'));
    await renderDriving([unplacedPickup]);

    await pressControl('Navigate');

    expect(openUrl).toHaveBeenLastCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=Moda%20Cd.%2014%2F3%2C%20Moda',
    );
  });

  it('calls its customer', async () => {
    await renderDriving([pickup]);

    await pressControl('Call');

    expect(openUrl).toHaveBeenCalledWith('tel:+905320000001');
  });

  it('takes the position at the door when it has none', async () => {
    const { server } = await renderDriving([unplacedPickup], {
      dependencies: buildPositionDependency(41.04),
    });

    await pressControl('Use my position');

    expect(listAppliedDrafts(server)).toMatchObject([
      {
        type: 'address.update',
        payload: { id: unplacedPickup.address.id, lat: 41.04, lng: 29, isApproximate: false },
      },
    ]);
  });

  it('is another one after "Go here first"', async () => {
    await renderDriving([pickup, unplacedPickup]);

    await pressControl(/^Sevgi/);
    await pressControl('Go here first');

    expect(await screen.findByText('At the door? Save its location.')).toBeOnTheScreen();
  });
});

describe('Skip', () => {
  it('records the reason and the new date', async () => {
    const { server } = await renderDriving([delivery, pickup]);

    await pressControl('Skip');
    await pressControl('Not at home', 'radio');
    await pressControl('Skip stop');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'route.resolve_stop', payload: { status: 'skipped', skipReason: 'Not at home' } },
      { type: 'order.update', payload: { id: delivery.order.id, deliveryDate: addDays(TODAY, 1) } },
    ]);
  });

  it('needs a reason', async () => {
    const { server } = await renderDriving([pickup]);

    await pressControl('Skip');
    await pressControl('Skip stop');

    expect(screen.getByText('Choose or type a reason')).toBeOnTheScreen();
    expect(server.mutations).toEqual([]);
  });
});

describe('a running route', () => {
  it('continues offline and after a restart', async () => {
    const app = await renderDriving([pickup, delivery], { isOffline: true });
    await pressControl('Done');
    await pressControl('Picked up 1 carpet');
    screen.unmount();

    await renderScreen(RoutesScreen, { app: await app.restartApp() });

    expect(await screen.findByText(/STOP 2 OF 2/)).toBeOnTheScreen();
  });

  it('tells the office that the driver has seen a new stop', async () => {
    const { server } = await renderDriving([pickup]);
    const route = buildRoute([pickup, delivery]);
    route.stops[1].isSeen = false;
    act(() => server.setRecords(buildVisitRecords([delivery], route)));
    await flushLocalData();

    await pressControl('Got it');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'route.acknowledge', payload: { orderIds: [delivery.order.id] } },
    ]);
  });

  it('moves on when the office cancels the current pickup', async () => {
    const { server } = await renderDriving([pickup, delivery]);

    act(() => server.setRecords({ orders: [{ ...pickup.order, stage: 'cancelled' }] }));
    await flushLocalData();

    expect(await screen.findByText('Collect ₺300.00')).toBeOnTheScreen();
  });

  it('optimises the remaining stops from the current position', async () => {
    const { server } = await renderDriving([pickup, delivery], {
      dependencies: buildPositionDependency(41.05),
    });
    server.on('POST /routes/optimise', () => ({ stopOrderIds: [delivery.order.id, pickup.order.id] }));

    await pressControl('Optimise the remaining stops');

    expect(server.getRequests('POST /routes/optimise')[0].body.start).toEqual({ lat: 41.05, lng: 29 });
    expect(screen.getByText('Collect ₺300.00')).toBeOnTheScreen();
  });

  it('shows the cash that the driver carries after the last stop', async () => {
    await renderDriving([delivery], { isOffline: true });

    await pressControl('Done');
    await pressControl('Record ₺300.00');

    expect(await screen.findByRole('button', { name: /Cash that you carry/ })).toHaveTextContent(/₺300.00/);
  });

  it('returns to planning once it is finished', async () => {
    await renderDriving([
      buildDelivery('Elif', 41.03, { stage: 'delivered', items: [buildItem({ status: 'delivered' })] }),
    ]);

    await pressControl('Finish route');

    expect(await screen.findByText('No stops to plan')).toBeOnTheScreen();
  });
});
