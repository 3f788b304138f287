import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { POSITION_TIMEOUT_MS, type GetPosition, type PositionResult } from './positionResult';

async function readPosition(): Promise<PositionResult> {
  try {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { status: 'found', lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  } catch {
    // Location services are switched off, or the device has no fix.
    return { status: 'unavailable' };
  }
}

export const getPosition: GetPosition = async () => {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };
  // expo-location has no timeout of its own, and indoors a fix may never come.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    void readPosition()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
};
