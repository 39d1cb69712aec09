import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook, RADIUS, SPACING } from '../ui/theme';
import { BUILDER_PADDING, getBoxPaneWidth, type BuilderLayout } from './builder-layout';

/** Keeps one row of snacks in view on a small phone with very large text. */
const MIN_PALETTE_HEIGHT = 150;

interface EditorPanesProps {
  readonly layout: BuilderLayout;
  readonly box: ReactNode;
  readonly actions: ReactNode;
  readonly palette: ReactNode;
}

/** Keeps the box in view while the palette scrolls below it, or beside it in landscape. */
export function EditorPanes({ layout, box, actions, palette }: EditorPanesProps): ReactNode {
  const styles = useStyles();
  const areActionsBesideBox = layout.actionPosition === 'beside-box';
  const width = layout.isLandscape || areActionsBesideBox ? getBoxPaneWidth(layout) : '100%';
  return (
    <View style={[styles.panes, layout.isLandscape && styles.horizontal]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.boxScroller}
        contentContainerStyle={styles.boxPane}
      >
        <View style={[styles.boxAndActions, areActionsBesideBox && styles.horizontal, { width }]}>
          {box}
          <View style={areActionsBesideBox ? styles.sideActions : styles.bottomActions}>
            {actions}
          </View>
        </View>
      </ScrollView>
      <View style={[styles.shelf, layout.isLandscape && styles.sideShelf]}>{palette}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1 },
  horizontal: { flexDirection: 'row' },
  boxScroller: { flexGrow: 0 },
  boxPane: { alignItems: 'center', paddingHorizontal: BUILDER_PADDING, paddingBottom: SPACING.sm },
  boxAndActions: { alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  // Reversed, so that Confirm stays at the bottom whether or not a second button is shown.
  sideActions: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
  },
  bottomActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    maxWidth: '100%',
  },
  shelf: {
    flex: 1,
    minHeight: MIN_PALETTE_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.shelf,
  },
  // The bottom margin leaves room for a child's wrists.
  sideShelf: { marginRight: BUILDER_PADDING, marginBottom: SPACING.xl, borderRadius: RADIUS.lg },
}));
