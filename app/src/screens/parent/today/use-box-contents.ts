import type { Box, ChosenSlots } from '@snackbox/core/records/box';
import { resolveDraftSlots } from '@snackbox/core/rules/offer';
import { useRecords } from '../../../state/use-household';

/** Returns what a parent sees in a box: its latest confirmation if it has one, else its draft. */
export function useBoxContents(box: Box): ChosenSlots {
  const snacks = useRecords('snacks');
  return box.confirmation?.slots ?? resolveDraftSlots(box.draftSlots, snacks, box.childId);
}
