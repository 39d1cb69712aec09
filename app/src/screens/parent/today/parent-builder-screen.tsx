import type { ReactNode } from 'react';
import { Builder } from '../../../builder/builder';
import { useChildOrClose } from '../../../state/use-household';
import { Screen } from '../../../ui/screen';
import type { PageProps } from '../parent-links';

/** Lets a parent choose in a child's place. It returns to Today without the celebration. */
export function ParentBuilderScreen({
  childId,
  date,
  onClose,
}: PageProps<'ParentBuilder'>): ReactNode {
  const child = useChildOrClose(childId, onClose);
  return (
    <Screen>
      {child && <Builder child={child} date={date} onHome={onClose} onDone={onClose} />}
    </Screen>
  );
}
