import { getMutationTarget, type Mutation } from './applyMutation';

export type Creation = Extract<Mutation, { type: 'customer.create' | 'order.create' }>;

export function isCreation(mutation: Mutation): mutation is Creation {
  return mutation.type === 'customer.create' || mutation.type === 'order.create';
}

/**
 * Returns the later entries that the server would reject without `mutation`: those on the same record
 * and, for a customer, those on the orders that are created for that customer.
 */
export function findDependents<Entry extends { mutation: Mutation }>(
  mutation: Mutation,
  laterEntries: Entry[],
): Entry[] {
  const recordIds = new Set([getMutationTarget(mutation).recordId]);
  const dependents: Entry[] = [];
  for (const entry of laterEntries) {
    const { type, payload } = entry.mutation;
    if (type === 'order.create' && recordIds.has(payload.customerId)) recordIds.add(payload.id);
    if (recordIds.has(getMutationTarget(entry.mutation).recordId)) dependents.push(entry);
  }
  return dependents;
}
