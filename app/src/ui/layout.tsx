import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook, RADIUS, READABLE_WIDTH, SPACING, useTheme } from './theme';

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

interface FlexColumnProps {
  /** At a text scale of 1. */
  readonly minWidth: number;
  readonly children: ReactNode;
}

/** Shares a wrapping `Row`'s width, and moves to the next line if it cannot have `minWidth`. */
export function FlexColumn({ minWidth, children }: FlexColumnProps): ReactNode {
  const { textScale } = useTheme();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * textScale }}>{children}</View>
  );
}

/** Lays its children out in as many aligned columns of `minWidth` as fit. */
export function Columns({ minWidth, children }: FlexColumnProps): ReactNode {
  const { textScale } = useTheme();
  const cellStyle = { width: minWidth * textScale, maxWidth: '100%' } as const;
  return (
    <View style={[layoutStyles.row, layoutStyles.wrap]}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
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
