import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import { findChangeConflict, hasConfirmation, isDraft } from '@snackbox/core/rules/confirmation';
import { isSnackPickable } from '@snackbox/core/rules/offer';
import { findSwap } from '@snackbox/core/rules/swap';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBox, useRecords, useSubmitCommand } from '../state/use-household';
import { layoutStyles } from '../ui/layout';
import { BoxEditor, type Choice } from './box-editor';
import { BuilderHeader } from './builder-header';
import { ReadOnlyBox } from './read-only-box';
import { Summary } from './summary';
import { useSpokenText } from './use-speech';

interface BuilderProps {
  readonly child: Child;
  readonly date: CalendarDate;
  readonly onHome: () => void;
  /** Called once the confirmation of `slots` is on disk. */
  readonly onDone: (slots: ChosenSlots) => void;
}

/** Lets a child, or a parent in their place, view, fill and confirm one box. It never navigates. */
export function Builder({ child, date, onHome, onDone }: BuilderProps): ReactNode {
  const submitCommand = useSubmitCommand();
  const snacks = useRecords('snacks');
  const box = useBox({ childId: child.id, date });
  const [isChanging, setIsChanging] = useState(false);
  const [choice, setChoice] = useState<Choice | null>(null);
  useSpokenText(child, child.name);

  // Back in the editor, the child sees which slot was cleared.
  if (choice?.pickedSnackIds.some((id) => !isSnackPickable(snacks.get(id), child))) setChoice(null);

  async function confirmChoice({ slots, swap }: Choice): Promise<boolean> {
    const isSaved = await submitCommand({
      type: 'confirmBox',
      childId: child.id,
      date,
      slots,
      swap,
    });
    if (isSaved) onDone(slots);
    else setChoice(null);
    return isSaved;
  }

  function renderBox(): ReactNode {
    const isEditable = isDraft(box) || (isChanging && findChangeConflict(box, child) === null);
    const swap = isEditable ? undefined : findSwap(box, snacks, child);
    if (!isEditable && !swap && hasConfirmation(box)) {
      return <ReadOnlyBox child={child} box={box} onChange={() => setIsChanging(true)} />;
    }
    return (
      <BoxEditor
        key={swap?.confirmationId}
        child={child}
        box={box}
        swap={swap}
        onConfirm={setChoice}
      />
    );
  }

  return (
    <>
      <View aria-hidden={choice !== null} style={layoutStyles.fill}>
        <BuilderHeader child={child} date={date} onHome={onHome} />
        {renderBox()}
      </View>
      {choice && (
        <Summary
          child={child}
          slots={choice.slots}
          onConfirm={() => confirmChoice(choice)}
          onBack={() => setChoice(null)}
        />
      )}
    </>
  );
}
