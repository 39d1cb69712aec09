import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack`. For steps that are not routes. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent((): boolean => {
    if (isEnabled) onBack();
    return isEnabled;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return (): void => subscription.remove();
  }, []);
}
