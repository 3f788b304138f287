const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/** A camera reports a label many times a second. The label counts again once it has been out of view. */
export class ScanFilter {
  private readonly lastSeenMsByText = new Map<string, number>();

  /** Returns whether this sighting of `text` is a new scan. A label first seen while `isPaused` counts later. */
  recordSighting(text: string, nowMs: number, isPaused = false): boolean {
    const isInView = nowMs - (this.lastSeenMsByText.get(text) ?? -Infinity) < OUT_OF_VIEW_TIMEOUT_MS;
    if (isInView || !isPaused) this.lastSeenMsByText.set(text, nowMs);
    return !isInView && !isPaused;
  }
}
