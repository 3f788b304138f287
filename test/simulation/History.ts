import type { Mutation } from '../../src/domain/mutations/applyMutation';

export interface SavedAction {
  mutation: Mutation;
  /** By the simulation's clock, not the device's. */
  savedAtMs: number;
}

/** What happened during a run, recorded outside the code under test. */
export class History {
  readonly actions: SavedAction[] = [];
  /** Every status that the server gave for a mutation ID, including those in lost responses. */
  readonly serverStatuses = new Map<string, Set<string>>();
  /** The mutation IDs that a device listed under "Needs attention". */
  readonly shownRejectionIds = new Set<string>();
  readonly counts = {
    requests: 0,
    lostRequests: 0,
    lostResponses: 0,
    duplicates: 0,
    tokenRefreshes: 0,
    refusedRefreshes: 0,
    appKills: 0,
    serverKills: 0,
    signOuts: 0,
    expiredSessions: 0,
  };
  /** Bounds the error of the server's estimate of when an edit was made. */
  maxRequestDurationMs = 0;

  recordResults(results: { id: string; status: string }[]): void {
    for (const { id, status } of results) {
      this.serverStatuses.set(id, (this.serverStatuses.get(id) ?? new Set<string>()).add(status));
    }
  }

  isApplied({ mutation }: SavedAction): boolean {
    return this.serverStatuses.get(mutation.id)?.has('applied') ?? false;
  }
}
