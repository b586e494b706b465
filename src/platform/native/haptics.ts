import * as ExpoHaptics from 'expo-haptics';

import type { HapticPattern, Haptics } from '../adapters';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  press: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playHaptic(pattern) {
    // A device without a vibrator is not an error.
    PATTERN_PLAYERS[pattern]().catch(() => undefined);
  },
};
