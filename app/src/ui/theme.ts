import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors, ColorScheme } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 12, md: 18, lg: 28, full: 999 } as const;

/** The smallest size of a control, in dp. */
export const TOUCH_TARGET = { adult: 44, child: 56 } as const;

/** The width of the parent area's column on wide screens. */
export const READABLE_WIDTH = 680;

export const FONTS = { regular: 'Lexend_400Regular', semibold: 'Lexend_600SemiBold' } as const;

export interface Theme {
  readonly scheme: ColorScheme;
  readonly colors: Colors;
  /** The total scale of text on screen, for layout decisions. */
  readonly textScale: number;
  /** The part of `textScale` that React Native does not apply by itself. */
  readonly extraTextScale: number;
  /** Whether a line of text has so little room that rows should stack vertically. */
  readonly isNarrow: boolean;
  readonly isMotionReduced: boolean;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside <ThemeProvider>');
  return theme;
}

/** Returns a hook for a style sheet that depends on the color scheme. It is created on first use. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colors } = useTheme();
    styleSheets[scheme] ??= StyleSheet.create(defineStyles(colors));
    return styleSheets[scheme];
  };
}
