import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import type { Child } from '@snackbox/core/records/child';
import { hasConfirmation, hasSameContents } from '@snackbox/core/rules/confirmation';
import { useState, type ReactNode } from 'react';
import { Builder } from '../../builder/builder';
import { useBox, useBoxDate, useChildOrClose } from '../../state/use-household';
import { ReducedMotionScope } from '../../ui/reduced-motion-scope';
import { Screen } from '../../ui/screen';
import { Done } from './done';

interface BuilderStepsProps {
  readonly child: Child;
  readonly onClose: () => void;
}

/** The builder, and then Done. */
function BuilderSteps({ child, onClose }: BuilderStepsProps): ReactNode {
  const date = useBoxDate();
  const [confirmed, setConfirmed] = useState<{ date: CalendarDate; slots: ChosenSlots }>();
  const box = useBox({ childId: child.id, date: confirmed?.date ?? date });
  const isDone =
    confirmed && hasConfirmation(box) && hasSameContents(box.confirmation, confirmed.slots);
  // The server has rejected the confirmation, or another device has replaced it.
  if (confirmed && !isDone) setConfirmed(undefined);

  if (isDone) return <Done child={child} box={box} onClose={onClose} />;
  return (
    <Builder
      key={date}
      child={child}
      date={date}
      onHome={onClose}
      onDone={(slots) => setConfirmed({ date, slots })}
    />
  );
}

interface BuilderScreenProps {
  readonly childId: string;
  readonly onClose: () => void;
}

export function BuilderScreen({ childId, onClose }: BuilderScreenProps): ReactNode {
  const child = useChildOrClose(childId, onClose);
  return (
    <Screen>
      {child && (
        <ReducedMotionScope isActive={child.calm}>
          <BuilderSteps child={child} onClose={onClose} />
        </ReducedMotionScope>
      )}
    </Screen>
  );
}
