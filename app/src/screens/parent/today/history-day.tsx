import { getFoodKey, listPackingItems } from '@snackbox/core/rules/contents';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Avatar } from '../../../pictures/avatar';
import { SnackPicture } from '../../../pictures/snack-picture';
import { useDateFormats } from '../../../state/use-date-formats';
import { useToday } from '../../../state/use-services';
import { Icon } from '../../../ui/icon';
import { layoutStyles, Row, Stack } from '../../../ui/layout';
import { ListCell } from '../../../ui/list-row';
import { StatusPill } from '../../../ui/status';
import { Heading, Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { BoxDateGroup } from './box-days';
import { BoxDetails } from './box-details';
import { useBoxContents, type BoxProps } from './use-box-facts';
import { useBoxStatus } from './use-box-status';

const HistoryEntry = memo(function HistoryEntry({ box, child }: BoxProps): ReactNode {
  const { isNarrow } = useTheme();
  const { slots, allergyWarnings } = useBoxContents({ box, child });
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || allergyWarnings.length > 0;
  const status = useBoxStatus(box);
  const items = listPackingItems(slots);
  return (
    <>
      <Touchable
        label={`${child.name}, ${status.text}`}
        aria-expanded={isExpanded}
        onPress={() => setIsOpened(!isExpanded)}
      >
        <Row gap="md">
          {!isNarrow && <Avatar child={child} size={42} />}
          <Stack gap="xs" style={layoutStyles.fill}>
            <Row wraps style={styles.titleRow}>
              <Text variant="label">{child.name}</Text>
              <StatusPill {...status} />
            </Row>
            {!isExpanded && (
              <Row gap="xs" wraps>
                {items.map(({ snack }) => (
                  <SnackPicture key={getFoodKey(snack)} picture={snack.picture} size={26} />
                ))}
              </Row>
            )}
          </Stack>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="quietText" />
        </Row>
      </Touchable>
      {isExpanded && <BoxDetails box={box} child={child} />}
    </>
  );
});

interface HistoryDayProps {
  readonly day: BoxDateGroup;
}

/** Loading a page creates new groups, but from the same records. */
function hasSameEntries(
  { day: first }: HistoryDayProps,
  { day: second }: HistoryDayProps,
): boolean {
  return (
    first.entries.length === second.entries.length &&
    first.entries.every((entry, index) => shallow(entry, second.entries[index]))
  );
}

export const HistoryDay = memo(function HistoryDay({ day }: HistoryDayProps): ReactNode {
  const title = useDateFormats().formatDate(day.id, useToday());
  return (
    <>
      <Heading level={3} variant="caption" color="quietText" style={styles.date}>
        {title}
      </Heading>
      {day.entries.map(({ box, child }, index) => (
        <ListCell key={box.id} index={index} count={day.entries.length}>
          <HistoryEntry box={box} child={child} />
        </ListCell>
      ))}
    </>
  );
}, hasSameEntries);

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  date: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingLeft: SPACING.xs },
});
