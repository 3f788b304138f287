import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { createId } from '../../platform/random';
import type { AttentionAction } from '../../sync/attention';
import { requireSession } from '../services';
import type { AppThunk } from '../storeTypes';
import { mutationsSaved } from './syncSlice';

export function saveMutations(drafts: MutationDraft[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const occurredAt = new Date().toISOString();
    const mutations = drafts.map((draft) => ({ ...draft, id: createId(), occurredAt }));
    await requireSession(services).saveMutations(mutations);
    dispatch(mutationsSaved(mutations));
  };
}

export function syncChanges(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => services.session?.syncChanges();
}

export function resolveAttentionItem(mutationId: string, action: AttentionAction): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) =>
    requireSession(services).resolveAttentionItem(mutationId, action);
}
