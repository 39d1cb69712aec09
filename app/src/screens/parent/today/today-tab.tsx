import { useLingui } from '@lingui/react/macro';
import type { Box } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { listByCreation } from '@snackbox/core/records/household-state';
import { hasConfirmation } from '@snackbox/core/rules/confirmation';
import { isBoxEmpty } from '@snackbox/core/rules/slots';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { getApiErrorMessage } from '../../../locales/api-error-messages';
import { useBoxDate, useRecords, useSyncState } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { ErrorMessage } from '../../../ui/status';
import { Heading, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { UncheckedBanner } from '../allergies/unchecked-banner';
import { NoRecipientBanner } from '../no-recipient-banner';
import { ParentList } from '../parent-list';
import { groupBoxesByDay } from './box-days';
import { CurrentBoxes } from './current-boxes';
import { HistoryDay } from './history-day';
import { SetupGuide } from './setup-guide';
import { useOlderBoxes, type OlderBoxes } from './use-older-boxes';

function listPastBoxes(boxes: Iterable<Box>, currentDate: CalendarDate): Box[] {
  return [...boxes].filter(
    (box) => box.date < currentDate && (hasConfirmation(box) || !isBoxEmpty(box.draftSlots)),
  );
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
  const boxDate = useBoxDate();
  const isLoaded = useSyncState(({ view }) => view.household !== null);
  // A favorites record exists from a child's first confirmation on.
  const hasEverConfirmed = useSyncState(({ view }) => view.favorites.size > 0);
  // Compared box by box, so that packing a current box does not render History.
  const recentBoxes = useSyncState(
    useShallow(({ view }) => listPastBoxes(view.boxes.values(), boxDate)),
  );
  // An empty History would leave a parent guessing whether there are older boxes.
  const olderBoxes = useOlderBoxes({
    loadsFirstPage: hasEverConfirmed && recentBoxes.length === 0,
  });
  const pastBoxes = [...recentBoxes, ...listPastBoxes(olderBoxes.boxes, boxDate)];
  const pastDays = groupBoxesByDay(pastBoxes, listByCreation(useRecords('children'))).reverse();
  const showsHistory = hasEverConfirmed || pastDays.length > 0;

  return (
    <ParentList
      header={
        <>
          {isLoaded && (hasEverConfirmed ? <NoRecipientBanner /> : <SetupGuide />)}
          <UncheckedBanner />
          <CurrentBoxes />
          {showsHistory && <Heading level={2} style={styles.historyHeading}>{t`History`}</Heading>}
        </>
      }
      items={pastDays}
      renderItem={(day) => <HistoryDay day={day} />}
      isCard={false}
      itemsPerScreen={2}
      footer={showsHistory ? <HistoryFooter olderBoxes={olderBoxes} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  historyHeading: { paddingLeft: SPACING.xs, marginTop: SPACING.md, marginBottom: -SPACING.md },
  footer: { paddingVertical: SPACING.lg },
});
