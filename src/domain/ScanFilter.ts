const OUT_OF_VIEW_TIMEOUT_MS = 2000;

/** A camera reports a label many times a second. The label counts again once it has been out of view. */
export class ScanFilter {
  private readonly lastSeenMsByText = new Map<string, number>();
  private lastScannedText: string | null = null;

  /** Returns whether this detection of `text` is a new scan. A label first seen while `isPaused` counts later. */
  recordDetection(text: string, nowMs: number, isPaused = false): boolean {
    const isInView = nowMs - (this.lastSeenMsByText.get(text) ?? -Infinity) < OUT_OF_VIEW_TIMEOUT_MS;
    const isNewScan = !isInView && !isPaused;
    if (isInView || isNewScan) this.lastSeenMsByText.set(text, nowMs);
    if (isNewScan) this.lastScannedText = text;
    return isNewScan;
  }

  /** Treats the last scanned label as in view: a user who returns to the camera still stands at that carpet. */
  resumeScanning(nowMs: number): void {
    if (this.lastScannedText !== null) this.lastSeenMsByText.set(this.lastScannedText, nowMs);
  }
}
