import { act, screen } from '@testing-library/react-native';

import { i18n } from '../../../src/i18n/i18n';
import { printerSettingsChanged } from '../../../src/store/printing/printingSlice';
import { fillField, listAppliedDrafts, listButtonNames, pressControl } from '../../support/interactions';
import { buildItem, buildPayment } from '../../support/records';
import { buildDelivery, buildPickup, buildReturn } from '../../support/routes';

import { delivery, listMutationTypes, pickup, renderDriving } from './renderDriving';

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

    expect(listMutationTypes(server)).toEqual(['order.change_stage', 'route.resolve_stop']);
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

    expect(listMutationTypes(server)).toEqual(['payment.create', 'route.resolve_stop']);
  });

  it('is finished on a later visit', async () => {
    const { server } = await renderDriving([buildPartlyDelivered()]);

    await pressControl('Done');
    await pressControl('Hand over everything');
    await pressControl('Deliver without payment');

    expect(listMutationTypes(server)).toEqual(['order.change_stage', 'route.resolve_stop']);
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
