import { EMPTY_SLOTS, type ChosenSlots } from '@snackbox/core/records/box';
import type { ChildColor } from '@snackbox/core/records/child';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { layoutStyles } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { useChildShades } from './child-colors';
import { SnackPicture } from './snack-picture';

const COLUMN_COUNT = 3;

// Fractions of the box's width.
const RIM = 0.035;
const DIVIDER = 0.024;
const SLOT = (1 - 2 * RIM - (COLUMN_COUNT - 1) * DIVIDER) / COLUMN_COUNT;
const HANDLE_HEIGHT = 0.06;
const SHADOW_HEIGHT = 0.016;

/** The box's height, with its handle and shadow, divided by its width. */
export const LUNCHBOX_HEIGHT_RATIO = 1 + HANDLE_HEIGHT + SHADOW_HEIGHT;

/** A picture's size divided by its slot's size. */
export const SLOT_PICTURE_RATIO = 0.8;

interface LunchboxFrameProps {
  readonly color: ChildColor;
  readonly width: number;
  readonly children: ReactNode;
}

export function LunchboxFrame({ color, width, children }: LunchboxFrameProps): ReactNode {
  const { colors } = useTheme();
  const { main } = useChildShades(color);
  const handleStyle: ViewStyle = {
    alignSelf: 'center',
    width: width * 0.32,
    height: width * HANDLE_HEIGHT,
    borderColor: main,
    borderWidth: width * 0.022,
    borderBottomWidth: 0,
    borderTopLeftRadius: width * HANDLE_HEIGHT,
    borderTopRightRadius: width * HANDLE_HEIGHT,
  };
  const bodyStyle: ViewStyle = {
    height: width,
    borderRadius: width * 0.09,
    backgroundColor: main,
    boxShadow: `0 ${width * SHADOW_HEIGHT}px 0 ${colors.shadow}`,
  };
  return (
    <View style={{ width, height: width * LUNCHBOX_HEIGHT_RATIO }}>
      <View style={handleStyle} />
      <View style={bodyStyle}>{children}</View>
    </View>
  );
}

interface LunchboxProps extends Omit<LunchboxFrameProps, 'children'> {
  readonly renderSlot: (slotIndex: number, slotSize: number) => ReactNode;
}

export function Lunchbox({ color, width, renderSlot }: LunchboxProps): ReactNode {
  return (
    <LunchboxFrame color={color} width={width}>
      <View style={[styles.slots, { padding: width * RIM }]}>
        {EMPTY_SLOTS.map((_, slotIndex) => (
          <Fragment key={slotIndex}>{renderSlot(slotIndex, width * SLOT)}</Fragment>
        ))}
      </View>
    </LunchboxFrame>
  );
}

/** The returned function gives the style of one slot of a box in `color`. */
export function useSlotStyle(
  color: ChildColor,
): (size: number, isFilled: boolean) => StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const { emptySlot } = useChildShades(color);
  return (size, isFilled) => [
    layoutStyles.centered,
    {
      width: size,
      height: size,
      borderRadius: size * 0.2,
      backgroundColor: isFilled ? colors.card : emptySlot,
    },
  ];
}

interface FilledLunchboxProps extends Omit<LunchboxFrameProps, 'children'> {
  readonly slots: ChosenSlots;
  /** The snacks to grey out and strike through. */
  readonly unavailableIds?: readonly string[];
  /** Without this the box is decorative, for use beside a list of its contents. */
  readonly getSlotLabel?: (slotIndex: number) => string;
}

/** A box that cannot be edited. */
export function FilledLunchbox({
  color,
  width,
  slots,
  unavailableIds = [],
  getSlotLabel,
}: FilledLunchboxProps): ReactNode {
  const getSlotStyle = useSlotStyle(color);

  function renderSlot(slotIndex: number, slotSize: number): ReactNode {
    const snack = slots[slotIndex];
    const labelProps: ViewProps | undefined = getSlotLabel && {
      accessible: true,
      role: 'img',
      'aria-label': getSlotLabel(slotIndex),
    };
    return (
      <View {...labelProps} style={getSlotStyle(slotSize, Boolean(snack))}>
        {snack && (
          <SnackPicture
            picture={snack.picture}
            size={slotSize * SLOT_PICTURE_RATIO}
            isUnavailable={unavailableIds.includes(snack.id)}
          />
        )}
      </View>
    );
  }
  return <Lunchbox color={color} width={width} renderSlot={renderSlot} />;
}

const styles = StyleSheet.create({
  slots: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
  },
});
