import { LUNCHBOX_HEIGHT_RATIO } from '../pictures/lunchbox';
import { getGridLayout, GRID_GAP, type GridLayout } from '../ui/grid';
import type { Size } from '../ui/screen';
import { SPACING, TOUCH_TARGET } from '../ui/theme';

export const BUILDER_PADDING = SPACING.md;

const TABLET_MIN_SIDE = 560;
const LARGE_TEXT_SCALE = 1.25;

/** Gives slots of 56 dp. */
const MIN_BOX_WIDTH = 192;
const MAX_BOX_WIDTH = 560;

// Heights at a text scale of 1.
const HEADER_TEXT_HEIGHT = 50;
const CAPTION_HEIGHT = 28;

/** Twelve foods fit a landscape tablet without scrolling. */
const TABLET_GRID = { columnCount: 4, rowCount: 3 };

export interface PaletteLayout extends GridLayout {
  /** A tile grows beyond this when its name needs more lines. */
  readonly tileHeight: number;
  readonly pictureSize: number;
  readonly visibleRowCount: number;
  readonly labelVariant: 'body' | 'caption';
}

interface BoxLayout {
  readonly boxWidth: number;
  readonly actionSize: number;
  readonly actionPosition: 'beside-box' | 'below-box';
  readonly actionCaption: 'below' | 'beside';
}

export interface BuilderLayout extends BoxLayout {
  readonly isLandscape: boolean;
  readonly palette: PaletteLayout;
}

interface Viewport extends Size {
  readonly textScale: number;
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
}

function fitBoxWidth(maxWidth: number, maxHeight: number): number {
  const width = Math.min(maxWidth, maxHeight / LUNCHBOX_HEIGHT_RATIO, MAX_BOX_WIDTH);
  return Math.floor(Math.max(width, MIN_BOX_WIDTH));
}

/** The width that the buttons take when they stand beside the box, captions and gap included. */
function getActionColumnWidth(actionSize: number): number {
  return actionSize + SPACING.xl;
}

function getBoxLayout({ width, height, textScale, isLandscape, isTablet }: Viewport): BoxLayout {
  const maxWidth = isLandscape ? width * 0.38 : width - 2 * BUILDER_PADDING;

  if (isTablet && isLandscape) {
    const actionSize = 104;
    const boxWidth = fitBoxWidth(
      maxWidth,
      height - actionSize - CAPTION_HEIGHT * textScale - SPACING.xl,
    );
    return { boxWidth, actionSize, actionPosition: 'below-box', actionCaption: 'below' };
  }
  if (textScale > LARGE_TEXT_SCALE) {
    const boxWidth = fitBoxWidth(maxWidth, height * 0.35);
    return {
      boxWidth,
      actionSize: TOUCH_TARGET.child,
      actionPosition: 'below-box',
      actionCaption: 'beside',
    };
  }
  const actionSize = isTablet ? 104 : 72;
  const boxWidth = isLandscape
    ? fitBoxWidth(maxWidth, height)
    : fitBoxWidth(maxWidth - getActionColumnWidth(actionSize), height * 0.43);
  return { boxWidth, actionSize, actionPosition: 'beside-box', actionCaption: 'below' };
}

export function getBoxPaneWidth({ boxWidth, actionPosition, actionSize }: BoxLayout): number {
  return actionPosition === 'beside-box' ? boxWidth + getActionColumnWidth(actionSize) : boxWidth;
}

function getPaletteSize({ width, height, isLandscape }: Viewport, box: BoxLayout): Size {
  if (!isLandscape) return { width, height: height - box.boxWidth * LUNCHBOX_HEIGHT_RATIO };
  return { width: width - getBoxPaneWidth(box) - 3 * BUILDER_PADDING, height };
}

function getPaletteLayout(viewport: Viewport, paletteSize: Size): PaletteLayout {
  const { textScale, isTablet, isLandscape } = viewport;
  const width = paletteSize.width - 2 * BUILDER_PADDING;
  const height = paletteSize.height - 2 * BUILDER_PADDING;

  const tabletTileWidth = Math.min(150, (width + GRID_GAP) / TABLET_GRID.columnCount - GRID_GAP);
  const minTileWidth = Math.floor(Math.max(isTablet ? tabletTileWidth : 88, 70 * textScale));
  const grid = getGridLayout(width, minTileWidth);

  const fittingTileHeight = (height + GRID_GAP) / TABLET_GRID.rowCount - GRID_GAP;
  const tileHeight = Math.floor(
    isTablet && isLandscape
      ? Math.min(fittingTileHeight, grid.tileWidth * 1.4)
      : Math.min(grid.tileWidth, minTileWidth + SPACING.md),
  );
  const pictureSize = Math.floor(Math.min(grid.tileWidth * 0.72, tileHeight * 0.62));
  const visibleRowCount = Math.max(1, Math.ceil(paletteSize.height / (tileHeight + GRID_GAP)));
  return {
    ...grid,
    tileHeight,
    pictureSize,
    visibleRowCount,
    labelVariant: isTablet ? 'body' : 'caption',
  };
}

export function getBuilderLayout(screen: Size, textScale: number): BuilderLayout {
  const headerHeight =
    Math.max(TOUCH_TARGET.child, HEADER_TEXT_HEIGHT * textScale) + 2 * SPACING.sm;
  const viewport: Viewport = {
    width: screen.width,
    height: screen.height - headerHeight - SPACING.xl,
    textScale,
    isLandscape: screen.width > screen.height,
    isTablet: Math.min(screen.width, screen.height) >= TABLET_MIN_SIDE,
  };
  const box = getBoxLayout(viewport);
  const palette = getPaletteLayout(viewport, getPaletteSize(viewport, box));
  return { ...box, isLandscape: viewport.isLandscape, palette };
}
