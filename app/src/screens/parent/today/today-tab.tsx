import { useLingui } from '@lingui/react/macro';
import { getBox, listByCreation } from '@snackbox/core/records/household-state';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import { isBoxEmpty } from '@snackbox/core/rules/slots';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getApiErrorMessage } from '../../../locales/api-error-messages';
import { useDateFormats } from '../../../state/use-date-formats';
import { useChildren, useRecords } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { ErrorMessage } from '../../../ui/status';
import { Heading, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { NoRecipientBanner } from '../no-recipient-banner';
import { TabList } from '../tab-list';
import { BoxCard } from './box-card';
import { groupBoxesByDay } from './box-days';
import { HistoryDay } from './history-day';
import { SetupGuide } from './setup-guide';
import { useOlderBoxes, type OlderBoxes } from './use-older-boxes';

/** Every child's box for today, and any box with a later date. */
function CurrentBoxes(): ReactNode {
  const { formatDate } = useDateFormats();
  const today = useToday();
  const boxes = useRecords('boxes');
  const allChildren = listByCreation(useRecords('children'));
  const expectedBoxes = useChildren().map((child) =>
    getBox(boxes, { childId: child.id, date: today }),
  );
  const storedBoxes = [...boxes.values()].filter(
    (box) => box.date >= today && hasConfirmation(box),
  );

  return groupBoxesByDay([...expectedBoxes, ...storedBoxes], allChildren).map((day) => (
    <Fragment key={day.id}>
      <Text variant="label" color="quietText" style={styles.inset}>
        {formatDate(day.id, today)}
      </Text>
      {day.entries.map(({ box, child }) => (
        <BoxCard key={box.id} box={box} child={child} />
      ))}
    </Fragment>
  ));
}

function HistoryFooter({ olderBoxes }: { readonly olderBoxes: OlderBoxes }): ReactNode {
  const { t } = useLingui();
  const { hasMore, error, loadMore } = olderBoxes;
  return (
    <Stack style={styles.footer}>
      {error && <ErrorMessage message={t(getApiErrorMessage(error))} />}
      {hasMore ? (
        <Button label={t`Show older days`} onPress={loadMore} />
      ) : (
        <Text variant="caption" color="quietText" isCentered>{t`There are no older boxes.`}</Text>
      )}
    </Stack>
  );
}

export function TodayTab(): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const olderBoxes = useOlderBoxes();
  const isLoaded = useRecords('household') !== null;
  // A favorites record exists from a child's first confirmation on.
  const hasEverConfirmed = useRecords('favorites').size > 0;
  const pastBoxes = [...useRecords('boxes').values(), ...olderBoxes.boxes].filter(
    (box) => box.date < today && (hasConfirmation(box) || !isBoxEmpty(box.draftSlots)),
  );
  const pastDays = groupBoxesByDay(pastBoxes, listByCreation(useRecords('children'))).reverse();
  const showsHistory = hasEverConfirmed || pastDays.length > 0;

  return (
    <TabList
      header={
        <>
          {isLoaded && (hasEverConfirmed ? <NoRecipientBanner /> : <SetupGuide />)}
          <CurrentBoxes />
          {showsHistory && (
            <Heading level={2} style={[styles.inset, styles.historyHeading]}>{t`History`}</Heading>
          )}
        </>
      }
      items={pastDays}
      renderItem={({ item: day }) => <HistoryDay day={day} />}
      initialItemCount={2}
      footer={showsHistory ? <HistoryFooter olderBoxes={olderBoxes} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingLeft: SPACING.xs },
  historyHeading: { marginTop: SPACING.md, marginBottom: -SPACING.md },
  footer: { paddingVertical: SPACING.lg },
});
