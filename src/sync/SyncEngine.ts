import { getErrorDetails, isConnectionError, type ErrorDetails } from '../domain/errors';
import { pullPage } from './pullChanges';
import { pushBatch } from './pushMutations';
import type { SyncContext } from './syncContext';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** What one answered request transferred. */
export interface SyncProgress {
  sentCount: number;
  receivedCount: number;
}

export interface SyncListener {
  onStarted(): void;
  /** The queue or the records in SQLite have changed. The engine waits for the returned promise. */
  onProgress(progress: SyncProgress): Promise<void>;
  /** `error` is null when the queue is sent and every change is pulled. */
  onFinished(error: ErrorDetails | null): void;
}

/** Sends the queue and pulls changes, one request at a time, and tries again by itself after a failure. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly listener: SyncListener;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunWaiting = false;
  private isStopped = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SyncContext, listener: SyncListener) {
    this.context = context;
    this.listener = listener;
  }

  /** Resolves after a run that started no earlier than this call. It never rejects. */
  syncChanges(): Promise<void> {
    if (!this.isStopped && !this.isRunWaiting) {
      this.isRunWaiting = true;
      this.listener.onStarted();
      this.lastRun = this.lastRun.then(() => this.run());
    }
    return this.lastRun;
  }

  /** Resolves once the engine no longer uses the database. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    await this.lastRun;
  }

  private async run(): Promise<void> {
    this.isRunWaiting = false;
    clearTimeout(this.retryTimer);
    const error = await this.exchangeChanges().catch(getErrorDetails);
    if (this.isStopped) return;
    if (error) this.scheduleRetry();
    else this.retryDelayMs = MIN_RETRY_DELAY_MS;
    // An error is reported even when another run waits, or an unreachable server could go unnoticed.
    if (error || !this.isRunWaiting) this.listener.onFinished(error);
    if (error && this.isRunWaiting) this.listener.onStarted();
  }

  /**
   * The queue is sent before each page, so that a long first pull does not delay new changes. A push
   * that fails on the server does not stop the pull: its error is returned afterwards.
   */
  private async exchangeChanges(): Promise<ErrorDetails | null> {
    let pushError: ErrorDetails | null = null;
    let hasMore = true;
    while (hasMore && !this.isStopped) {
      pushError ??= await this.pushQueue().catch(getErrorDetails);
      if (pushError && (isConnectionError(pushError) || pushError.code === 'not_authenticated')) break;
      const pull = await pullPage(this.context);
      if (pull.hasChanges) await this.listener.onProgress({ sentCount: 0, receivedCount: pull.recordCount });
      hasMore = pull.hasMore;
    }
    return pushError;
  }

  private async pushQueue(): Promise<ErrorDetails | null> {
    while (!this.isStopped) {
      const push = await pushBatch(this.context);
      if (!push) break;
      await this.listener.onProgress({ sentCount: push.sentCount, receivedCount: 0 });
      if (push.error) return push.error;
    }
    return null;
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.syncChanges(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
