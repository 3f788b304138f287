import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export type HapticFeedback = 'success' | 'warning' | 'error';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHapticFeedback(feedback: HapticFeedback): void {
  // The call rejects on a device without a vibration motor, which must not fail the action.
  notificationAsync(FEEDBACK_TYPES[feedback]).catch(() => undefined);
}
