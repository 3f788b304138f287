import type { HapticFeedback } from '../haptics';

const TONES: Record<HapticFeedback, { frequencyHz: number; durationS: number; count: number }> = {
  success: { frequencyHz: 1320, durationS: 0.1, count: 1 },
  warning: { frequencyHz: 660, durationS: 0.08, count: 2 },
  error: { frequencyHz: 180, durationS: 0.5, count: 1 },
};
const VOLUME = 0.1;

let audioContext: AudioContext | undefined;

/** A person with a handheld scanner does not look at the screen. */
export function playScanTone(feedback: HapticFeedback): void {
  const { frequencyHz, durationS, count } = TONES[feedback];
  audioContext ??= new AudioContext();
  for (let index = 0; index < count; index += 1) {
    const startTimeS = audioContext.currentTime + index * durationS * 2;
    const oscillator = new OscillatorNode(audioContext, { type: 'square', frequency: frequencyHz });
    oscillator.connect(new GainNode(audioContext, { gain: VOLUME })).connect(audioContext.destination);
    oscillator.start(startTimeS);
    oscillator.stop(startTimeS + durationS);
  }
}
