import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { hasConfirmation, hasSameContents } from '@snackbox/core/rules/confirmation';
import { useState, type ReactNode } from 'react';
import { Builder } from '../../builder/builder';
import { useBox, useBoxDate, useChildOrClose } from '../../state/use-household';
import { ReducedMotionScope } from '../../ui/reduced-motion-scope';
import { Screen } from '../../ui/screen';
import { Done } from './done';

interface BuilderScreenProps {
  readonly childId: string;
  readonly onClose: () => void;
}

export function BuilderScreen({ childId, onClose }: BuilderScreenProps): ReactNode {
  const date = useBoxDate();
  const child = useChildOrClose(childId, onClose);
  const [confirmed, setConfirmed] = useState<{ date: CalendarDate; slots: ChosenSlots }>();
  const box = useBox({ childId, date: confirmed?.date ?? date });
  const isDone =
    confirmed && hasConfirmation(box) && hasSameContents(box.confirmation, confirmed.slots);
  // The server has rejected the confirmation, or another device has replaced it.
  if (confirmed && !isDone) setConfirmed(undefined);
  if (!child) return <Screen />;

  return (
    <Screen>
      <ReducedMotionScope isActive={child.calm}>
        {isDone ? (
          <Done child={child} box={box} onClose={onClose} />
        ) : (
          <Builder
            key={date}
            child={child}
            date={date}
            onHome={onClose}
            onDone={(slots) => setConfirmed({ date, slots })}
          />
        )}
      </ReducedMotionScope>
    </Screen>
  );
}
