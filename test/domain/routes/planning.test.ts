import fc from 'fast-check';

import { addDays } from '../../../src/domain/dates';
import { listCandidateStops, selectStops, type PlanFilter } from '../../../src/domain/routes/planning';
import { splitIntoTrips } from '../../../src/domain/routes/trips';
import { buildItem, TODAY, USER_ID } from '../../support/records';
import {
  buildDelivery,
  buildPickup,
  buildReturn,
  buildRoute,
  buildVisitStop,
  OTHER_DRIVER,
  PLANT,
} from '../../support/routes';

const FILTER: PlanFilter = {
  type: 'mixed',
  date: TODAY,
  driverId: USER_ID,
  neighbourhoodKeys: [],
  isIncludedByOrderId: {},
};

const listNames = (stops) => stops.map((stop) => stop.customer.name);

describe('listCandidateStops', () => {
  const visits = [
    buildPickup('today', 41),
    buildPickup('overdue', 41, { pickupDate: addDays(TODAY, -3) }),
    buildPickup('tomorrow', 41, { pickupDate: addDays(TODAY, 1) }),
    buildDelivery('ready', 41),
    buildDelivery('unwashed', 41, { items: [buildItem()] }),
    buildDelivery('in distribution', 41, { stage: 'distribution' }),
    buildDelivery('delivered', 41, { stage: 'delivered', items: [buildItem({ status: 'delivered' })] }),
    buildReturn('to return', 41),
  ];

  it('offers the pickups of the day and the overdue ones', () => {
    expect(listNames(listCandidateStops(visits, [], { type: 'pickup', date: TODAY }))).toEqual([
      'today',
      'overdue',
    ]);
  });

  it('offers the orders that are ready, in distribution or to be returned as deliveries', () => {
    expect(listNames(listCandidateStops(visits, [], { type: 'delivery', date: TODAY }))).toEqual([
      'ready',
      'in distribution',
      'to return',
    ]);
  });

  it.each([
    ['draft', []],
    ['running', []],
    ['done', ['today']],
  ] as const)('offers an order that waits on a %s route as %j', (state, expected) => {
    expect(listNames(listCandidateStops([visits[0]], [buildRoute([visits[0]], { state })], FILTER))).toEqual(
      expected,
    );
  });
});

describe('selectStops', () => {
  const laterStop = buildVisitStop(buildDelivery('later', 41, { deliveryDate: addDays(TODAY, 2) }));
  const foreignStop = buildVisitStop(buildPickup('foreign', 41, { driverId: OTHER_DRIVER.id }));

  it('sets aside a later delivery and the order of another driver', () => {
    const { excludedStops } = selectStops([laterStop, foreignStop], FILTER);

    expect(excludedStops.map((stop) => stop.exclusionReason)).toEqual(['dueLater', 'otherDriver']);
  });

  it('includes a stop that the planner added', () => {
    const filter = { ...FILTER, isIncludedByOrderId: { [laterStop.orderId]: true } };

    expect(listNames(selectStops([laterStop, foreignStop], filter).includedStops)).toEqual(['later']);
  });
});

describe('splitIntoTrips', () => {
  const buildStops = (latitudes) => latitudes.map((lat) => buildVisitStop(buildPickup(String(lat), lat)));

  it('makes no trip of zero stops', () => {
    expect(splitIntoTrips([], PLANT)).toEqual([]);
  });

  it('sorts by distance from the start, with unplaced stops last', () => {
    expect(splitIntoTrips(buildStops([null, 41.03, 40.98, 41.01]), PLANT).map(listNames)).toEqual([
      ['41.01', '40.98', '41.03', 'null'],
    ]);
  });

  it('splits 51 stops into two trips', () => {
    expect(splitIntoTrips(buildStops(Array(51).fill(41.01)), PLANT).map((trip) => trip.length)).toEqual([
      26, 25,
    ]);
  });

  it('gives each side of the town its own trip', () => {
    const stops = buildStops(Array.from({ length: 60 }, (_, index) => (index % 2 ? 41.05 : 40.95)));

    expect(splitIntoTrips(stops, PLANT).map((trip) => new Set(listNames(trip)).size)).toEqual([1, 1]);
  });

  it('puts every stop on exactly one of the fewest trips of at most 50', () => {
    const point = fc.record({
      lat: fc.double({ min: 40, max: 42, noNaN: true }),
      lng: fc.double({ min: 28, max: 30, noNaN: true }),
    });
    fc.assert(
      fc.property(
        fc.array(fc.option(point), { maxLength: 220, size: 'max' }),
        fc.option(point),
        (points, start) => {
          const stops = points.map((coordinates, index) => ({ index, coordinates, address: null }));

          const trips = splitIntoTrips(stops, start);

          expect(trips.flat().sort((left, right) => left.index - right.index)).toEqual(stops);
          expect(trips).toHaveLength(Math.ceil(stops.length / 50));
          expect(trips.filter((trip) => trip.length > 50)).toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });
});
