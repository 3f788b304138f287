export const DOUBLE_TAP_INTERVAL_MS = 400;

let lastTap: { controlId: string; timestamp: number } | null = null;

/** Records a tap and returns whether it repeats the previous one, with no other input in between. */
export function detectDoubleTap(controlId: string): boolean {
  const timestamp = Date.now();
  const isDoubleTap =
    lastTap?.controlId === controlId && timestamp - lastTap.timestamp < DOUBLE_TAP_INTERVAL_MS;
  lastTap = { controlId, timestamp };
  return isDoubleTap;
}

export function resetDoubleTap(): void {
  lastTap = null;
}
