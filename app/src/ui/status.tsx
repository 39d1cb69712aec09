import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from './colors';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

/** A status always has an icon and words, so that color is never its only signal. */
export interface Status {
  readonly tone: Tone;
  readonly icon: Glyph;
  readonly text: string;
}

export function StatusPill({
  tone,
  icon,
  text,
  isLarge = false,
}: Status & { readonly isLarge?: boolean }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap={isLarge ? 'sm' : 'xs'}
      style={[styles.pill, isLarge && styles.largePill, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} size={isLarge ? 26 : 15} color={foreground} />
      <Text variant={isLarge ? 'subtitle' : 'badge'} color={foreground}>
        {text}
      </Text>
    </Row>
  );
}

export function StatusLine({ tone, icon, text }: Status): ReactNode {
  const color = tone === 'neutral' ? 'quietText' : TONE_COLORS[tone].foreground;
  return (
    <Row>
      <Icon glyph={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

export function Banner({
  tone,
  icon,
  text,
  children,
}: Status & { readonly children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Stack
      aria-live="polite"
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row gap="md">
        <Icon glyph={icon} color={foreground} />
        <Text variant="caption" color={foreground}>
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

/** Renders nothing without a `message`. */
export function ErrorMessage({ message }: { readonly message: string | undefined }): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Stack role="alert" aria-live="assertive">
      <StatusLine tone="danger" icon={CircleAlert} text={message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.lg },
  largePill: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  banner: { padding: SPACING.md, borderRadius: RADIUS.sm },
});
