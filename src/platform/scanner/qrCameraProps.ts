export type CameraState =
  { status: 'starting' | 'denied' | 'unavailable' } | { status: 'running'; hasTorch: boolean };

/** The camera fills its parent, and asks for permission when it mounts. */
export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onRead: (text: string) => void;
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
}
