import { applyMutation, type MutationDraft } from '../../../src/domain/mutations/applyMutation';
import { buildPendingStop, buildStop, listRouteStops } from '../../../src/domain/routes/stops';
import { buildMutation, buildUser } from '../../support/records';
import { buildPickup, buildRoute, ROUTE_ID } from '../../support/routes';

const visits = [buildPickup('Ayşe', null), buildPickup('Murat', null), buildPickup('Elif', 41.01)];
const [ayseId, muratId, elifId] = visits.map(({ order }) => order.id);

describe('a stop whose order changed elsewhere', () => {
  it.each([
    ['pickup', 'washing', 'done'],
    ['pickup', 'cancelled', 'cancelled'],
    ['delivery', 'delivered', 'done'],
    ['delivery', 'pickup', 'cancelled'],
    ['delivery', 'washing', 'pending'],
  ] as const)('reads a %s in stage %s as %s', (kind, stage, expected) => {
    const visit = buildPickup('Ayşe', 41, { stage, items: [] });

    expect(buildStop(buildPendingStop(visit.order.id, kind), visit).status).toBe(expected);
  });

  it('keeps a delivery pending while its delivered order has a carpet on hand', () => {
    const visit = buildPickup('Ayşe', 41, { stage: 'delivered' });

    expect(buildStop(buildPendingStop(visit.order.id, 'delivery'), visit).status).toBe('pending');
  });
});

describe('listRouteStops', () => {
  it('keeps the next stop first, and puts the other unplaced ones last', () => {
    const stops = listRouteStops(buildRoute(visits), new Map(visits.map((visit) => [visit.order.id, visit])));

    expect(stops.map((stop) => stop.customer.name)).toEqual(['Ayşe', 'Elif', 'Murat']);
  });

  it('leaves out an order that the device does not have', () => {
    expect(listRouteStops(buildRoute(visits), new Map([[elifId, visits[2]]]))).toHaveLength(1);
  });
});

describe('route mutations', () => {
  const mutations = (
    [
      { type: 'route.resolve_stop', payload: { id: ROUTE_ID, orderId: elifId, status: 'done' } },
      {
        type: 'route.reorder',
        payload: { id: ROUTE_ID, stopOrderIds: [muratId, elifId], distanceM: 0, durationS: 0 },
      },
      { type: 'route.change_state', payload: { id: ROUTE_ID, state: 'done' } },
    ] satisfies MutationDraft[]
  ).map(buildMutation);
  const applyAll = (route) =>
    mutations.reduce((record, mutation) => applyMutation(record, mutation, buildUser()), route);

  it('keep resolved stops first, and a stop that a reordering does not list', () => {
    expect(applyAll(buildRoute(visits)).stopOrderIds).toEqual([elifId, muratId, ayseId]);
  });

  it('change nothing in a route that already includes them', () => {
    const route = applyAll(buildRoute(visits));

    expect(applyAll(route)).toEqual(route);
  });
});
