import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../services';

export const deviceHaptics: Haptics = {
  signalResult(isCorrect) {
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  },
};
