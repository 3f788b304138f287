import type { AuthTokens } from '../api/auth/auth.api';
import { createAuthenticator } from '../api/auth/createAuthenticator';
import { createHttpClient, type Authenticator, type HttpClient, type ServerOptions } from '../api/httpClient';
import { getLiveUpdatesUrl } from '../api/sync/sync.api';
import type { ErrorDetails } from '../domain/errors';
import { getMutationTarget, type Mutation } from '../domain/mutations/applyMutation';
import type { Business, User } from '../domain/records';
import type { LocalDatabase } from '../storage/LocalDatabase';
import { listUploads } from '../storage/mediaUploads';
import { countEntries, type QueueCounts } from '../storage/mutationQueue';
import { getRecord } from '../storage/recordQueries';
import { enqueueMutations, storeServerRecords, type ServerRecords } from '../storage/recordWrites';
import type { SqlConnection } from '../storage/sql';
import { getSyncValue } from '../storage/syncValues';
import {
  holdDependentMutations,
  resolveAttentionItem,
  retryRejectedCreations,
  type AttentionAction,
} from './attention';
import { LiveConnection, type LiveSocket } from './LiveConnection';
import { SyncEngine, type SyncProgress } from './SyncEngine';

/** The part of the local database that every screen needs at once. */
export interface LocalSummary extends QueueCounts {
  /** Photos and videos that the server does not have yet. */
  uploadCount: number;
  user: User;
  business: Business | null;
  /** False until the first pull has brought every page. */
  hasCaughtUp: boolean;
  /** Set when the change came from the sync. */
  progress?: SyncProgress;
}

export interface UserSessionOptions {
  server: ServerOptions;
  tokens: AuthTokens;
  database: LocalDatabase;
  openSocket(url: string): LiveSocket;
  getTime(): Date;
  createId(): string;
  saveTokens(tokens: AuthTokens): Promise<void>;
  onExpired(): void;
  onLocalChange(summary: LocalSummary): void;
  onSyncStarted(): void;
  onSyncFinished(error: ErrorDetails | null): void;
}

/**
 * The database, HTTP client and sync of one signed-in user. Nothing is shared between users, so a late
 * retry can never send one user's queue with another's token.
 */
export class UserSession {
  readonly database: LocalDatabase;
  readonly httpClient: HttpClient;
  user: User;
  private readonly options: UserSessionOptions;
  private readonly abortController = new AbortController();
  private readonly syncEngine: SyncEngine;
  private readonly liveConnection: LiveConnection;
  private isPaused = true;

  constructor(options: UserSessionOptions) {
    const { server, database, getTime } = options;
    const { signal } = this.abortController;
    const authenticator: Authenticator = createAuthenticator({
      ...options,
      httpClient: createHttpClient(server, { signal }),
    });
    this.options = options;
    this.database = database;
    this.user = options.tokens.user;
    this.httpClient = createHttpClient(server, { authenticator, signal });
    this.syncEngine = new SyncEngine(
      { database, httpClient: this.httpClient, getUser: () => this.user, getTime },
      {
        onStarted: options.onSyncStarted,
        onProgress: (progress) => this.publishLocalChange(progress),
        onFinished: options.onSyncFinished,
      },
    );
    this.liveConnection = new LiveConnection({
      openSocket: () => options.openSocket(getLiveUpdatesUrl(server.url)),
      getAccessToken: authenticator.getAccessToken,
      syncChanges: () => this.syncChanges(),
    });
  }

  /** Starts or restarts the connection to the server. */
  resume(): void {
    if (this.abortController.signal.aborted) return;
    this.isPaused = false;
    this.liveConnection.connect();
    void this.syncChanges();
  }

  pause(): void {
    this.isPaused = true;
    this.liveConnection.disconnect();
  }

  /** Does nothing while paused, and never rejects. */
  async syncChanges(): Promise<void> {
    if (!this.isPaused) await this.syncEngine.syncChanges();
  }

  /** Stores all of `mutations` or, when one is invalid, none. It does not wait for the network. */
  async saveMutations(mutations: Mutation[]): Promise<void> {
    const recordIds = mutations.map((mutation) => getMutationTarget(mutation).recordId);
    await this.write(async (connection) => {
      await enqueueMutations(connection, this.user, mutations);
      await retryRejectedCreations(connection, this.user, recordIds, this.options.createId);
      await holdDependentMutations(connection, this.user);
    });
    void this.syncChanges();
  }

  async resolveAttentionItem(mutationId: string, action: AttentionAction): Promise<void> {
    await this.write((connection) =>
      resolveAttentionItem(connection, this.user, { mutationId, action }, this.options.createId),
    );
    void this.syncChanges();
  }

  /** Stores records that an ordinary endpoint returned. */
  storeRecords(records: ServerRecords): Promise<void> {
    return this.write((connection) => storeServerRecords(connection, this.user, records));
  }

  /** Runs `operation` in a transaction and then refreshes every local query. */
  async write<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = await this.database.write(operation);
    await this.publishLocalChange();
    return result;
  }

  async publishLocalChange(progress?: SyncProgress): Promise<void> {
    const summary = await this.database.read(async (connection) => ({
      ...(await countEntries(connection)),
      uploadCount: (await listUploads(connection)).length,
      user: (await getRecord(connection, 'users', this.user.id)) ?? this.user,
      business: await getSyncValue(connection, 'business'),
      hasCaughtUp: (await getSyncValue(connection, 'hasCaughtUp')) ?? false,
    }));
    this.user = summary.user;
    if (!this.abortController.signal.aborted) this.options.onLocalChange({ ...summary, progress });
  }

  onStop(listener: () => void): void {
    this.abortController.signal.addEventListener('abort', listener);
  }

  /** Cancels every request and resolves once the sync no longer uses the database. */
  async stop(): Promise<void> {
    this.pause();
    this.abortController.abort();
    await this.syncEngine.stop();
  }
}
