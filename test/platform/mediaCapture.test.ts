import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { requestCaptures } from '../../src/platform/media/capture';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function setCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

test('a video is capped at 30 seconds, and its duration is converted from milliseconds', async () => {
  setCameraPermission(true);
  (launchCameraAsync as jest.Mock).mockResolvedValue({
    assets: [{ type: 'video', uri: 'a.mov', duration: 12_500 }],
  });

  const result = await requestCaptures('video');

  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['videos'], videoMaxDuration: 30 });
  expect(result).toEqual({
    status: 'captured',
    captures: [{ kind: 'video', uri: 'a.mov', durationSeconds: 12.5 }],
  });
});

test('a denied camera is reported', async () => {
  setCameraPermission(false);

  expect(await requestCaptures('photo')).toEqual({ status: 'cameraDenied' });
});

test('the library opens without the camera permission', async () => {
  setCameraPermission(false);
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await requestCaptures('library')).toEqual({ status: 'captured', captures: [] });
});
