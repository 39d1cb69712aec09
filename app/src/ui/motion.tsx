import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

const SHAKE_DURATION_MS = 420;
const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
  outputRange: [0, -5, 5, -3, 3, 0],
};
const FADE_KEYFRAMES = { inputRange: [0, 0.5, 1], outputRange: [1, 0.6, 1] };

// react-native-web has no native driver and warns when it is requested.
const useNativeDriver = Platform.OS !== 'web';

interface Shake {
  readonly shakeStyle: Animated.WithAnimatedObject<ViewStyle>;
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

interface ScaleInProps {
  /** The scale at mount. 1 disables the animation. */
  readonly initialScale: number;
  readonly durationMs: number;
  readonly children: ReactNode;
}

/** Animates its children to their normal size once, when it mounts. */
export function ScaleIn({ initialScale, durationMs, children }: ScaleInProps): ReactNode {
  const { isMotionReduced } = useTheme();
  const [isAnimated] = useState(initialScale !== 1 && !isMotionReduced);
  const [scale] = useState(() => new Animated.Value(isAnimated ? initialScale : 1));

  useEffect(() => {
    if (!isAnimated) return;
    const easing = Easing.out(Easing.back(1.4));
    Animated.timing(scale, { toValue: 1, duration: durationMs, easing, useNativeDriver }).start();
  }, [isAnimated, scale, durationMs]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
