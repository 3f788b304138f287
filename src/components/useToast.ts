import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../i18n/errors';
import { replaceToast } from './ToastHost';

const ERROR_DURATION_MS = 6000;
const DEFAULT_DURATION_MS = 2500;

interface ToastActions {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  /** Takes a message, or an error for `getErrorMessage`. */
  showError: (error: unknown) => void;
}

function showToast(message: string, type: 'success' | 'normal' | 'danger'): void {
  replaceToast(message, { type, duration: type === 'danger' ? ERROR_DURATION_MS : DEFAULT_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A toast is drawn under an open sheet, so a sheet shows its own errors with `ErrorNotice`. */
export function useToast(): ToastActions {
  return useMemo(
    () => ({
      showSuccess: (message) => showToast(message, 'success'),
      showInfo: (message) => showToast(message, 'normal'),
      showError: (error) => showToast(typeof error === 'string' ? error : getErrorMessage(error), 'danger'),
    }),
    [],
  );
}
