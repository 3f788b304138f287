/** Only one browser tab can open the SQLite database, so only the tab with this lock runs the app. */
export interface TabLock {
  /** Resolves to false when another tab holds the lock. Rejects in a browser without Web Locks. */
  acquire(): Promise<boolean>;
  /** Asks the other tab for the lock, and resolves once this tab holds it. */
  takeOver(): Promise<void>;
}
