import type { HapticFeedback } from '../haptics';

/** A phone is held in the hand, where the haptic feedback tells the outcomes apart. */
export function playScanTone(_feedback: HapticFeedback): void {}
