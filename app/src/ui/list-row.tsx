import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { layoutStyles, Row } from './layout';
import { Text } from './text';
import { createStyleHook, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

export function ListIcon({ glyph }: { readonly glyph: Glyph }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layoutStyles.centered, styles.icon]}>
      <Icon glyph={glyph} />
    </View>
  );
}

interface ListRowProps {
  readonly title: string;
  readonly spokenLabel?: string;
  readonly picture: ReactNode;
  /** Shown below `title`, and spoken after the label. */
  readonly hint?: string;
  /** Shown below `title` but not spoken, so `spokenLabel` must cover it. */
  readonly details?: ReactNode;
  /** A control of its own at the end of the row, in place of the chevron. */
  readonly accessory?: ReactNode;
  readonly onPress: () => void;
}

export function ListRow({
  title,
  spokenLabel = title,
  picture,
  hint,
  details,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const hintId = useId();
  return (
    <Row>
      <Touchable
        label={spokenLabel}
        // Phones support only the first, and browsers only the second.
        accessibilityHint={hint}
        aria-describedby={hint === undefined ? undefined : hintId}
        onPress={onPress}
        style={[layoutStyles.fill, styles.content, !isNarrow && layoutStyles.row]}
      >
        {picture}
        <View style={!isNarrow && layoutStyles.fill}>
          <Text>{title}</Text>
          {hint !== undefined && (
            <Text id={hintId} variant="caption" color="quietText">
              {hint}
            </Text>
          )}
          {details}
        </View>
        {!accessory && !isNarrow && <Icon glyph={ChevronRight} color="quietText" />}
      </Touchable>
      {accessory && <View style={isNarrow && styles.cornerAccessory}>{accessory}</View>}
    </Row>
  );
}

interface ListCellProps {
  readonly index: number;
  readonly count: number;
  readonly children: ReactNode;
}

/** One cell of a list whose cells together look like a single card. */
export function ListCell({ index, count, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, index === 0 && styles.firstCell, index === count - 1 && styles.lastCell]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  icon: { width: 44, height: 44, borderRadius: RADIUS.full, backgroundColor: colors.shelf },
  content: { columnGap: SPACING.md, rowGap: SPACING.xs },
  cornerAccessory: { position: 'absolute', top: 0, right: 0 },
  cell: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastCell: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
}));
