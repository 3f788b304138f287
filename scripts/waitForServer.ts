import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

async function isServerHealthy(serverUrl: string): Promise<boolean> {
  const response = await fetch(`${serverUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Resolves when the server at `serverUrl` is ready, and rejects when `signal` aborts first. */
export async function waitForServer(serverUrl: string, signal: AbortSignal): Promise<void> {
  while (!(await isServerHealthy(serverUrl))) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
