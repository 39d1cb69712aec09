import type { ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClosedLunchbox } from '../pictures/closed-lunchbox';
import { FilledLunchbox } from '../pictures/lunchbox';
import { layoutStyles, Row, Stack } from '../ui/layout';
import { useScreenSize } from '../ui/screen';
import { SPACING } from '../ui/theme';
import { useSlotLabel } from './use-slot-label';

const MAX_BOX_WIDTH = 520;
const CLOSED_BOX_SCALE = 0.8;
const CONTENTS_SCALE = 0.42;

interface BoxDisplayProps {
  readonly child: Child;
  readonly slots: ChosenSlots;
  /** Shows the box with its lid on, and its contents in small below it. */
  readonly isClosed?: boolean;
  /** Above the box, or beside it in landscape. */
  readonly header?: ReactNode;
  /** Below the box, or beside it in landscape. */
  readonly children: ReactNode;
}

/** Shows a finished box as large as the screen allows. */
export function BoxDisplay({
  child,
  slots,
  isClosed = false,
  header,
  children,
}: BoxDisplayProps): ReactNode {
  const { width, height } = useScreenSize();
  const getSlotLabel = useSlotLabel();
  const isLandscape = width > height;
  const boxWidth = isLandscape
    ? Math.min(width * 0.42, height * 0.64, MAX_BOX_WIDTH)
    : Math.min(width - 2 * SPACING.xl, height * 0.4, MAX_BOX_WIDTH);
  const box = (
    <Stack isCentered style={isLandscape && layoutStyles.row}>
      {isClosed && <ClosedLunchbox child={child} width={boxWidth * CLOSED_BOX_SCALE} />}
      <FilledLunchbox
        color={child.color}
        width={isClosed ? boxWidth * CONTENTS_SCALE : boxWidth}
        slots={slots}
        getSlotLabel={(slotIndex) => getSlotLabel(slotIndex, slots[slotIndex])}
      />
    </Stack>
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
