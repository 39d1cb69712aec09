import { useLingui } from '@lingui/react/macro';
import type { ChosenSnack } from '@snackbox/core/records/box';
import type { ChildColor } from '@snackbox/core/records/child';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { SLOT_PICTURE_RATIO, SlotSurface } from '../pictures/lunchbox';
import { SnackPicture } from '../pictures/snack-picture';
import { ScaleIn, useShake } from '../ui/motion';
import { createStyleHook } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useSlotLabel } from './use-slot-label';

const DROP_DURATION_MS = 180;

/** Fits inside the marker of the next slot. */
const GREYED_PICTURE_RATIO = 0.68;

interface SlotProps {
  readonly index: number;
  readonly snack: ChosenSnack | null;
  /** During a swap, the snack that was here. It shows greyed out while the slot is empty. */
  readonly replacedSnack: ChosenSnack | null | undefined;
  readonly color: ChildColor;
  readonly size: number;
  /** Whether the next snack goes here. */
  readonly isNext: boolean;
  readonly wasCleared: boolean;
  readonly onPress: (slotIndex: number) => void;
}

export const Slot = memo(function Slot({
  index,
  snack,
  replacedSnack,
  color,
  size,
  isNext,
  wasCleared,
  onPress,
}: SlotProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const getSlotLabel = useSlotLabel();
  const { shakeStyle, startShake } = useShake();
  // A snack that is in the box when the builder opens does not animate.
  const [initialSnackId] = useState(snack?.id);

  useEffect(() => {
    if (wasCleared) startShake();
  }, [wasCleared, startShake]);

  const greyedSnack = snack ? undefined : replacedSnack;
  const label = greyedSnack
    ? `${getSlotLabel(index, greyedSnack)}, ${t`unavailable`}`
    : getSlotLabel(index, snack);
  return (
    <Touchable label={label} onPress={() => onPress(index)}>
      <Animated.View style={shakeStyle}>
        <SlotSurface color={color} size={size} isFilled={snack !== null}>
          {snack && (
            <ScaleIn
              key={snack.id}
              initialScale={snack.id === initialSnackId ? 1 : 1.2}
              durationMs={DROP_DURATION_MS}
            >
              <SnackPicture picture={snack.picture} size={size * SLOT_PICTURE_RATIO} />
            </ScaleIn>
          )}
          {greyedSnack && (
            <SnackPicture
              picture={greyedSnack.picture}
              size={size * GREYED_PICTURE_RATIO}
              isUnavailable
            />
          )}
          {isNext && <View style={[styles.nextMarker, { borderRadius: size * 0.15 }]} />}
        </SlotSurface>
      </Animated.View>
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
