import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../device';

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHapticsAdapter(): Haptics {
  // A device without a vibrator is not an error.
  return { playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(() => undefined) };
}
