import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Category, Snack } from '@snackbox/core/records/snack';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { GRID_GAP } from '../ui/grid';
import { Intro } from '../ui/intro';
import { BUILDER_PADDING, type PaletteLayout } from './builder-layout';
import { SnackTile, TileGap } from './snack-tile';
import { usePalette, type PaletteCell } from './use-palette';

interface PaletteProps {
  readonly child: Child;
  readonly fullCategories: readonly Category[];
  readonly layout: PaletteLayout;
  readonly onPick: (snack: Snack) => void;
}

function SnackGrid({ child, layout, fullCategories, onPick }: PaletteProps): ReactNode {
  const { t } = useLingui();
  const { cells, favoriteIds } = usePalette(child);

  function renderCell({ item: { snack } }: { item: PaletteCell }): ReactElement {
    if (!snack) return <TileGap layout={layout} />;
    return (
      <SnackTile
        snack={snack}
        isFavorite={favoriteIds.has(snack.id)}
        isCategoryFull={fullCategories.includes(snack.category)}
        layout={layout}
        onPick={onPick}
      />
    );
  }

  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={layout.columnCount}
      numColumns={layout.columnCount}
      data={cells}
      renderItem={renderCell}
      initialNumToRender={layout.visibleRowCount}
      maxToRenderPerBatch={2}
      // Each mounted tile adds to the hit testing and painting of every tap.
      windowSize={3}
      columnWrapperStyle={layout.columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <Intro level={2} icon={ShoppingBasket} title={t`No snacks yet — ask a grown-up`} />
      }
    />
  );
}

function arePropsEqual(
  { fullCategories: previousCategories, ...previous }: PaletteProps,
  { fullCategories, ...next }: PaletteProps,
): boolean {
  return shallow(previous, next) && shallow(previousCategories, fullCategories);
}

/** Memoized, so that a tap renders no tile unless it fills or frees a category. */
export const Palette = memo(SnackGrid, arePropsEqual);

const styles = StyleSheet.create({
  content: { gap: GRID_GAP, padding: BUILDER_PADDING },
  row: { gap: GRID_GAP },
});
