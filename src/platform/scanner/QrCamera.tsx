import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { QrCameraProps } from './qrCameraProps';

export function QrCamera({ isTorchOn, onRead, onStateChange }: QrCameraProps): ReactNode {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const status = permission?.status;

  useEffect(() => {
    onStateChange({ status: status === 'denied' ? 'denied' : 'starting' });
  }, [status, onStateChange]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
      onCameraReady={() => onStateChange({ status: 'running', hasTorch: true })}
      onMountError={() => onStateChange({ status: 'unavailable' })}
    />
  );
}
