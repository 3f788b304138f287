import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import { pullPage } from './pullChanges';
import { pushBatch } from './pushMutations';
import type { SyncContext } from './syncContext';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncListener {
  onStarted(): void;
  /** The queue or the records in SQLite have changed. The engine waits for the returned promise. */
  onProgress(): Promise<void>;
  /** `error` is null when the queue is sent and every change is pulled. */
  onFinished(error: ErrorDetails | null): void;
}

/** Sends the queue and pulls changes, one request at a time, and tries again by itself after a failure. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly listener: SyncListener;
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private isStopped = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SyncContext, listener: SyncListener) {
    this.context = context;
    this.listener = listener;
  }

  /** Resolves after a run that started no earlier than this call. It never rejects. */
  synchronize(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  /** Resolves once the engine no longer uses the database. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.listener.onStarted();
    let error: ErrorDetails | null = null;
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      error = await this.runOnce().then(() => null, getErrorDetails);
    }
    this.currentRun = null;
    if (this.isStopped) return;
    if (error) this.scheduleRetry();
    else this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.listener.onFinished(error);
  }

  /** The queue is sent before each page, so that a long first pull does not delay new changes. */
  private async runOnce(): Promise<void> {
    let hasMore = true;
    while (hasMore && !this.isStopped) {
      await this.pushQueue();
      ({ hasMore } = await pullPage(this.context));
      await this.listener.onProgress();
    }
  }

  private async pushQueue(): Promise<void> {
    try {
      while (!this.isStopped && (await pushBatch(this.context)) > 0) await this.listener.onProgress();
    } catch (error) {
      // A batch that ended early may still have changed the queue.
      await this.listener.onProgress();
      throw error;
    }
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.synchronize(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
