import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from './colors';
import { FONTS, useTheme } from './theme';

const TEXT_VARIANTS = {
  display: { fontSize: 30, fontFamily: FONTS.semibold },
  title: { fontSize: 24, fontFamily: FONTS.semibold },
  subtitle: { fontSize: 18, fontFamily: FONTS.semibold },
  body: { fontSize: 16, fontFamily: FONTS.regular },
  label: { fontSize: 15, fontFamily: FONTS.semibold },
  caption: { fontSize: 14, fontFamily: FONTS.regular },
  badge: { fontSize: 13, fontFamily: FONTS.semibold },
  tab: { fontSize: 12, fontFamily: FONTS.regular },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const LINE_HEIGHT_RATIO = 1.3;

/** Large headings grow less than body text, as in the platforms' own scales, so words stay whole. */
const MAX_SCALED_FONT_SIZE = 36;

interface TextMetrics {
  readonly style: TextStyle;
  readonly maxFontSizeMultiplier: number;
}

export function useTextMetrics(variant: TextVariant): TextMetrics {
  const { extraTextScale } = useTheme();
  const { fontSize: baseFontSize, fontFamily } = TEXT_VARIANTS[variant];
  const fontSize = Math.min(baseFontSize * extraTextScale, MAX_SCALED_FONT_SIZE);
  return {
    style: { fontFamily, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) },
    maxFontSizeMultiplier: MAX_SCALED_FONT_SIZE / fontSize,
  };
}

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const metrics = useTextMetrics(variant);
  const layoutStyle: TextStyle = {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    textAlign: isCentered ? 'center' : 'left',
  };
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={metrics.maxFontSizeMultiplier}
      style={[metrics.style, layoutStyle, { color: colors[color] }, style]}
    />
  );
}

interface HeadingProps extends TextProps {
  readonly level?: 1 | 2 | 3;
}

export function Heading({ level = 1, ...props }: HeadingProps): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'subtitle'}
      {...props}
    />
  );
}
