import { useLingui } from '@lingui/react/macro';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import { isDraft } from '@snackbox/core/rules/confirmation';
import { findSwap } from '@snackbox/core/rules/swap';
import { hasQueuedConfirmation } from '@snackbox/core/sync/send-progress';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Avatar } from '../../pictures/avatar';
import { TEXT_ON_CHILD_COLOR, useChildShades } from '../../pictures/child-colors';
import { useBox, useRecords, useSyncState } from '../../state/use-household';
import { Icon, type Glyph } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStyleHook, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Longer names are set smaller, so that they are not split across lines. */
const SHORT_NAME_LENGTH = 7;

interface BoxMark {
  readonly icon: Glyph;
  readonly description: string;
  readonly isComplete: boolean;
}

function useBoxMark(child: Child, date: CalendarDate): BoxMark | null {
  const { t } = useLingui();
  const box = useBox({ childId: child.id, date });
  const snacks = useRecords('snacks');
  const isQueued = useSyncState(({ queue }) => hasQueuedConfirmation(queue, box));
  if (isDraft(box)) return null;
  if (findSwap(box, snacks, child)) {
    return { icon: ArrowLeftRight, description: t`something to swap`, isComplete: false };
  }
  if (box.packing.packed) {
    return { icon: BriefcaseBusiness, description: t`box packed`, isComplete: true };
  }
  if (isQueued) {
    return { icon: Hourglass, description: t`box waiting to be sent`, isComplete: false };
  }
  return { icon: Check, description: t`box ready`, isComplete: true };
}

interface ChildTileProps {
  readonly child: Child;
  readonly date: CalendarDate;
  readonly width: number;
  readonly onPress: () => void;
}

export function ChildTile({ child, date, width, onPress }: ChildTileProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const { main } = useChildShades(child.color);
  const mark = useBoxMark(child, date);
  return (
    <Touchable
      label={mark ? `${child.name}, ${mark.description}` : child.name}
      onPress={onPress}
      style={[styles.tile, !isNarrow && styles.horizontal, { width, backgroundColor: main }]}
    >
      <Avatar child={child} size={Math.min(width * 0.37, 150)} />
      <Stack gap="sm" isCentered={isNarrow} style={styles.caption}>
        <Text
          variant={child.name.length > SHORT_NAME_LENGTH ? 'title' : 'display'}
          style={styles.name}
        >
          {child.name}
        </Text>
        {mark && (
          <Stack isCentered style={[styles.mark, mark.isComplete && styles.completeMark]}>
            <Icon
              glyph={mark.icon}
              size={24}
              strokeWidth={2.6}
              color={mark.isComplete ? 'onAction' : 'text'}
            />
          </Stack>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 20,
    borderRadius: 36,
    boxShadow: `0 5px 0 ${colors.shadow}`,
  },
  horizontal: { flexDirection: 'row' },
  caption: { flexShrink: 1, maxWidth: '100%' },
  name: { color: TEXT_ON_CHILD_COLOR },
  mark: { width: 44, height: 44, borderRadius: RADIUS.full, backgroundColor: colors.card },
  completeMark: { backgroundColor: colors.action },
}));
