import type { Customer, Order, User } from '../records';
import { applyMutation, type Mutation, type MutationType, type SyncedRecord } from './applyMutation';
import type { Creation } from './dependents';
import type { MutationPayloads } from './mutationRule';

const EDIT_TYPES: MutationType[] = [
  'customer.update',
  'address.create',
  'address.update',
  'order.update',
  'item.create',
  'item.update',
  'item.remove',
];

/** An edit sets only fields that a creation can carry, unlike a stage move or a payment. */
export function isEdit({ type }: Mutation): boolean {
  return EDIT_TYPES.includes(type);
}

function buildCustomerPayload(customer: Customer): MutationPayloads['customer.create'] {
  const { id, name, phone, secondPhone, notes } = customer;
  const addresses = customer.addresses.map(({ customerId, ...address }) => address);
  return { id, name, phone, secondPhone, notes, addresses };
}

function buildOrderPayload(
  order: Order,
  payload: MutationPayloads['order.create'],
): MutationPayloads['order.create'] {
  const { module, pickupDate, appointmentTime, deliveryDate, driverId, notes } = order;
  const addressId = order.addressId ?? payload.addressId;
  const items = order.items.map(({ orderId, index, labelCode, lineTotal, ...item }) => item);
  return { ...payload, addressId, module, pickupDate, appointmentTime, deliveryDate, driverId, notes, items };
}

/** Returns one creation with the effect of `creation` and `edits`, so that an edit can correct a rejection. */
export function mergeEdits(creation: Creation, edits: Mutation[], user: User): Creation {
  const record = [creation, ...edits].reduce<SyncedRecord | null>(
    (state, mutation) => applyMutation(state, mutation, user),
    null,
  );
  return creation.type === 'customer.create'
    ? { ...creation, payload: buildCustomerPayload(record as Customer) }
    : { ...creation, payload: buildOrderPayload(record as Order, creation.payload) };
}
