import type { Coordinates } from '../domain/geography';

export const POSITION_TIMEOUT_MS = 10_000;

export type PositionResult =
  (Coordinates & { status: 'found'; accuracyM: number | null }) | { status: 'denied' | 'unavailable' };

/** Asks for the location permission if it is undecided, and reads a fresh position. */
export type GetPosition = () => Promise<PositionResult>;
