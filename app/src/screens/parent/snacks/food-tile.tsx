import { useLingui } from '@lingui/react/macro';
import type { Food } from '@snackbox/core/foods/foods';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FoodPicture } from '../../../pictures/snack-picture';
import { Text } from '../../../ui/text';
import { createStyleHook, RADIUS, SPACING } from '../../../ui/theme';
import { CheckMark } from '../../../ui/toggles';
import { Touchable } from '../../../ui/touchable';

/** At a text scale of 1. */
export const MIN_FOOD_TILE_WIDTH = 104;

/** `plain` is a button; the other states belong to a checkbox. */
export type FoodTileState = 'plain' | 'unchecked' | 'checked' | 'already-added';

interface FoodTileProps {
  readonly food: Food;
  readonly name: string;
  readonly width: number;
  readonly state: FoodTileState;
  readonly onPress: (food: Food) => void;
}

export const FoodTile = memo(function FoodTile({
  food,
  name,
  width,
  state,
  onPress,
}: FoodTileProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isAdded = state === 'already-added';
  const isChecked = state === 'checked';
  return (
    <Touchable
      label={name}
      role={state === 'plain' ? 'button' : 'checkbox'}
      aria-checked={state === 'plain' ? undefined : isChecked || isAdded}
      disabled={isAdded}
      onPress={() => onPress(food)}
      style={[styles.tile, isChecked && styles.checked, isAdded && styles.added, { width }]}
    >
      <FoodPicture iconKey={food.key} size={60} />
      <Text variant="caption" android_hyphenationFrequency="full" isCentered>
        {name}
      </Text>
      {isAdded && <Text variant="badge" color="success" isCentered>{t`Added`}</Text>}
      {isChecked && (
        <View style={styles.corner}>
          <CheckMark isChecked />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.shelf,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.action },
  added: { backgroundColor: colors.shelf },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
