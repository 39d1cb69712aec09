import type { ChosenSlots } from '@snackbox/core/records/box';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { findActiveRecord } from '@snackbox/core/records/household-state';
import { useEffect, useState, type ReactNode } from 'react';
import { Builder } from '../../builder/builder';
import { useRecords } from '../../state/use-household';
import { useToday } from '../../state/use-services';
import { Screen } from '../../ui/screen';
import { Done } from './done';

interface BuilderScreenProps {
  readonly childId: string;
  readonly onClose: () => void;
}

export function BuilderScreen({ childId, onClose }: BuilderScreenProps): ReactNode {
  const date = useToday();
  const child = findActiveRecord(useRecords('children'), childId);
  const [confirmed, setConfirmed] = useState<{ date: CalendarDate; slots: ChosenSlots }>();

  const isChildDeleted = child === undefined;
  useEffect(() => {
    if (isChildDeleted) onClose();
  }, [isChildDeleted, onClose]);
  if (isChildDeleted) return <Screen />;

  return (
    <Screen>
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
    </Screen>
  );
}
