// expo-camera's web decoder downloads its WebAssembly from a CDN, so it fails offline.
import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import type { QrCameraProps } from './qrCameraProps';

const MIN_DECODE_DELAY_MS = 150;
// Below the time after which ScanFilter counts a label as out of view.
const MAX_DECODE_DELAY_MS = 800;
// Decoding blocks the main thread, which each SQLite call of a scan also needs.
const DELAY_TO_DECODE_RATIO = 4;
const MAX_FRAME_SIDE_PX = 800;
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function decodeFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | undefined {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || video.videoWidth === 0) return undefined;
  const scale = Math.min(1, MAX_FRAME_SIDE_PX / Math.max(video.videoWidth, video.videoHeight));
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  return decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
}

function hasTorch(stream: MediaStream): boolean {
  return stream.getVideoTracks().some((track) => 'torch' in track.getSettings());
}

export function QrCamera({ isTorchOn, onRead, onStateChange }: QrCameraProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const handleRead = useEffectEvent(onRead);

  useEffect(() => {
    const streamPromise = openCamera();
    streamPromise.then(setStream, (error: Error) =>
      onStateChange({ status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' }),
    );
    return () => {
      streamPromise
        .then((openStream) => openStream.getTracks().forEach((track) => track.stop()))
        .catch(() => undefined);
    };
  }, [onStateChange]);

  useEffect(() => {
    const video = videoRef.current;
    if (!stream || !video) return;
    video.srcObject = stream;
    onStateChange({ status: 'running', hasTorch: hasTorch(stream) });
    const canvas = document.createElement('canvas');
    const readFrame = (): void => {
      const startMs = performance.now();
      const text = decodeFrame(video, canvas);
      const delayMs = Math.max(MIN_DECODE_DELAY_MS, (performance.now() - startMs) * DELAY_TO_DECODE_RATIO);
      timer = setTimeout(readFrame, Math.min(delayMs, MAX_DECODE_DELAY_MS));
      if (text) handleRead(text);
    };
    let timer = setTimeout(readFrame, MIN_DECODE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [stream, onStateChange]);

  useEffect(() => {
    if (!stream || !hasTorch(stream)) return;
    const constraint = { torch: isTorchOn } as MediaTrackConstraintSet;
    // A torch that refuses to switch must not stop the scanning.
    stream
      .getVideoTracks()[0]
      ?.applyConstraints({ advanced: [constraint] })
      .catch(() => undefined);
  }, [stream, isTorchOn]);

  return <video ref={videoRef} aria-hidden autoPlay playsInline muted style={VIDEO_STYLE} />;
}
