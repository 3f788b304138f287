import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addDays } from '../../../src/domain/dates';
import { i18n } from '../../../src/i18n/i18n';
import { saveMapsApp } from '../../../src/platform/mapsApp';
import { RoutesScreen } from '../../../src/screens/routes/RoutesScreen';
import { printerSettingsChanged } from '../../../src/store/printing/printingSlice';
import {
  fillField,
  flushLocalData,
  listAppliedDrafts,
  listButtonNames,
  pressControl,
} from '../../support/interactions';
import { buildItem, buildPayment, TODAY } from '../../support/records';
import { renderScreen, type RenderScreenOptions } from '../../support/renderScreen';
import {
  buildDelivery,
  buildPickup,
  buildPositionDependency,
  buildReturn,
  buildRoute,
  buildVisitRecords,
  type TestVisit,
} from '../../support/routes';

const pickup = buildPickup('Ayşe', 41.01, {}, { directions: 'Above the pharmacy' });
const delivery = buildDelivery('Murat', 41.02, { stage: 'distribution' });
const unplacedPickup = buildPickup('Sevgi', null);

function renderDriving(visits: TestVisit[], options: RenderScreenOptions = {}) {
  return renderScreen(RoutesScreen, {
    role: 'field',
    records: buildVisitRecords(visits, buildRoute(visits)),
    ...options,
  });
}

const listTypes = (server) => server.mutations.map((mutation) => mutation.type);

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

