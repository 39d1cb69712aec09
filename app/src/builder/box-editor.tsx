import type { Box, ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import type { Swap } from '@snackbox/core/rules/swap';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useShake } from '../ui/motion';
import { useScreenSize } from '../ui/screen';
import { createStyleHook, RADIUS, SPACING, useTheme } from '../ui/theme';
import { BoxPane } from './box-pane';
import { BUILDER_PADDING, getBuilderLayout } from './builder-layout';
import { DraftContext } from './draft-context';
import { Palette } from './palette';
import { useBoxTaps } from './use-box-taps';
import { useDraft } from './use-draft';

/** Keeps one row of snacks in view on a small phone with very large text. */
const MIN_PALETTE_HEIGHT = 150;

/** What the child asks to confirm. */
export interface Choice {
  readonly slots: ChosenSlots;
  /** The snacks that the child put in, as opposed to those that a swap keeps. */
  readonly pickedSnackIds: readonly string[];
  readonly swap: Swap | undefined;
}

interface BoxEditorProps {
  readonly child: Child;
  readonly box: Box;
  readonly swap: Swap | undefined;
  readonly onConfirm: (choice: Choice) => void;
}

/** Keeps the box in view while the palette scrolls below it, or beside it in landscape. */
export function BoxEditor({ child, box, swap, onConfirm }: BoxEditorProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { width, height } = useScreenSize();
  const layout = useMemo(
    () => getBuilderLayout({ width, height }, textScale),
    [width, height, textScale],
  );
  const { shakeStyle, startShake } = useShake();
  const draft = useDraft(box, child, swap);
  const { pickSnack, emptySlot } = useBoxTaps(child, draft, startShake);

  const confirmDraft = useLatestCallback((): void => {
    const pickedSnackIds = draft.editableIndexes.flatMap(
      (index) => draft.chosenSlots[index]?.id ?? [],
    );
    onConfirm({ slots: draft.chosenSlots, pickedSnackIds, swap });
  });

  return (
    <View style={[styles.panes, layout.isLandscape && styles.horizontal]}>
      <DraftContext value={draft}>
        <BoxPane
          child={child}
          layout={layout}
          shakeStyle={shakeStyle}
          onPressSlot={emptySlot}
          onConfirm={confirmDraft}
        />
      </DraftContext>
      <View style={[styles.shelf, layout.isLandscape && styles.sideShelf]}>
        <Palette
          child={child}
          layout={layout.palette}
          fullCategories={draft.fullCategories}
          onPick={pickSnack}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1 },
  horizontal: { flexDirection: 'row' },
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
