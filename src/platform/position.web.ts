import { POSITION_TIMEOUT_MS, type GetPosition } from './positionResult';

// expo-location's web module accepts a cached position of any age, which would be the previous door.
export const getPosition: GetPosition = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
    );
  });
