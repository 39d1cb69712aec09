import { useLingui } from '@lingui/react/macro';
import type { Snack } from '@snackbox/core/records/snack';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CATEGORY_NAMES } from '../locales/category-names';
import { CategoryBadge } from '../pictures/category-badge';
import { SnackPicture } from '../pictures/snack-picture';
import { SymbolPicture } from '../pictures/symbol-picture';
import { Text } from '../ui/text';
import { createStyleHook, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { PaletteLayout } from './builder-layout';

const BADGE_SIZE = 22;

interface SnackTileProps {
  readonly snack: Snack;
  readonly isFavorite: boolean;
  /** The box holds as many of this category as the house rules allow. */
  readonly isCategoryFull: boolean;
  readonly layout: PaletteLayout;
  readonly onPick: (snack: Snack) => void;
}

export const SnackTile = memo(function SnackTile({
  snack,
  isFavorite,
  isCategoryFull,
  layout,
  onPick,
}: SnackTileProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();

  // Keeps its colors and has no strike pattern, unlike an unavailable snack.
  const isDimmed = snack.available && isCategoryFull;
  const labelParts = [snack.name, t(CATEGORY_NAMES[snack.category]).toLowerCase()];
  if (isFavorite) labelParts.push(t`favorite`);
  if (!snack.available) labelParts.push(t`unavailable`);
  if (isDimmed) labelParts.push(t`enough for this box`);

  const picture = (
    <SnackPicture
      picture={snack.picture}
      size={layout.pictureSize}
      isUnavailable={!snack.available}
    />
  );
  return (
    <Touchable
      label={labelParts.join(', ')}
      disabled={!snack.available || isDimmed}
      onPress={() => onPick(snack)}
      style={[
        styles.tile,
        snack.available ? styles.available : styles.unavailable,
        isDimmed && styles.dimmed,
        { width: layout.tileWidth, minHeight: layout.tileHeight },
      ]}
    >
      {isDimmed ? <View style={styles.dimmedPicture}>{picture}</View> : picture}
      <Text
        variant={layout.labelVariant}
        color={snack.available ? 'text' : 'quietText'}
        android_hyphenationFrequency="full"
        isCentered
      >
        {snack.name}
      </Text>
      <CategoryBadge category={snack.category} size={BADGE_SIZE} style={styles.badge} />
      {isFavorite && <SymbolPicture name="star" size={BADGE_SIZE} style={styles.star} />}
    </Touchable>
  );
});

export function TileGap({ layout }: { readonly layout: PaletteLayout }): ReactNode {
  return <View style={{ width: layout.tileWidth, minHeight: layout.tileHeight }} />;
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
  },
  available: {
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: `0 3px 0 ${colors.line}`,
  },
  unavailable: { borderColor: colors.line },
  dimmed: { borderColor: colors.background, backgroundColor: colors.background, boxShadow: 'none' },
  dimmedPicture: { opacity: 0.4 },
  badge: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  star: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
