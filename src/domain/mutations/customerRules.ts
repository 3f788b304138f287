import { ZERO_MONEY } from '../money';
import type { Address } from '../records';
import { appendOnce, updateById, type MutationPayloads, type MutationRules } from './mutationRule';

function buildAddress(payload: MutationPayloads['address.create']): Address {
  return {
    label: '',
    text: '',
    neighbourhood: '',
    directions: '',
    lat: null,
    lng: null,
    isApproximate: false,
    archived: false,
    ...payload,
  };
}

export const CUSTOMER_RULES: MutationRules<
  'customers',
  'customer.create' | 'customer.update' | 'address.create' | 'address.update'
> = {
  'customer.create': {
    collection: 'customers',
    getRecordId: (payload) => payload.id,
    create: ({ addresses = [], ...fields }, { user, occurredAt }) => ({
      businessId: user.businessId,
      secondPhone: null,
      notes: '',
      createdAt: occurredAt,
      balance: ZERO_MONEY,
      orderCount: 0,
      mergedIntoId: null,
      erasedAt: null,
      version: 0,
      addresses: addresses.map((address) => buildAddress({ ...address, customerId: fields.id })),
      ...fields,
    }),
  },
  'customer.update': {
    collection: 'customers',
    getRecordId: (payload) => payload.id,
    update: (customer, payload) => ({ ...customer, ...payload }),
  },
  'address.create': {
    collection: 'customers',
    getRecordId: (payload) => payload.customerId,
    update: (customer, payload) => ({
      ...customer,
      addresses: appendOnce(customer.addresses, buildAddress(payload)),
    }),
  },
  'address.update': {
    collection: 'customers',
    getRecordId: (payload) => payload.customerId,
    update: (customer, payload) => ({
      ...customer,
      addresses: updateById(customer.addresses, payload.id, (address) => ({ ...address, ...payload })),
    }),
  },
};