describe('Done', () => {
  it('confirms the items of a pickup and moves it to washing', async () => {
    const { server } = await renderDriving([pickup, delivery]);

    await pressControl('Done');
    await pressControl('Picked up 1 carpet');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'order.change_stage', payload: { orderId: pickup.order.id, from: 'pickup', to: 'washing' } },
      { type: 'route.resolve_stop', payload: { orderId: pickup.order.id, status: 'done' } },
    ]);
  });

  it('takes cash in full and delivers in two taps', async () => {
    const { server } = await renderDriving([delivery]);

    await pressControl('Done');
    await pressControl('Record ₺300.00');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'payment.create', payload: { amount: '300.00', method: 'cash' } },
      { type: 'order.change_stage', payload: { from: 'distribution', to: 'delivered' } },
      { type: 'route.resolve_stop', payload: { status: 'done' } },
    ]);
  });

  it('delivers without a payment', async () => {
    const { server } = await renderDriving([delivery]);

    await pressControl('Done');
    await pressControl('Deliver without payment');

    expect(listTypes(server)).toEqual(['order.change_stage', 'route.resolve_stop']);
  });

  it('moves a paid order that joined from the plant through Distribution', async () => {
    const { server } = await renderDriving([
      buildDelivery('Elif', 41.03, { payments: [buildPayment({ amount: '300.00' })] }),
    ]);

    await pressControl('Done');
    await pressControl('Yes, delivered');

    expect(server.mutations.map(({ payload }) => payload['to'] ?? payload['status'])).toEqual([
      'distribution',
      'delivered',
      'done',
    ]);
  });

  it('keeps an order in Distribution when one of its carpets was not loaded', async () => {
    const items = [buildItem({ status: 'loaded' }), buildItem({ status: 'ready' })];
    const { server } = await renderDriving([buildDelivery('Elif', 41.03, { stage: 'distribution', items })]);

    await pressControl('Done');
    await pressControl('Hand over only what is in the van');
    await pressControl('Deliver without payment');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'item.update', payload: { id: items[0].id, status: 'delivered' } },
      { type: 'route.resolve_stop', payload: { status: 'done' } },
    ]);
  });

  it('completes upholstery that is cleaned on site in one visit', async () => {
    const { server } = await renderDriving([buildPickup('Elif', 41.03, { module: 'upholstery' })]);

    await pressControl('Done');
    await pressControl('Cleaned on site');
    await pressControl('Record ₺300.00');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'payment.create' },
      { payload: { to: 'washing' } },
      { payload: { to: 'distribution' } },
      { payload: { to: 'delivered' } },
      { type: 'route.resolve_stop' },
    ]);
  });

  it('hands back the carpets of a cancelled order', async () => {
    const { server } = await renderDriving([buildReturn('Elif', 41.03)]);

    await pressControl('Done');
    await pressControl('Yes, handed back');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'item.update', payload: { status: 'delivered' } },
      { type: 'route.resolve_stop' },
    ]);
  });

  it('hands over a carpet that was added to a delivered order', async () => {
    const { server } = await renderDriving([buildDelivery('Elif', 41.03, { stage: 'delivered' })]);

    await pressControl('Done');
    await pressControl('Deliver without payment');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'item.update', payload: { status: 'delivered' } },
      { type: 'route.resolve_stop' },
    ]);
  });

  it('asks for the size of an unmeasured carpet before the delivery', async () => {
    const items = [buildItem({ widthCm: null, lengthCm: null })];
    await renderDriving([buildDelivery('Elif', 41.03, { stage: 'distribution', items })]);

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('a partial delivery', () => {
  const buildPartlyDelivered = () =>
    buildDelivery('Elif', 41.03, {
      stage: 'distribution',
      items: [buildItem({ status: 'delivered' }), buildItem({ status: 'loaded' })],
    });

  it('opens the hand-over screen from a stop with several carpets', async () => {
    const visit = buildDelivery('Elif', 41.03, { stage: 'distribution', items: [buildItem(), buildItem()] });
    const { navigations } = await renderDriving([visit]);

    await pressControl(i18n.t('handOver.handOverSome'));

    expect(navigations).toMatchObject([{ name: 'HandOver', params: { orderId: visit.order.id } }]);
  });

  it('counts only the remaining carpets', async () => {
    await renderDriving([buildPartlyDelivered()]);

    expect(screen.getByText(/Moda · 1 carpet$/)).toBeOnTheScreen();
  });

  it('completes the stop without delivering the remaining carpet', async () => {
    const { server } = await renderDriving([buildPartlyDelivered()]);

    await pressControl('Done');
    await pressControl('Leave the rest for later');
    await pressControl('Record ₺600.00');

    expect(listTypes(server)).toEqual(['payment.create', 'route.resolve_stop']);
  });

  it('is finished on a later visit', async () => {
    const { server } = await renderDriving([buildPartlyDelivered()]);

    await pressControl('Done');
    await pressControl('Hand over everything');
    await pressControl('Deliver without payment');

    expect(listTypes(server)).toEqual(['order.change_stage', 'route.resolve_stop']);
  });

  it('asks for the size of a loaded carpet that is not measured', async () => {
    const items = [buildItem({ status: 'loaded', widthCm: null, lengthCm: null }), buildItem()];
    await renderDriving([buildDelivery('Elif', 41.03, { stage: 'distribution', items })]);

    await pressControl('Done');
    await pressControl('Hand over only what is in the van');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('a pickup', () => {
  it('opens the camera for its order', async () => {
    const { navigations } = await renderDriving([pickup]);

    await pressControl('Done');
    await pressControl('Photo');

    expect(navigations).toMatchObject([{ name: 'MediaCapture', params: { orderId: pickup.order.id } }]);
  });

  it('offers its labels as a PDF without a printer', async () => {
    const { store } = await renderDriving([pickup]);

    await pressControl('Done');
    await pressControl('Labels');

    expect(store.getState().printing.exportRequest).toMatchObject({
      kind: 'labels',
      orderId: pickup.order.id,
    });
  });

  it('has no Labels button when confirming prints them', async () => {
    const { store } = await renderDriving([pickup]);
    act(
      () => void store.dispatch(printerSettingsChanged({ pairedPrinter: { id: 'printer', name: 'MTP-II' } })),
    );

    await pressControl('Done');

    expect(listButtonNames(['Photo', 'Labels'])).toEqual(['Photo']);
  });

  it('shows the deposit that was taken', async () => {
    await renderDriving([buildPickup('Elif', 41.03, { payments: [buildPayment({ amount: '100.00' })] })]);

    await pressControl('Done');

    expect(screen.getByText('₺100.00 deposit taken')).toBeOnTheScreen();
  });

  it('takes a deposit and stays pending', async () => {
    const { server } = await renderDriving([pickup]);

    await pressControl('Done');
    await pressControl('Deposit');
    await fillField('Amount', '100');
    await pressControl('Record ₺100.00');

    expect(listAppliedDrafts(server)).toMatchObject([
      { type: 'payment.create', payload: { amount: '100.00' } },
    ]);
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
