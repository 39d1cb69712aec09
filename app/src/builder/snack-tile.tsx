import star from '@iconify/icons-noto/star';
import { useLingui } from '@lingui/react/macro';
import type { Snack } from '@snackbox/core/records/snack';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CATEGORY_NAMES } from '../locales/category-names';
import { CategoryBadge } from '../pictures/category-badge';
import { Drawing } from '../pictures/drawing';
import { SnackPicture } from '../pictures/snack-picture';
import { Text } from '../ui/text';
import { createStyleHook, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { PaletteLayout } from './builder-layout';

const BADGE_SIZE = 22;

interface SnackTileProps {
  readonly snack: Snack;
  readonly isFavorite: boolean;
  readonly layout: PaletteLayout;
  readonly onPick: (snack: Snack) => void;
}

export const SnackTile = memo(function SnackTile({
  snack,
  isFavorite,
  layout,
  onPick,
}: SnackTileProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();

  const labelParts = [snack.name, t(CATEGORY_NAMES[snack.category]).toLowerCase()];
  if (isFavorite) labelParts.push(t`favorite`);
  if (!snack.available) labelParts.push(t`unavailable`);

  return (
    <Touchable
      label={labelParts.join(', ')}
      disabled={!snack.available}
      onPress={() => onPick(snack)}
      style={[
        styles.tile,
        snack.available ? styles.available : styles.unavailable,
        { width: layout.tileWidth },
      ]}
    >
      <SnackPicture
        picture={snack.picture}
        size={layout.pictureSize}
        isUnavailable={!snack.available}
      />
      <Text
        variant={layout.labelVariant}
        color={snack.available ? 'text' : 'quietText'}
        android_hyphenationFrequency="full"
        isCentered
      >
        {snack.name}
      </Text>
      <View style={styles.badge}>
        <CategoryBadge category={snack.category} size={BADGE_SIZE} />
      </View>
      {isFavorite && (
        <View style={styles.star}>
          <Drawing data={star} size={BADGE_SIZE} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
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
  badge: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  star: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
