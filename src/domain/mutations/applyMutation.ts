import { AppError } from '../errors';
import type { Collection, CollectionRecords, User } from '../records';
import { CUSTOMER_RULES } from './customerRules';
import { ITEM_RULES } from './itemRules';
import { LEDGER_RULES } from './ledgerRules';
import type { MutationPayloads, MutationRule } from './mutationRule';
import { ORDER_RULES } from './orderRules';
import { PAYMENT_RULES } from './paymentRules';
import { ROUTE_RULES } from './routeRules';

const MUTATION_RULES = {
  ...CUSTOMER_RULES,
  ...ORDER_RULES,
  ...ITEM_RULES,
  ...PAYMENT_RULES,
  ...LEDGER_RULES,
  ...ROUTE_RULES,
};

export type MutationType = keyof typeof MUTATION_RULES;

/** A change as a screen describes it. */
export type MutationDraft = {
  [Type in MutationType]: { type: Type; payload: MutationPayloads[Type] };
}[MutationType];

export type Mutation = MutationDraft & { id: string; occurredAt: string };

export type SyncedRecord = CollectionRecords[Collection];

export interface RecordKey {
  collection: Collection;
  recordId: string;
}

function getRule(type: MutationType): MutationRule<Collection, MutationDraft['payload']> {
  return MUTATION_RULES[type];
}

export function getMutationTarget({ type, payload }: MutationDraft): RecordKey {
  const rule = getRule(type);
  return { collection: rule.collection, recordId: rule.getRecordId(payload) };
}

/** Throws an AppError when `mutation` is not valid for the visible `record`. */
export function validateMutation(record: SyncedRecord | null, { type, payload }: MutationDraft): void {
  const rule = getRule(type);
  if ('create' in rule) return rule.validate?.(payload);
  if (!record) throw new AppError('not_found', `${type} targets unknown id=${rule.getRecordId(payload)}`);
  rule.validate?.(payload, record);
}

/** Pure and idempotent. A create never overwrites, and an update of an absent record changes nothing. */
export function applyMutation(
  record: SyncedRecord | null,
  mutation: Mutation,
  user: User,
): SyncedRecord | null {
  const rule = getRule(mutation.type);
  const context = { mutationId: mutation.id, occurredAt: mutation.occurredAt, user };
  if ('create' in rule) return record ?? rule.create(mutation.payload, context);
  return record && rule.update(record, mutation.payload, context);
}
