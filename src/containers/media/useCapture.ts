import { useState } from 'react';

import type { CaptureSource, MediaTarget } from '../../domain/media';
import { playHapticFeedback } from '../../platform/haptics';
import { useAppDispatch } from '../../store/hooks';
import { captureMedia } from '../../store/media/mediaThunks';

interface CaptureControl {
  /** Opens the camera or the library, and queues the result for upload. Never rejects. */
  startCapture: (target: MediaTarget, source: CaptureSource) => Promise<void>;
  isCameraDenied: boolean;
  error: unknown;
}

export function useCapture(): CaptureControl {
  const dispatch = useAppDispatch();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function startCapture(target: MediaTarget, source: CaptureSource): Promise<void> {
    setError(null);
    const outcome = await dispatch(captureMedia(target, source)).catch(setError);
    setIsCameraDenied(outcome === 'cameraDenied');
    if (outcome === 'queued') playHapticFeedback('success');
  }

  return { startCapture, isCameraDenied, error };
}
