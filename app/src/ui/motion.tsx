import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

const SHAKE_DURATION_MS = 420;
const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
  outputRange: [0, -5, 5, -3, 3, 0],
};
const FADE_KEYFRAMES = { inputRange: [0, 0.5, 1], outputRange: [1, 0.6, 1] };

const SCALE_DURATION_MS = 600;
const INITIAL_SCALE = 0.7;

// react-native-web has no native driver and warns when it is requested.
const useNativeDriver = Platform.OS !== 'web';

export type AnimatedStyle = Animated.WithAnimatedObject<ViewStyle>;

interface Shake {
  readonly shakeStyle: AnimatedStyle;
  readonly startShake: () => void;
}

/** With reduced motion the shake becomes a brief fade, so that the tap still gets an answer. */
export function useShake(): Shake {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));
  const shakeStyle = useMemo(
    () =>
      isMotionReduced
        ? { opacity: progress.interpolate(FADE_KEYFRAMES) }
        : { transform: [{ translateX: progress.interpolate(SHAKE_KEYFRAMES) }] },
    [isMotionReduced, progress],
  );

  const startShake = useCallback(() => {
    progress.setValue(0);
    Animated.timing(progress, { toValue: 1, duration: SHAKE_DURATION_MS, useNativeDriver }).start();
  }, [progress]);

  return { shakeStyle, startShake };
}

/** Grows its children to their normal size once, when it mounts. */
export function ScaleIn({ children }: { readonly children: ReactNode }): ReactNode {
  const { isMotionReduced } = useTheme();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : INITIAL_SCALE));

  useEffect(() => {
    const easing = Easing.out(Easing.back(1.4));
    Animated.timing(scale, {
      toValue: 1,
      duration: SCALE_DURATION_MS,
      easing,
      useNativeDriver,
    }).start();
  }, [scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
