import * as Haptics from 'expo-haptics';

export type HapticKind = 'key' | 'listening' | 'success' | 'failure';

const HAPTIC_EFFECTS: Readonly<Record<HapticKind, () => Promise<void>>> = {
  key: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  listening: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_EFFECTS[kind]();
}
