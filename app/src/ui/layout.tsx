import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook, RADIUS, READABLE_WIDTH, SPACING } from './theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  /** A centered column of readable width. */
  page: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', padding: SPACING.md },
});

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  readonly isCentered?: boolean;
}

export function Stack({ gap = 'md', isCentered = false, style, ...props }: StackProps): ReactNode {
  return (
    <View {...props} style={[{ gap: SPACING[gap] }, isCentered && layoutStyles.centered, style]} />
  );
}

interface RowProps extends StackProps {
  readonly wraps?: boolean;
}

export function Row({ gap = 'sm', wraps = false, style, ...props }: RowProps): ReactNode {
  return (
    <Stack {...props} gap={gap} style={[layoutStyles.row, wraps && layoutStyles.wrap, style]} />
  );
}

export function Card({ style, ...props }: StackProps): ReactNode {
  const styles = useStyles();
  return <Stack {...props} style={[styles.card, style]} />;
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
