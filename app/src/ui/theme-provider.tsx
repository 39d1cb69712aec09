import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions, View } from 'react-native';
import { COLORS, type ColorScheme } from './colors';
import { ThemeContext, type Theme } from './theme';

/** The window width, divided by the text scale, below which rows stack. */
const NARROW_WIDTH = 290;

interface ThemeProviderProps {
  readonly appearance: ColorScheme | 'system';
  readonly extraTextScale: number;
  readonly children: ReactNode;
}

function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return (): void => subscription.remove();
  }, []);
  return isReduced;
}

export function ThemeProvider({
  appearance,
  extraTextScale,
  children,
}: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * extraTextScale;
  const isNarrow = width / textScale < NARROW_WIDTH;
  const isMotionReduced = useReducedMotion();

  const theme = useMemo(
    (): Theme => ({
      scheme,
      colors: COLORS[scheme],
      textScale,
      extraTextScale,
      isNarrow,
      isMotionReduced,
    }),
    [scheme, textScale, extraTextScale, isNarrow, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
