import { randomUUID } from 'node:crypto';

import { getLocalDate } from '../../src/domain/dates';
import type { Mutation, MutationDraft } from '../../src/domain/mutations/applyMutation';
import { calculateLineTotal, calculateOrderAmounts } from '../../src/domain/pricing';
import type {
  Address,
  Business,
  Customer,
  Order,
  OrderItem,
  Payment,
  PriceItem,
  User,
} from '../../src/domain/records';

export const BUSINESS_ID = 'b0000000-0000-4000-8000-000000000001';
export const USER_ID = 'e0000000-0000-4000-8000-000000000001';
export const CUSTOMER_ID = 'c0000000-0000-4000-8000-000000000001';
export const ADDRESS_ID = 'a0000000-0000-4000-8000-000000000001';
export const TODAY = getLocalDate(new Date(), 'Europe/Istanbul');

export function buildBusiness(fields: Partial<Business> = {}): Business {
  return {
    id: BUSINESS_ID,
    name: 'Moda Halı Yıkama',
    logoUrl: null,
    currency: 'TRY',
    language: 'tr',
    timeZone: 'Europe/Istanbul',
    phone: null,
    addressText: '',
    lat: null,
    lng: null,
    trialEndsAt: new Date(Date.now() + 14 * 86_400_000).toISOString(),
    planEndsAt: null,
    plan: 'trial',
    storageQuotaMb: 500,
    storageUsedMb: 0,
    smsCredits: 100,
    mediaPolicy: 'block',
    discountLimitPercent: 10,
    trackingUrlPrefix: 'https://kirkit.test/public/track/',
    ...fields,
  };
}

/** The signed-in user of a test, unless `fields` has another ID. */
export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: USER_ID,
    authUid: fields.id ?? USER_ID,
    businessId: BUSINESS_ID,
    email: 'selin@example.com',
    displayName: 'Selin Acar',
    role: 'admin',
    active: true,
    version: 1,
    ...fields,
  };
}

export function buildPriceItem(fields: Partial<PriceItem> = {}): PriceItem {
  return {
    id: randomUUID(),
    module: 'carpet',
    kind: 'Machine-made',
    pricing: 'perM2',
    unitPrice: '50.00',
    position: 0,
    active: true,
    version: 1,
    ...fields,
  };
}

export function buildAddress(fields: Partial<Address> = {}): Address {
  return {
    id: ADDRESS_ID,
    customerId: CUSTOMER_ID,
    label: 'Home',
    text: 'Moda Cd. 14/3',
    neighbourhood: 'Moda',
    directions: '',
    lat: null,
    lng: null,
    isApproximate: false,
    archived: false,
    ...fields,
  };
}

/** The customer of `buildOrder()`, unless `fields` has another ID. */
export function buildCustomer(fields: Partial<Customer> = {}): Customer {
  return {
    id: CUSTOMER_ID,
    businessId: BUSINESS_ID,
    name: 'Ayşe Yılmaz',
    phone: '+905320000001',
    secondPhone: null,
    notes: '',
    createdAt: '2026-01-05T09:00:00Z',
    balance: '0.00',
    orderCount: 0,
    mergedIntoId: null,
    erasedAt: null,
    addresses: [buildAddress({ customerId: fields.id ?? CUSTOMER_ID })],
    version: 1,
    ...fields,
  };
}

/** 200 x 300 cm at 50.00 per m², which is 300.00. */
export function buildItem(fields: Partial<OrderItem> = {}): OrderItem {
  const item: OrderItem = {
    id: randomUUID(),
    orderId: '',
    index: null,
    labelCode: null,
    kind: 'Machine-made',
    priceItemId: null,
    pricing: 'perM2',
    unitPrice: '50.00',
    widthCm: 200,
    lengthCm: 300,
    pieces: null,
    note: '',
    lineTotal: '0.00',
    status: 'received',
    rack: '',
    ...fields,
  };
  return { ...item, lineTotal: calculateLineTotal(item) };
}

export function buildPayment(fields: Partial<Payment> = {}): Payment {
  return {
    id: randomUUID(),
    orderId: '',
    customerId: CUSTOMER_ID,
    amount: '100.00',
    method: 'cash',
    cardRef: null,
    note: '',
    reversedPaymentId: null,
    byUserId: USER_ID,
    at: new Date().toISOString(),
    ...fields,
  };
}

/** Order 1042 in Pickup with one `buildItem()`. Label codes and amounts follow from the fields. */
export function buildOrder(fields: Partial<Order> = {}): Order {
  const { id = randomUUID(), number = 1042, items = [buildItem()], payments = [], discounts = [] } = fields;
  const entries = {
    items: items.map((item, offset) => ({
      ...item,
      orderId: id,
      index: number && offset + 1,
      labelCode: number === null ? null : `${number}-${offset + 1}`,
    })),
    payments: payments.map((payment) => ({ ...payment, orderId: id })),
    discounts,
  };
  return {
    id,
    businessId: BUSINESS_ID,
    number,
    customerId: CUSTOMER_ID,
    addressId: ADDRESS_ID,
    module: 'carpet',
    stage: 'pickup',
    pickupDate: TODAY,
    appointmentTime: null,
    deliveryDate: null,
    driverId: null,
    trackingToken: id.replaceAll('-', '').slice(-22),
    notes: '',
    isOpeningBalance: false,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    version: 1,
    stageEvents: [],
    media: [],
    smsLogs: [],
    ...fields,
    ...entries,
    ...calculateOrderAmounts(entries),
  };
}

export function buildMutation(draft: MutationDraft): Mutation {
  return { ...draft, id: randomUUID(), occurredAt: new Date().toISOString() };
}

export function buildPaymentMutation(order: Pick<Order, 'id'>, amount: string): Mutation {
  return buildMutation({
    type: 'payment.create',
    payload: { id: randomUUID(), orderId: order.id, amount, method: 'cash' },
  });
}
