import { SPACING } from './theme';

export const GRID_GAP = SPACING.md;

export interface GridLayout {
  readonly columnCount: number;
  readonly tileWidth: number;
}

/** Fits as many columns of at least `minTileWidth` into `width` as possible. */
export function getGridLayout(width: number, minTileWidth: number): GridLayout {
  const columnCount = Math.max(1, Math.floor((width + GRID_GAP) / (minTileWidth + GRID_GAP)));
  return { columnCount, tileWidth: Math.floor((width + GRID_GAP) / columnCount) - GRID_GAP };
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
