import type { ReactNode } from 'react';
import { Builder } from '../../../builder/builder';
import { useBoxDate, useChildOrClose } from '../../../state/use-household';
import { Screen } from '../../../ui/screen';
import { useCloseWhen } from '../../../ui/use-close-when';
import type { PageProps } from '../parent-links';

/** Lets a parent choose in a child's place. It returns to Today without the celebration. */
export function ParentBuilderScreen({
  childId,
  date,
  onClose,
}: PageProps<'ParentBuilder'>): ReactNode {
  const child = useChildOrClose(childId, onClose);
  // The route is restored after the gate has locked itself, which can be days later.
  const isPast = date < useBoxDate();
  useCloseWhen(isPast, onClose);
  return (
    <Screen>
      {child && !isPast && <Builder child={child} date={date} onHome={onClose} onDone={onClose} />}
    </Screen>
  );
}
