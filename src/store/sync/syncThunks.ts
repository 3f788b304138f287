import type { MutationDraft } from '../../domain/mutations/applyMutation';
import { createId } from '../../platform/random';
import type { AttentionAction } from '../../sync/attention';
import { localApi } from '../baseApi';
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

/** Resolves once the screens' queries show the changes that were saved before the call. */
export function waitForLocalQueries(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all(dispatch(localApi.util.getRunningQueriesThunk()));
    // RTK Query delays an invalidation until the queries that were already running have ended.
    await Promise.all(dispatch(localApi.util.getRunningQueriesThunk()));
  };
}

export function syncChanges(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => services.session?.syncChanges();
}

export function resolveAttentionItem(mutationId: string, action: AttentionAction): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) =>
    requireSession(services).resolveAttentionItem(mutationId, action);
}
