import { useToast } from '../../components';
import { useLabelReader } from '../../containers/scanner/useLabelReader';
import { useOpenHandlers } from './useOpenHandlers';

/** Lets a keyboard-style scanner open a carpet from a screen that has no `LabelScanner`. */
export function useScanToOpen(isPaused = false): void {
  const { showError } = useToast();
  useLabelReader({ ...useOpenHandlers(), isPaused }, (feedback) => feedback && showError(feedback.title));
}
