import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  setCompleted: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  personalRecord: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  timerEnd: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(role: keyof typeof HAPTICS): void {
  void HAPTICS[role]();
}
