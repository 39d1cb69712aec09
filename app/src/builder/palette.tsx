import { useLingui } from '@lingui/react/macro';
import type { Snack } from '@snackbox/core/records/snack';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GRID_GAP } from '../ui/grid';
import { Intro } from '../ui/intro';
import { BUILDER_PADDING, type PaletteLayout } from './builder-layout';
import { SnackTile } from './snack-tile';
import { usePalette } from './use-palette';

interface PaletteProps {
  readonly childId: string;
  readonly layout: PaletteLayout;
  readonly onPick: (snack: Snack) => void;
}

/** Memoized, and independent of the box's contents, so that a tap renders no tile. */
export const Palette = memo(function Palette({ childId, layout, onPick }: PaletteProps): ReactNode {
  const { t } = useLingui();
  const { snacks, favoriteIds } = usePalette(childId);
  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={layout.columnCount}
      numColumns={layout.columnCount}
      data={snacks}
      renderItem={({ item: snack }) => (
        <SnackTile
          snack={snack}
          isFavorite={favoriteIds.has(snack.id)}
          layout={layout}
          onPick={onPick}
        />
      )}
      initialNumToRender={layout.visibleRowCount}
      maxToRenderPerBatch={2}
      windowSize={5}
      columnWrapperStyle={layout.columnCount > 1 ? styles.row : undefined}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <Intro level={2} icon={ShoppingBasket} title={t`No snacks yet — ask a grown-up`} />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: GRID_GAP, padding: BUILDER_PADDING },
  row: { gap: GRID_GAP },
});
