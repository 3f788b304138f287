import { useCallback, useState } from 'react';

import type { AddressLocation } from '../../domain/geography';
import { useDependencies } from '../../store/hooks';

/** A fix with a wider radius can be on another street. */
const MAX_EXACT_ACCURACY_M = 100;

export type PositionFailure = 'denied' | 'unavailable';

export interface PositionReader {
  /** Resolves with null, and sets `failure`, when the device gives no position. */
  readPosition: () => Promise<AddressLocation | null>;
  failure: PositionFailure | null;
}

export function usePosition(): PositionReader {
  const { getPosition } = useDependencies();
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  const readPosition = useCallback(async () => {
    const result = await getPosition();
    setFailure(result.status === 'found' ? null : result.status);
    if (result.status !== 'found') return null;
    return {
      lat: result.lat,
      lng: result.lng,
      isApproximate: (result.accuracyM ?? 0) > MAX_EXACT_ACCURACY_M,
    };
  }, [getPosition]);

  return { readPosition, failure };
}
