import { useMemo } from 'react';
import { View } from 'react-native';

/** expo-video without its native module. A test reaches the player through the view's `player` prop. */
export function useVideoPlayer(uri: string) {
  return useMemo(() => {
    const listeners = new Set<(event: object) => void>();
    return {
      uri,
      play: jest.fn(),
      addListener: (_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emitStatus: (status: string) => listeners.forEach((listener) => listener({ status })),
    };
  }, [uri]);
}

export const VideoView = View;
