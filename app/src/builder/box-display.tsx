import type { ChosenSlots } from '@snackbox/core/records/box';
import type { ChildColor } from '@snackbox/core/records/child';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FilledLunchbox } from '../pictures/lunchbox';
import { Row, Stack } from '../ui/layout';
import { useScreenSize } from '../ui/screen';
import { SPACING } from '../ui/theme';
import { useSlotLabel } from './use-slot-label';

const MAX_BOX_WIDTH = 520;

interface BoxDisplayProps {
  readonly color: ChildColor;
  readonly slots: ChosenSlots;
  /** Above the box, or beside it in landscape. */
  readonly header?: ReactNode;
  /** Below the box, or beside it in landscape. */
  readonly children: ReactNode;
}

/** Shows a finished box as large as the screen allows. */
export function BoxDisplay({ color, slots, header, children }: BoxDisplayProps): ReactNode {
  const { width, height } = useScreenSize();
  const getSlotLabel = useSlotLabel();
  const isLandscape = width > height;
  const boxWidth = isLandscape
    ? Math.min(width * 0.42, height * 0.64, MAX_BOX_WIDTH)
    : Math.min(width - 2 * SPACING.xl, height * 0.4, MAX_BOX_WIDTH);
  const box = (
    <FilledLunchbox
      color={color}
      width={boxWidth}
      slots={slots}
      getSlotLabel={(slotIndex) => getSlotLabel(slotIndex, slots[slotIndex])}
    />
  );

  return (
    <Row isCentered style={styles.display}>
      {isLandscape && box}
      <Stack gap="lg" isCentered style={styles.column}>
        {header}
        {!isLandscape && box}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  display: { gap: 2 * SPACING.xl },
  column: { flexShrink: 1 },
});
