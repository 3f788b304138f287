import { randomUUID } from 'node:crypto';

import type { Address, Customer, Order } from '../../src/domain/records';
import type { Route } from '../../src/domain/routes/route';
import { buildPendingStop, buildStop, getVisitKind, type Stop } from '../../src/domain/routes/stops';
import { buildAddress, buildCustomer, buildItem, buildOrder, buildUser, TODAY, USER_ID } from './records';

export const PLANT = { lat: 41, lng: 29 };
export const ROUTE_ID = 'f0000000-0000-4000-8000-000000000001';
export const OTHER_DRIVER = buildUser({ id: randomUUID(), displayName: 'Hasan Aydın', role: 'field' });

export interface TestVisit {
  order: Order;
  customer: Customer;
  address: Address;
}

/** A pickup of the signed-in user on the plant's meridian, where 0.01 degrees of `lat` are 1,112 m. */
export function buildPickup(
  name: string,
  lat: number | null,
  order: Partial<Order> = {},
  addressFields: Partial<Address> = {},
): TestVisit {
  const customerId = randomUUID();
  const address = buildAddress({
    id: randomUUID(),
    customerId,
    lat,
    lng: lat && PLANT.lng,
    ...addressFields,
  });
  return {
    address,
    customer: buildCustomer({ id: customerId, name, addresses: [address] }),
    order: buildOrder({ customerId, addressId: address.id, driverId: USER_ID, ...order }),
  };
}

/** An order of 300.00 in washing, whose carpet is ready on rack B4. */
export function buildDelivery(name: string, lat: number | null, order: Partial<Order> = {}): TestVisit {
  return buildPickup(name, lat, {
    stage: 'washing',
    items: [buildItem({ status: 'ready', rack: 'B4' })],
    ...order,
  });
}

/** An order that was cancelled in washing. */
export function buildReturn(name: string, lat: number | null): TestVisit {
  const cancellation = {
    id: randomUUID(),
    orderId: '',
    from: 'washing',
    to: 'cancelled',
    byUserId: USER_ID,
    at: new Date().toISOString(),
  } as const;
  return buildDelivery(name, lat, { stage: 'cancelled', stageEvents: [cancellation] });
}

export function buildVisitStop(visit: TestVisit): Stop {
  return buildStop(buildPendingStop(visit.order.id, getVisitKind(visit.order) ?? 'delivery'), visit);
}

/** A running route of the signed-in user from the plant through `visits`. */
export function buildRoute(visits: TestVisit[], fields: Partial<Route> = {}): Route {
  return {
    id: ROUTE_ID,
    driverId: USER_ID,
    date: TODAY,
    type: 'mixed',
    tripNumber: 1,
    state: 'running',
    stops: visits.map(({ order }) => buildPendingStop(order.id, getVisitKind(order) ?? 'delivery')),
    stopOrderIds: visits.map(({ order }) => order.id),
    start: PLANT,
    end: null,
    distanceM: 0,
    durationS: 0,
    startedAt: fields.state === 'draft' ? null : new Date().toISOString(),
    version: 1,
    ...fields,
  };
}

export function buildVisitRecords(visits: TestVisit[], ...routes: Route[]) {
  return {
    orders: visits.map(({ order }) => order),
    customers: visits.map(({ customer }) => customer),
    routes,
  };
}

export function buildPositionDependency(lat: number, accuracyM = 10) {
  return { getPosition: async () => ({ status: 'found' as const, lat, lng: PLANT.lng, accuracyM }) };
}
