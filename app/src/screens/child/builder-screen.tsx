import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { useState, type ReactNode } from 'react';
import { Builder } from '../../builder/builder';
import { useBoxDate, useChildOrClose } from '../../state/use-household';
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
  if (!child) return <Screen />;

  return (
    <Screen>
      <ReducedMotionScope isActive={child.calm}>
        {confirmed ? (
          <Done
            child={child}
            date={confirmed.date}
            slots={confirmed.slots}
            onRejected={() => setConfirmed(undefined)}
            onClose={onClose}
          />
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
