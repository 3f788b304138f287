import { randomBytes, randomUUID } from 'node:crypto';

import { isPositiveMoney } from '../../src/domain/money';
import type { MutationDraft } from '../../src/domain/mutations/applyMutation';
import { hasPermission, type Permission } from '../../src/domain/permissions';
import type { Customer, Order, OrderStage, PriceItem } from '../../src/domain/records';
import { OPEN_ORDER_SQL, selectOrders } from '../../src/storage/orderQueries';
import type { UserSession } from '../../src/sync/UserSession';
import type { Random } from './Random';

// Few enough that devices often change the same order.
const CANDIDATE_ORDER_COUNT = 15;
const NEXT_STAGES: Partial<Record<OrderStage, OrderStage>> = {
  pickup: 'washing',
  washing: 'distribution',
  distribution: 'delivered',
};

export interface ActionContext {
  random: Random;
  driverIds: string[];
  priceItem: PriceItem;
}

interface Situation extends ActionContext {
  order: Order;
  customer: Customer;
}

interface ActionKind {
  weight: number;
  permission: Permission;
  buildDrafts(situation: Situation): MutationDraft[];
}

function buildItem({ random, priceItem }: ActionContext) {
  const size = { widthCm: random.nextInteger(50, 400), lengthCm: random.nextInteger(50, 400) };
  const { id: priceItemId, kind, pricing, unitPrice } = priceItem;
  return { id: randomUUID(), priceItemId, kind, pricing, unitPrice, ...size };
}

function buildOrderDraft(context: ActionContext, customerId: string, addressId: string): MutationDraft {
  return {
    type: 'order.create',
    payload: {
      id: randomUUID(),
      customerId,
      addressId,
      module: 'carpet',
      pickupDate: new Date().toISOString().slice(0, 10),
      trackingToken: randomBytes(16).toString('base64url'),
      items: Array.from({ length: context.random.nextInteger(1, 2) }, () => buildItem(context)),
    },
  };
}

function buildNewCustomerDrafts(context: ActionContext): MutationDraft[] {
  const address = { id: randomUUID(), label: 'Ev', text: 'Moda Cd. 14', lat: null, lng: null };
  const phone = `+90532${context.random.nextInteger(1_000_000, 9_999_999)}`;
  const customer = { id: randomUUID(), name: `Müşteri ${phone.slice(-4)}`, phone, addresses: [address] };
  return [{ type: 'customer.create', payload: customer }, buildOrderDraft(context, customer.id, address.id)];
}

function buildMoveDraft({ id, stage }: Order, to = NEXT_STAGES[stage]): MutationDraft {
  return { type: 'order.change_stage', payload: { orderId: id, from: stage, to } };
}

function buildPaymentDrafts({ id, balance }: Order, amount = balance): MutationDraft[] {
  if (!isPositiveMoney(balance)) return [];
  return [{ type: 'payment.create', payload: { id: randomUUID(), orderId: id, amount, method: 'cash' } }];
}

function defineKind(weight: number, permission: Permission, buildDrafts: ActionKind['buildDrafts']) {
  return { weight, permission, buildDrafts };
}

const ACTION_KINDS: ActionKind[] = [
  defineKind(3, 'editCustomers', buildNewCustomerDrafts),
  defineKind(3, 'editOrders', ({ order, ...context }) => [
    buildOrderDraft(context, order.customerId, order.addressId),
  ]),
  defineKind(6, 'editCustomers', ({ customer }) => [
    { type: 'customer.update', payload: { id: customer.id, notes: randomUUID() } },
  ]),
  defineKind(1, 'editCustomers', ({ customer }) => [
    {
      type: 'address.create',
      payload: { id: randomUUID(), customerId: customer.id, text: 'Bahariye Cd. 3' },
    },
  ]),
  defineKind(8, 'editOrders', ({ order }) => [
    { type: 'order.update', payload: { id: order.id, notes: randomUUID() } },
  ]),
  defineKind(6, 'assignDriver', ({ random, order, driverIds }) => [
    { type: 'order.update', payload: { id: order.id, driverId: random.pickItem(driverIds) } },
  ]),
  defineKind(3, 'editItems', ({ order, ...context }) => [
    { type: 'item.create', payload: { ...buildItem(context), orderId: order.id } },
  ]),
  defineKind(4, 'editItems', ({ random, order }) =>
    order.items.slice(0, 1).map(({ id }) => ({
      type: 'item.update',
      payload: { id, orderId: order.id, widthCm: random.nextInteger(50, 400), lengthCm: 300 },
    })),
  ),
  defineKind(1, 'removeItem', ({ order }) =>
    order.items.slice(-1).map(({ id }) => ({ type: 'item.remove', payload: { id, orderId: order.id } })),
  ),
  defineKind(9, 'advanceStage', ({ order }) => [buildMoveDraft(order)]),
  defineKind(1, 'cancelOrder', ({ order }) => [buildMoveDraft(order, 'cancelled')]),
  defineKind(6, 'recordPayment', ({ random, order }) =>
    buildPaymentDrafts(order, `${random.nextInteger(1, 150)}.${random.nextInteger(10, 99)}`),
  ),
  defineKind(2, 'advanceStage', ({ order }) => [...buildPaymentDrafts(order), buildMoveDraft(order)]),
  defineKind(2, 'giveDiscount', ({ order }) => [
    { type: 'discount.create', payload: { id: randomUUID(), orderId: order.id, amount: '2.50' } },
  ]),
];

/** Chooses something that the user's role may do with the records that the device shows. */
export async function chooseDrafts(session: UserSession, context: ActionContext): Promise<MutationDraft[]> {
  const { random } = context;
  const condition = {
    sql: `id = (SELECT id FROM order_index WHERE ${OPEN_ORDER_SQL} ORDER BY created_at_ms DESC LIMIT 1 OFFSET ?)`,
    parameters: [random.nextInteger(0, CANDIDATE_ORDER_COUNT - 1)],
  };
  const [entry] = await session.database.read((connection) => selectOrders(connection, condition));
  if (!entry?.customer) return buildNewCustomerDrafts(context);
  const kinds = ACTION_KINDS.filter(({ permission }) => hasPermission(session.user.role, permission));
  const kind = random.pickItem(kinds.flatMap((candidate) => Array(candidate.weight).fill(candidate)));
  return kind.buildDrafts({ ...context, order: entry.order, customer: entry.customer });
}
