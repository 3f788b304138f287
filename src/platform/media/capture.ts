import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { type CaptureSource, MAX_VIDEO_SECONDS } from '../../domain/media';
import type { Capture, CaptureResult } from './types';

// The picker reports a duration in seconds in a browser, and in milliseconds on a phone.
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

function convertAsset({ type, uri, duration }: ImagePickerAsset): Capture {
  return {
    kind: type === 'video' ? 'video' : 'photo',
    uri,
    // A browser reports Infinity for a WebM recording.
    durationSeconds: duration && Number.isFinite(duration) ? duration / DURATION_UNITS_PER_SECOND : null,
  };
}

export async function requestCaptures(source: CaptureSource): Promise<CaptureResult> {
  if (source !== 'library' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'cameraDenied' };
  }
  const { assets } =
    source === 'library'
      ? await launchImageLibraryAsync({ mediaTypes: ['images', 'videos'], allowsMultipleSelection: true })
      : await launchCameraAsync({
          mediaTypes: source === 'photo' ? ['images'] : ['videos'],
          videoMaxDuration: MAX_VIDEO_SECONDS,
        });
  return { status: 'captured', captures: (assets ?? []).map(convertAsset) };
}

export async function recoverCaptures(): Promise<Capture[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(convertAsset) : [];
}
