import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanFilter } from '../../domain/ScanFilter';
import { getErrorMessage } from '../../i18n/errors';
import { playHapticFeedback } from '../../platform/haptics';
import { subscribeToKeyboardScanner } from '../../platform/scanner/keyboardScanner';
import { playScanTone } from '../../platform/scanner/scanTone';
import type { ItemEntry } from '../../storage/labelQueries';
import type { OrderEntry } from '../../storage/orderQueries';
import { useFindLabel } from '../../store/plant/plantHooks';

const HAPTIC_FEEDBACK_BY_OUTCOME = {
  success: 'success',
  repeat: 'warning',
  warning: 'warning',
  wrong: 'error',
} as const;

export interface ScanFeedback {
  outcome: keyof typeof HAPTIC_FEEDBACK_BY_OUTCOME;
  title: string;
  message?: string;
}

/** Null is a success that needs no notice, because the handler opened something. */
type ScanResult = ScanFeedback | null | Promise<ScanFeedback | null>;

export interface ScanHandlers {
  /** Scans are handled one at a time, each with the current records. A rejection is shown as an error. */
  onScan: (entry: ItemEntry) => ScanResult;
  /** Without it, a receipt's QR code is refused. */
  onScanReceipt?: (entry: OrderEntry) => ScanResult;
  /** Ignores the camera and the keyboard-style scanner, as while a sheet covers them. */
  isPaused?: boolean;
}

interface LabelReader {
  readTypedCode: (text: string) => void;
  /** Takes every frame's result, and reads a label once for each time that it comes into view. */
  readCameraFrame: (text: string) => void;
}

/** Listens to a keyboard-style scanner, and returns the functions that take a label from the other sources. */
export function useLabelReader(
  handlers: ScanHandlers,
  onFeedback: (feedback: ScanFeedback | null) => void,
): LabelReader {
  const { t } = useTranslation();
  const findLabel = useFindLabel();
  const isListening = useIsFocused() && !handlers.isPaused;
  const queue = useRef(Promise.resolve());
  const pendingScanCount = useRef(0);
  const [scanFilter] = useState(() => new ScanFilter());
  const latestHandlers = useRef(handlers);
  useEffect(() => {
    latestHandlers.current = handlers;
  });

  async function dispatchLabel(text: string): Promise<ScanFeedback | null> {
    const match = await findLabel(text);
    const { onScan, onScanReceipt } = latestHandlers.current;
    if (match.kind === 'item') return onScan(match.entry);
    if (match.kind === 'receipt' && onScanReceipt) return onScanReceipt(match.entry);
    return {
      outcome: 'wrong',
      title: t(`scanner.failures.${match.kind}.title`),
      message: t(`scanner.failures.${match.kind}.message`),
    };
  }

  async function processLabel(text: string): Promise<void> {
    const feedback = await dispatchLabel(text).catch((error: unknown): ScanFeedback => ({
      outcome: 'wrong',
      title: t('scanner.notSaved'),
      message: getErrorMessage(error),
    }));
    pendingScanCount.current -= 1;
    onFeedback(feedback);
    const hapticFeedback = HAPTIC_FEEDBACK_BY_OUTCOME[feedback?.outcome ?? 'success'];
    playHapticFeedback(hapticFeedback);
    playScanTone(hapticFeedback);
  }

  function readLabel(text: string): void {
    pendingScanCount.current += 1;
    queue.current = queue.current.then(() => processLabel(text));
  }

  function readCameraFrame(text: string): void {
    // A pending scan may be waiting in a dialog, behind which the camera sees labels that nobody aimed at.
    const isPaused = handlers.isPaused || pendingScanCount.current > 0;
    if (scanFilter.recordDetection(text, Date.now(), isPaused)) readLabel(text);
  }

  const handleKeyboardScan = useEffectEvent(readLabel);
  useEffect(() => {
    if (!isListening) return undefined;
    scanFilter.resumeScanning(Date.now());
    return subscribeToKeyboardScanner((text) => handleKeyboardScan(text));
  }, [isListening, scanFilter]);

  return { readTypedCode: readLabel, readCameraFrame };
}
