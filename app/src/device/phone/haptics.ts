import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

function requestLightHaptic(): Promise<void> {
  // Unlike `impactAsync`, this follows Android's touch feedback setting and needs no permission.
  if (Platform.OS === 'android') return performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  return impactAsync(ImpactFeedbackStyle.Light);
}

export function playLightHaptic(): void {
  requestLightHaptic().catch(() => {
    // Haptics are optional, and many tablets have no hardware for them.
  });
}
