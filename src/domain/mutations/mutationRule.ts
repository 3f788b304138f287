import type { Collection, CollectionRecords, Schemas, User } from '../records';

export type MutationPayloads = Schemas['MutationPayloads'];

export interface MutationContext {
  mutationId: string;
  occurredAt: string;
  user: User;
}

interface RuleBase<C extends Collection, Payload> {
  collection: C;
  getRecordId(payload: Payload): string;
}

interface CreateRule<C extends Collection, Payload> extends RuleBase<C, Payload> {
  create(payload: Payload, context: MutationContext): CollectionRecords[C];
  /** Throws an AppError for a mutation that the server would reject. Runs once, before it is queued. */
  validate?(payload: Payload): void;
}

interface UpdateRule<C extends Collection, Payload> extends RuleBase<C, Payload> {
  /** Must be idempotent: it also runs on a server copy that already includes the mutation. */
  update(record: CollectionRecords[C], payload: Payload, context: MutationContext): CollectionRecords[C];
  /** Throws an AppError for a mutation that the server would reject. Runs once, before it is queued. */
  validate?(payload: Payload, record: CollectionRecords[C]): void;
}

/** How one mutation type changes the visible state of its record before the server has confirmed it. */
export type MutationRule<C extends Collection, Payload> = CreateRule<C, Payload> | UpdateRule<C, Payload>;

export type MutationRules<C extends Collection, Types extends keyof MutationPayloads> = {
  [Type in Types]: MutationRule<C, MutationPayloads[Type]>;
};

export function appendOnce<Entity extends { id: string }>(entities: Entity[], entity: Entity): Entity[] {
  return entities.some(({ id }) => id === entity.id) ? entities : [...entities, entity];
}

export function updateById<Entity extends { id: string }>(
  entities: Entity[],
  id: string,
  update: (entity: Entity) => Entity,
): Entity[] {
  return entities.map((entity) => (entity.id === id ? update(entity) : entity));
}
