import { describe, expect, test } from '@jest/globals';
import { GRID_GAP } from '../ui/grid';
import { SPACING, TOUCH_TARGET } from '../ui/theme';
import { BUILDER_PADDING, getBoxPaneWidth, getBuilderLayout } from './builder-layout';

const HEADER_HEIGHT = TOUCH_TARGET.child + 2 * SPACING.sm;
const DP_PER_CENTIMETER = 160 / 2.54;

// Without the system bars.
const LANDSCAPE_TABLETS = [
  { width: 960, height: 528 },
  { width: 1024, height: 748 },
  { width: 1133, height: 700 },
  { width: 1280, height: 728 },
  { width: 1366, height: 980 },
];
const PORTRAIT_PHONES = [
  { width: 320, height: 548 },
  { width: 360, height: 728 },
  { width: 390, height: 763 },
  { width: 440, height: 860 },
];
const ALL_SCREENS = [...LANDSCAPE_TABLETS, ...PORTRAIT_PHONES].flatMap(({ width, height }) => [
  { width, height },
  { width: height, height: width },
]);

function getGridLength(tileCount: number, tileLength: number): number {
  return tileCount * tileLength + (tileCount - 1) * GRID_GAP + 2 * BUILDER_PADDING;
}

test.each(LANDSCAPE_TABLETS)('twelve foods fit a tablet of $width × $height', (screen) => {
  const { columnCount, tileHeight } = getBuilderLayout(screen, 1).palette;

  const gridHeight = getGridLength(Math.ceil(12 / columnCount), tileHeight);
  expect(gridHeight).toBeLessThanOrEqual(screen.height - HEADER_HEIGHT - SPACING.xl);
});

test('tiles are at least 2 cm wide on a 10-inch tablet', () => {
  const { palette } = getBuilderLayout({ width: 1024, height: 748 }, 1);

  expect(palette.tileWidth).toBeGreaterThanOrEqual(2 * DP_PER_CENTIMETER);
});

test.each(PORTRAIT_PHONES)('a phone of $width × $height has three columns or more', (screen) => {
  expect(getBuilderLayout(screen, 1).palette.columnCount).toBeGreaterThanOrEqual(3);
});

test('large text gets wider tiles', () => {
  const screen = { width: 390, height: 763 };

  expect(getBuilderLayout(screen, 2).palette.tileWidth).toBeGreaterThan(
    getBuilderLayout(screen, 1).palette.tileWidth,
  );
});

describe.each([1, 2])('at a text scale of %d', (textScale) => {
  test.each(ALL_SCREENS)('box and palette fit the width of $width × $height', (screen) => {
    const layout = getBuilderLayout(screen, textScale);

    const boxPaneWidth = getBoxPaneWidth(layout) + 2 * BUILDER_PADDING;
    const gridWidth = getGridLength(layout.palette.columnCount, layout.palette.tileWidth);
    const usedWidth = layout.isLandscape
      ? boxPaneWidth + gridWidth
      : Math.max(boxPaneWidth, gridWidth);
    expect(usedWidth).toBeLessThanOrEqual(screen.width);
  });
});
