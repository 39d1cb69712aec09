import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import { hasConfirmation, hasReachedDailyLimit, isDraft } from '@snackbox/core/rules/confirmation';
import { getSlotIds } from '@snackbox/core/rules/contents';
import { areSlotsPickable } from '@snackbox/core/rules/offer';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBox, useRecords, useSubmitCommand } from '../state/use-household';
import { layoutStyles } from '../ui/layout';
import { BoxEditor } from './box-editor';
import { BuilderHeader } from './builder-header';
import { ReadOnlyBox } from './read-only-box';
import { Summary } from './summary';

interface BuilderProps {
  readonly child: Child;
  readonly date: CalendarDate;
  readonly onHome: () => void;
  /** Called once the confirmation of `slots` is on disk. */
  readonly onDone: (slots: ChosenSlots) => void;
}

/** Lets a child view, fill and confirm one box. It never navigates. */
export function Builder({ child, date, onHome, onDone }: BuilderProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const snacks = useRecords('snacks');
  const box = useBox({ childId: child.id, date });
  const [isChanging, setIsChanging] = useState(false);
  const [summarySlots, setSummarySlots] = useState<ChosenSlots | null>(null);

  // Back in the editor, the child sees which slot was cleared.
  if (summarySlots && !areSlotsPickable(getSlotIds(summarySlots), snacks, child.id)) {
    setSummarySlots(null);
  }

  async function confirmSlots(slots: ChosenSlots): Promise<boolean> {
    const isSaved = await submitCommand({ type: 'confirmBox', childId: child.id, date, slots });
    if (isSaved) onDone(slots);
    else setSummarySlots(null);
    return isSaved;
  }

  const isEditable = isDraft(box) || (isChanging && !hasReachedDailyLimit(box, child));
  return (
    <>
      <View aria-hidden={summarySlots !== null} style={layoutStyles.fill}>
        <BuilderHeader child={child} date={date} onHome={onHome} />
        {!isEditable && hasConfirmation(box) ? (
          <ReadOnlyBox child={child} box={box} onChange={() => setIsChanging(true)} />
        ) : (
          <BoxEditor child={child} box={box} onConfirm={setSummarySlots} />
        )}
      </View>
      {summarySlots && (
        <Summary
          child={child}
          slots={summarySlots}
          onConfirm={() => confirmSlots(summarySlots)}
          onBack={() => setSummarySlots(null)}
        />
      )}
    </>
  );
}
