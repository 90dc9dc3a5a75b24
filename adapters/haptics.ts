import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticsAdapter } from '@/lib/adapters';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: HapticsAdapter = {
  playFeedback(kind) {
    const feedback = kind === 'keyPress' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
    // Feedback is optional: a phone with no vibration motor must not raise an error.
    feedback.catch(() => {});
  },
};
