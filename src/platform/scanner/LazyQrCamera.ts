import { lazy, useEffect, type ComponentType } from 'react';

import type { QrCameraProps } from './qrCameraProps';

function UnavailableCamera({ onStateChange }: QrCameraProps): null {
  useEffect(() => onStateChange({ status: 'unavailable' }), [onStateChange]);
  return null;
}

/** Loads the camera's code on first use. A browser that is offline and has not cached it cannot. */
export const LazyQrCamera = lazy<ComponentType<QrCameraProps>>(async () => {
  try {
    return { default: (await import('./QrCamera')).QrCamera };
  } catch {
    return { default: UnavailableCamera };
  }
});
