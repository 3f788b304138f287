import { AppError } from '../../domain/errors';
import type { Money } from '../../domain/money';
import type { MutationDraft } from '../../domain/mutations/applyMutation';
import type { CardTerminal, ChargeResult } from '../../platform/cardTerminal';
import { createId } from '../../platform/random';
import {
  deleteCardCharge,
  enqueueApprovedCharge,
  insertCardCharge,
  markCardChargesInterrupted,
} from '../../storage/cardCharges';
import { holdDependentMutations } from '../../sync/attention';
import { requireSession } from '../services';
import { sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StartListening } from '../storeTypes';
import { mutationsSaved } from '../sync/syncSlice';

export interface ChargeRequest {
  amount: Money;
  customerName: string;
  drafts: MutationDraft[];
}

/** Deletes the stored charge and, if it was approved, queues its mutations in the same transaction. */
export function concludeCardCharge(chargeId: string, result: ChargeResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = requireSession(services);
    const mutations = await session.write(async (connection) => {
      const charge = await deleteCardCharge(connection, chargeId);
      if (!charge || !result.ok) return [];
      const queuedMutations = await enqueueApprovedCharge(connection, session.user, charge, result.cardRef);
      await holdDependentMutations(connection, session.user);
      return queuedMutations;
    });
    if (mutations.length === 0) return;
    dispatch(mutationsSaved(mutations));
    void session.syncChanges();
  };
}

/** Syncs first, so that the card is charged only for a balance that the server has just confirmed. */
export function chargeCard(
  terminal: CardTerminal,
  { drafts, ...request }: ChargeRequest,
): AppThunk<Promise<ChargeResult>> {
  return async (dispatch, getState, services) => {
    const session = requireSession(services);
    await session.syncChanges();
    const { isConnected, lastError } = getState().sync;
    if (!isConnected) throw new AppError('network_unreachable', 'a card charge requires isConnected=true');
    if (lastError) throw new AppError(lastError.code, lastError.message);

    const startedAt = new Date().toISOString();
    const mutations = drafts.map((draft) => ({ ...draft, id: createId(), occurredAt: startedAt }));
    const charge = { ...request, id: createId(), startedAt, mutations };
    await session.write((connection) => insertCardCharge(connection, charge));
    try {
      const result = await terminal.charge(charge.amount);
      await dispatch(concludeCardCharge(charge.id, result));
      return result;
    } catch (error) {
      await session.write(markCardChargesInterrupted);
      throw error;
    }
  };
}

export function registerCardChargeListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { extra }) => requireSession(extra).write(markCardChargesInterrupted),
  });
}
