import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';
import type { Haptic } from '../types/system';

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function vibrate(haptic: Haptic): void {
  // A phone without a motor rejects, and the tap has done its work anyway.
  PATTERNS[haptic]().catch(() => undefined);
}
