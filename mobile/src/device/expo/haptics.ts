import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../haptics';

// Feedback is optional: the calls can reject on a device without a vibrator.
function ignoreFailure(): void {}

export function createExpoHaptics(): Haptics {
  return {
    playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreFailure),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure),
  };
}
