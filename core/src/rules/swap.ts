import * as v from 'valibot';
import {
  SLOT_COUNT,
  type Box,
  type ChosenSlots,
  type ChosenSnack,
  type Confirmation,
} from '../records/box';
import type { Child } from '../records/child';
import type { Table } from '../records/household-state';
import { Id } from '../records/primitives';
import type { Snack } from '../records/snack';
import { listAllergyWarnings } from './allergies';
import { hasSameContents, replaceContents, type ConfirmedBox } from './confirmation';
import { isSameFood, listPackingItems } from './contents';
import { isSnackPickable } from './offer';

/** Names what the child saw greyed out, since a snack may be restocked before the swap arrives. */
export const Swap = v.object({
  confirmationId: Id,
  snackIds: v.pipe(v.array(Id), v.minLength(1), v.maxLength(SLOT_COUNT)),
});
export type Swap = v.InferOutput<typeof Swap>;

/** Returns the swap that a confirmed box needs, if any. A packed box needs one only for allergies. */
export function findSwap(box: Box, snacks: Table<Snack>, child: Child): Swap | undefined {
  if (!box.confirmation || box.unlocked) return undefined;
  const { id: confirmationId, slots } = box.confirmation;
  const warnings = listAllergyWarnings(slots, snacks, child);

  function needsSwap(snackId: string): boolean {
    if (warnings.some(({ snack }) => snack.id === snackId)) return true;
    return !box.packing.packed && !isSnackPickable(snacks.get(snackId), child);
  }

  const snackIds = listPackingItems(slots)
    .map(({ snack }) => snack.id)
    .filter(needsSwap);
  return snackIds.length > 0 ? { confirmationId, snackIds } : undefined;
}

/** Returns the indexes of the slots that `swap` may fill or leave empty. */
export function listSwapSlotIndexes({ slots }: Confirmation, swap: Swap): number[] {
  return slots.flatMap((snack, index) =>
    snack && swap.snackIds.includes(snack.id) ? [index] : [],
  );
}

function isSameChoice(first?: ChosenSnack | null, second?: ChosenSnack | null): boolean {
  return first && second ? isSameFood(first, second) : !first && !second;
}

function changesOnlySwapSlots(previous: Confirmation, swap: Swap, slots: ChosenSlots): boolean {
  const swapIndexes = listSwapSlotIndexes(previous, swap);
  const changedIndexes = [...slots.keys()].filter(
    (index) => !isSameChoice(slots[index], previous.slots[index]),
  );
  return changedIndexes.length > 0 && changedIndexes.every((index) => swapIndexes.includes(index));
}

/**
 * Stores `confirmation` without counting it toward the daily limit. Returns undefined if it is not
 * a swap of the box's latest confirmation, in which case the ordinary rules apply to it.
 */
export function applySwap(
  box: Box,
  confirmation: Confirmation,
  swap: Swap | undefined,
  { snacks, child }: { snacks: Table<Snack>; child: Child },
): ConfirmedBox | undefined {
  const previous = box.confirmation;
  if (!previous || confirmation.confirmedAt < previous.confirmedAt) return undefined;

  const { slots } = confirmation;
  const removesWarnedFood = listAllergyWarnings(previous.slots, snacks, child).some(
    (warning) => !slots.some((snack) => isSameChoice(snack, warning.snack)),
  );
  if (box.packing.packed && !removesWarnedFood) return undefined;

  const isRequestedSwap =
    swap?.confirmationId === previous.id && changesOnlySwapSlots(previous, swap, slots);
  // As an ordinary repeat this would keep the snack's previous name, and with it the warning.
  const replacesRenamedFood = removesWarnedFood && hasSameContents(previous, slots);
  return isRequestedSwap || replacesRenamedFood ? replaceContents(box, confirmation) : undefined;
}
