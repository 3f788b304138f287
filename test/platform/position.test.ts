import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { getPosition } from '../../src/platform/position';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const readPosition = getCurrentPositionAsync as jest.Mock;
const requestPermission = requestForegroundPermissionsAsync as jest.Mock;

beforeEach(() => requestPermission.mockResolvedValue({ granted: true }));
afterEach(() => jest.useRealTimers());

it('returns the position with its accuracy', async () => {
  readPosition.mockResolvedValue({ coords: { latitude: 41.0082, longitude: 28.9784, accuracy: 12 } });

  expect(await getPosition()).toEqual({ status: 'found', lat: 41.0082, lng: 28.9784, accuracyM: 12 });
});

it('reports a refused permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await getPosition()).toEqual({ status: 'denied' });
});

it('reports location services that are switched off', async () => {
  readPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

it('gives up when no fix arrives in ten seconds', async () => {
  jest.useFakeTimers();
  readPosition.mockReturnValue(new Promise(() => undefined));

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
