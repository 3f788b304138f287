import type { Money } from '../domain/money';
import { getMutationTarget, type Mutation, validateMutation } from '../domain/mutations/applyMutation';
import type { User } from '../domain/records';
import { insertMutation } from './mutationQueue';
import { getRecord } from './recordQueries';
import { refreshRecords } from './recordWrites';
import { replaceRows, type SqlConnection } from './sql';

export interface CardCharge {
  id: string;
  amount: Money;
  customerName: string;
  startedAt: string;
  /** Queued once the charge is approved. */
  mutations: Mutation[];
}

/** Throws an AppError, and stores nothing, when a payment exceeds its order's balance. */
export async function insertCardCharge(connection: SqlConnection, charge: CardCharge): Promise<void> {
  for (const mutation of charge.mutations) {
    if (mutation.type !== 'payment.create') continue;
    validateMutation(await getRecord(connection, 'orders', mutation.payload.orderId), mutation);
  }
  await replaceRows(connection, 'card_charges', [{ id: charge.id, json: JSON.stringify(charge) }]);
}

export async function markCardChargesInterrupted(connection: SqlConnection): Promise<void> {
  await connection.execAsync('UPDATE card_charges SET is_interrupted = 1');
}

export async function listInterruptedCardCharges(connection: SqlConnection): Promise<CardCharge[]> {
  const rows = await connection.getAllAsync<{ json: string }>(
    'SELECT json FROM card_charges WHERE is_interrupted ORDER BY rowid',
    [],
  );
  return rows.map(({ json }) => JSON.parse(json) as CardCharge);
}

/** Returns null when the charge has already been concluded. */
export async function deleteCardCharge(connection: SqlConnection, id: string): Promise<CardCharge | null> {
  const [row] = await connection.getAllAsync<{ json: string }>(
    'DELETE FROM card_charges WHERE id = ? RETURNING json',
    [id],
  );
  return row ? (JSON.parse(row.json) as CardCharge) : null;
}

/**
 * Queues without validating: the card is charged, so a balance that has fallen since must not drop the
 * payment. The server then keeps it as a rejected payment.
 */
export async function enqueueApprovedCharge(
  connection: SqlConnection,
  user: User,
  charge: CardCharge,
  cardRef: string,
): Promise<Mutation[]> {
  const mutations = charge.mutations.map((mutation) =>
    mutation.type === 'payment.create'
      ? { ...mutation, payload: { ...mutation.payload, cardRef } }
      : mutation,
  );
  for (const mutation of mutations) await insertMutation(connection, mutation);
  await refreshRecords(connection, user, mutations.map(getMutationTarget));
  return mutations;
}
