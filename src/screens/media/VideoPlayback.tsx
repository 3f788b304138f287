import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';

interface VideoPlaybackProps {
  uri: string;
  label: string;
  onLoadEnd: (hasFailed: boolean) => void;
}

export function VideoPlayback({ uri, label, onLoadEnd }: VideoPlaybackProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => onLoadEnd(status === 'error'));
  // In an effect, because a browser's player can start only once its view is mounted.
  useEffect(() => player.play(), [player]);

  return (
    <VideoView
      aria-label={label}
      player={player}
      contentFit="contain"
      playsInline
      style={{ flex: 1, width: '100%', minHeight: 0 }}
    />
  );
}
