import * as Haptics from 'expo-haptics';

import type { Device, HapticFeedback } from './types';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
};

export const haptics: Device['haptics'] = {
  playFeedback(feedback) {
    // The call rejects on a phone without a vibration motor.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
