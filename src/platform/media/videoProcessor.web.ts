import { fitWithinEdge, VIDEO_BITS_PER_SECOND, VIDEO_EDGE_PIXELS } from '../../domain/media';
import type { VideoProcessor } from './types';

const FRAMES_PER_SECOND = 30;
// Recording takes as long as the video plays, so a file near the target size is sent uncompressed.
const MIN_COMPRESSED_INPUT_BYTES = 8 * 1024 * 1024;
// H.264 first, because an iPhone does not play the WebM that a browser records by default.
const PREFERRED_MIME_TYPES = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4;codecs=avc1,opus'];

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'ended'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve());
    video.addEventListener('error', () => reject(new Error(`Video error: ${video.error?.message}`)));
  });
}

/** Loads the video, with a canvas of the target size that shows its first frame. */
async function loadVideo(uri: string) {
  const video = Object.assign(document.createElement('video'), { src: uri, playsInline: true });
  video.load();
  await waitForEvent(video, 'loadeddata');
  if (video.videoWidth === 0) throw new Error(`The browser cannot decode the video stream of ${uri}`);

  const size = fitWithinEdge({ width: video.videoWidth, height: video.videoHeight }, VIDEO_EDGE_PIXELS);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const drawFrame = () => canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
  drawFrame();
  return { video, canvas, drawFrame };
}

/** Plays the video silently onto a canvas and records that. Rejects when the tab is hidden meanwhile. */
async function recordVideo(uri: string): Promise<Blob> {
  const { video, canvas, drawFrame } = await loadVideo(uri);
  const audioContext = new AudioContext();
  const audioDestination = audioContext.createMediaStreamDestination();
  audioContext.createMediaElementSource(video).connect(audioDestination);
  const tracks = [...canvas.captureStream().getTracks(), ...audioDestination.stream.getTracks()];
  const recorder = new MediaRecorder(new MediaStream(tracks), {
    mimeType: PREFERRED_MIME_TYPES.find((mimeType) => MediaRecorder.isTypeSupported(mimeType)),
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
  });
  const recording = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));

  let timer: ReturnType<typeof setInterval> | undefined;
  const interruption = new Promise<never>((_, reject) => {
    timer = setInterval(() => {
      // A hidden tab would draw only one frame a second.
      if (document.hidden) reject(new Error('The tab was hidden during video compression'));
      drawFrame();
    }, 1000 / FRAMES_PER_SECOND);
  });
  try {
    const playback = video.play().then(() => {
      recorder.start();
      return waitForEvent(video, 'ended');
    });
    await Promise.race([playback, interruption]);
  } finally {
    clearInterval(timer);
    recorder.stop();
    video.pause();
    await audioContext.close();
  }
  return recording;
}

export const videoProcessor: VideoProcessor = {
  async compressVideo(uri) {
    const original = await (await fetch(uri)).blob();
    return original.size < MIN_COMPRESSED_INPUT_BYTES ? uri : URL.createObjectURL(await recordVideo(uri));
  },
  async createVideoPreview(uri) {
    return (await loadVideo(uri)).canvas.toDataURL('image/jpeg', 0.7);
  },
};
