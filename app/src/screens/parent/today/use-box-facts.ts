import type { Box, ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import { listAllergyWarnings, type AllergyWarning } from '@snackbox/core/rules/allergies';
import { resolveDraftSlots } from '@snackbox/core/rules/offer';
import { findSwap, type Swap } from '@snackbox/core/rules/swap';
import { useBoxDate, useRecords } from '../../../state/use-household';
import { useToday } from '../../../state/use-services';

export interface BoxProps {
  readonly box: Box;
  readonly child: Child;
}

interface BoxContents {
  /** The latest confirmation if there is one, else the draft. */
  readonly slots: ChosenSlots;
  /** Kept for the whole of the box's day, since it may not have been eaten yet. */
  readonly allergyWarnings: readonly AllergyWarning[];
}

export interface BoxFacts extends BoxContents {
  /** Whether the box is yet to be packed and eaten. */
  readonly isCurrent: boolean;
  readonly swap: Swap | undefined;
}

export function useBoxContents({ box, child }: BoxProps): BoxContents {
  const snacks = useRecords('snacks');
  const isPast = box.date < useToday();
  const slots = box.confirmation?.slots ?? resolveDraftSlots(box.draftSlots, snacks, child);
  return { slots, allergyWarnings: isPast ? [] : listAllergyWarnings(slots, snacks, child) };
}

export function useBoxFacts({ box, child }: BoxProps): BoxFacts {
  const contents = useBoxContents({ box, child });
  const snacks = useRecords('snacks');
  const isCurrent = box.date >= useBoxDate();
  return {
    ...contents,
    isCurrent,
    // An unlocked box still lists its confirmation, so what ran out stays marked.
    swap: isCurrent ? findSwap({ ...box, unlocked: false }, snacks, child) : undefined,
  };
}
