import { useLingui } from '@lingui/react/macro';
import { getBox, listByCreation } from '@snackbox/core/records/household-state';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormats } from '../../../state/use-date-formats';
import { useBoxDate, useChildren, useRecords } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';
import { StatusLine } from '../../../ui/status';
import { Heading } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { BoxCard } from './box-card';
import { groupBoxesByDay, type BoxDateGroup } from './box-days';

function CurrentDay({ day }: { readonly day: BoxDateGroup }): ReactNode {
  const { t } = useLingui();
  const date = useDateFormats().formatDate(day.id, useToday());
  const childNames = day.entries
    .filter(({ box }) => !hasConfirmation(box))
    .map(({ child }) => child.name)
    .join(', ');
  return (
    <>
      <View style={styles.heading}>
        <Heading level={2}>{t`To pack for ${date}`}</Heading>
        {childNames !== '' && (
          <StatusLine tone="neutral" icon={CircleDashed} text={t`Still to choose: ${childNames}`} />
        )}
      </View>
      {day.entries.map(({ box, child }) => (
        <BoxCard key={box.id} box={box} child={child} />
      ))}
    </>
  );
}

/** Every child's box for the day to pack next, and any confirmed box with a later date. */
export function CurrentBoxes(): ReactNode {
  const date = useBoxDate();
  const boxes = useRecords('boxes');
  const allChildren = listByCreation(useRecords('children'));
  const expectedBoxes = useChildren().map((child) => getBox(boxes, { childId: child.id, date }));
  const storedBoxes = [...boxes.values()].filter((box) => box.date >= date && hasConfirmation(box));
  const days = groupBoxesByDay([...expectedBoxes, ...storedBoxes], allChildren);
  return days.map((day) => <CurrentDay key={day.id} day={day} />);
}

const styles = StyleSheet.create({ heading: { paddingLeft: SPACING.xs } });
