import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export type HapticEffect = 'selection' | 'success' | 'error';

/** Returns at once and never fails, so that feedback cannot delay or break a save. */
export type PlayHaptic = (effect: HapticEffect) => void;

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const playDeviceHaptic: PlayHaptic = (effect) => {
  void Promise.allSettled([EFFECTS[effect]()]);
};
