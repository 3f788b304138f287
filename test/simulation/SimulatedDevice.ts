import { randomUUID } from 'node:crypto';

import { postSignIn, type AuthTokens, type SignInRequest } from '../../src/api/auth/auth.api';
import { createHttpClient } from '../../src/api/httpClient';
import { AppError } from '../../src/domain/errors';
import type { Mutation, MutationDraft } from '../../src/domain/mutations/applyMutation';
import { openLocalDatabase } from '../../src/storage/LocalDatabase';
import { listAllEntries } from '../../src/storage/mutationQueue';
import { clearCachedRecords } from '../../src/storage/recordWrites';
import type { SqlConnection } from '../../src/storage/sql';
import { getAttentionActions, listAttentionItems } from '../../src/sync/attention';
import { UserSession } from '../../src/sync/UserSession';
import { SqliteFiles } from '../support/sqlite';
import { buildSilentSocket, createFaultyAdapter, type NetworkState } from './faultyNetwork';
import type { History } from './History';
import type { Random } from './Random';

const LIVE_SOCKET_PROBABILITY = 0.2;

export interface DeviceOptions {
  serverUrl: string;
  credentials: SignInRequest;
  clockOffsetMs: number;
  random: Random;
  history: History;
}

/** One run of the app. It dies in place of a SQL statement, and so also inside a transaction. */
class AppProcess {
  remainingStatementCount = Infinity;

  get isDead(): boolean {
    return this.remainingStatementCount <= 0;
  }

  wrapConnection(connection: SqlConnection): SqlConnection {
    const runStatement = <Result>(statement: () => Promise<Result>) =>
      --this.remainingStatementCount > 0 ? statement() : Promise.reject(new Error('the app was killed'));
    return {
      execAsync: (source) => runStatement(() => connection.execAsync(source)),
      runAsync: (source, parameters) => runStatement(() => connection.runAsync(source, parameters)),
      getAllAsync: (source, parameters) => runStatement(() => connection.getAllAsync(source, parameters)),
      closeAsync: connection.closeAsync,
    };
  }
}

/** The app's real UserSession, with storage that outlives it. */
export class SimulatedDevice {
  readonly network: NetworkState = { isConnected: true, hasFaults: true };
  session: UserSession;
  /** Reads the database file from outside the app. */
  file: SqlConnection;
  private process = new AppProcess();
  private tokens: AuthTokens;

  private constructor(readonly options: DeviceOptions) {}

  static async start(options: DeviceOptions): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(options);
    device.file = await new SqliteFiles().open('kirkit.db');
    await device.signIn();
    return device;
  }

  setConnected(isConnected: boolean): void {
    this.network.isConnected = isConnected;
    if (isConnected) this.session.resume();
    else this.session.pause();
  }

  scheduleKill(statementCount: number): void {
    this.process.remainingStatementCount = Math.min(statementCount, this.process.remainingStatementCount);
  }

  /** Also cancels a kill that is still scheduled. */
  async restartIfKilled(): Promise<void> {
    if (!this.process.isDead) {
      this.process.remainingStatementCount = Infinity;
      return;
    }
    this.options.history.counts.appKills++;
    await this.session.stop();
    await this.rollBackOpenTransaction();
    await this.launchApp();
  }

  async signOutAndIn(): Promise<void> {
    this.options.history.counts.signOuts++;
    await this.session.stop();
    await this.session.database.write(clearCachedRecords);
    await this.signIn();
  }

  /** Saves the change that `chooseDrafts` makes from the visible state. Returns false if the app is dead. */
  async performAction(chooseDrafts: (session: UserSession) => Promise<MutationDraft[]>): Promise<boolean> {
    let mutations: Mutation[] = [];
    let savedAtMs = 0;
    try {
      const drafts = await chooseDrafts(this.session);
      savedAtMs = Date.now();
      const occurredAt = this.getTime().toISOString();
      mutations = drafts.map((draft) => ({ ...draft, id: randomUUID(), occurredAt }));
      await this.session.saveMutations(mutations);
    } catch (error) {
      // The app refuses a change that a pull has made invalid since it was chosen.
      if (error instanceof AppError) return true;
      if (!this.process.isDead) throw error;
      // The screen never confirmed this change, so it counts only if its transaction committed.
      await this.rollBackOpenTransaction();
      const storedIds = (await listAllEntries(this.file)).map(({ mutation }) => mutation.id);
      mutations = mutations.filter(({ id }) => storedIds.includes(id));
    }
    this.options.history.actions.push(...mutations.map((mutation) => ({ mutation, savedAtMs })));
    return !this.process.isDead;
  }

  /** Reads "Needs attention" and dismisses each rejection, as a person would. */
  async dismissRejections(): Promise<void> {
    for (const item of await this.session.database.read(listAttentionItems)) {
      const action = getAttentionActions(item).find((name) => name !== 'retry');
      if (!action || item.entry.status !== 'rejected') continue;
      for (const { mutation } of [item.entry, ...item.dependents]) {
        this.options.history.shownRejectionIds.add(mutation.id);
      }
      await this.session.resolveAttentionItem(item.entry.mutation.id, action);
    }
  }

  private getTime = (): Date => new Date(Date.now() + this.options.clockOffsetMs);

  private async rollBackOpenTransaction(): Promise<void> {
    // A savepoint joins the open transaction or starts one, so the rollback always has one to end.
    await this.file.execAsync('SAVEPOINT recovery; ROLLBACK');
  }

  private async signIn(): Promise<void> {
    const { serverUrl, credentials } = this.options;
    this.tokens = await postSignIn(createHttpClient({ url: serverUrl }), credentials);
    await this.launchApp();
  }

  private async launchApp(): Promise<void> {
    const { serverUrl, history } = this.options;
    const random = this.options.random.createChild();
    const process = (this.process = new AppProcess());
    const adapter = createFaultyAdapter(this.network, random, history);
    this.session = new UserSession({
      server: { url: serverUrl, adapter, retryDelayFactorMs: 2 },
      tokens: this.tokens,
      database: await openLocalDatabase(process.wrapConnection(this.file)),
      openSocket: (url) =>
        random.nextBoolean(LIVE_SOCKET_PROBABILITY) ? new WebSocket(url) : buildSilentSocket(),
      getTime: this.getTime,
      createId: randomUUID,
      saveTokens: async (tokens) => {
        if (process.isDead) throw new Error('the app was killed');
        this.tokens = tokens;
      },
      onExpired: () => history.counts.expiredSessions++,
      onLocalChange: () => undefined,
      onSyncStarted: () => undefined,
      onSyncFinished: () => undefined,
    });
    this.setConnected(this.network.isConnected);
  }
}
