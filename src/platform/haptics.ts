import type * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playSuccess(): void;
  playWarning(): void;
  playSelection(): void;
}

export function createHaptics(library: typeof ExpoHaptics): Haptics {
  const { Success, Warning } = library.NotificationFeedbackType;
  return {
    playSuccess: () => void library.notificationAsync(Success),
    playWarning: () => void library.notificationAsync(Warning),
    playSelection: () => void library.selectionAsync(),
  };
}
