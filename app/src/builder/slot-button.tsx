import { useLingui } from '@lingui/react/macro';
import type { ChosenSnack } from '@snackbox/core/records/box';
import type { ChildColor } from '@snackbox/core/records/child';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SLOT_PICTURE_RATIO, useSlotStyle } from '../pictures/lunchbox';
import { SnackPicture } from '../pictures/snack-picture';
import { createStyleHook } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useSlotLabel } from './use-slot-label';

/** Fits inside the marker of the next slot. */
const GREYED_PICTURE_RATIO = 0.68;

export interface SlotButtonProps {
  readonly index: number;
  readonly snack: ChosenSnack | null;
  /** During a swap, the snack that was here. It shows greyed out while the slot is empty. */
  readonly replacedSnack: ChosenSnack | null | undefined;
  readonly color: ChildColor;
  readonly size: number;
  /** Whether the next snack goes here. */
  readonly isNext: boolean;
  readonly onPress: (slotIndex: number) => void;
}

export const SlotButton = memo(function SlotButton({
  index,
  snack,
  replacedSnack,
  color,
  size,
  isNext,
  onPress,
}: SlotButtonProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const getSlotLabel = useSlotLabel();
  const getSlotStyle = useSlotStyle(color);

  const greyedSnack = snack ? undefined : replacedSnack;
  const label = greyedSnack
    ? `${getSlotLabel(index, greyedSnack)}, ${t`unavailable`}`
    : getSlotLabel(index, snack);
  return (
    <Touchable
      label={label}
      style={getSlotStyle(size, snack !== null)}
      onPress={() => onPress(index)}
    >
      {snack && <SnackPicture picture={snack.picture} size={size * SLOT_PICTURE_RATIO} />}
      {greyedSnack && (
        <SnackPicture
          picture={greyedSnack.picture}
          size={size * GREYED_PICTURE_RATIO}
          isUnavailable
        />
      )}
      {isNext && <View style={[styles.nextMarker, { borderRadius: size * 0.15 }]} />}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  nextMarker: {
    position: 'absolute',
    width: '86%',
    height: '86%',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.text,
  },
}));
