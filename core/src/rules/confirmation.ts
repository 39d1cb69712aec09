import type {
  Box,
  ChosenSlots,
  Confirmation,
  ConfirmationConflict,
  ConfirmationKey,
  PackingKey,
  Slots,
} from '../records/box';
import type { Child } from '../records/child';
import { createFailure, createSuccess, type Result } from '../result';
import { getContentsKey, getBoxFoodsKey, getSlotIds } from './contents';

export type ConfirmedBox = Box & { confirmation: Confirmation };

/** Also true for an unlocked box, which keeps its latest confirmation. */
export function hasConfirmation(box: Box): box is ConfirmedBox {
  return box.confirmation !== null;
}

export function isDraft(box: Box): boolean {
  return !hasConfirmation(box) || box.unlocked;
}

export function getConfirmationKey({
  childId,
  date,
  confirmation,
}: ConfirmedBox): ConfirmationKey & PackingKey {
  return {
    childId,
    date,
    confirmationId: confirmation.id,
    foodsKey: getBoxFoodsKey(confirmation.slots),
  };
}

/** Returns why the child cannot change the box, or null if they can. */
export function findChangeConflict(box: Box, child: Child): ConfirmationConflict | null {
  if (box.packing.packed) return 'box-packed';
  return box.confirmCount >= child.dailyConfirmLimit ? 'daily-limit-reached' : null;
}

export function hasSameContents(confirmation: Confirmation, slots: ChosenSlots): boolean {
  return getContentsKey(confirmation.slots) === getContentsKey(slots);
}

function storeConfirmation(box: Box, confirmation: Confirmation): ConfirmedBox {
  return {
    ...box,
    confirmation,
    draftSlots: getSlotIds(confirmation.slots),
    draftEditedAt: confirmation.confirmedAt,
    unlocked: false,
    conflict: null,
  };
}

/** Stores new contents, whose packing starts from the beginning. */
export function replaceContents(box: Box, confirmation: Confirmation): ConfirmedBox {
  const outdated = box.packing.outdated || box.packing.packed;
  const packing = { ...box.packing, ticks: [], packed: false, outdated };
  return { ...storeConfirmation(box, confirmation), packing };
}

/** Uses each of `slots` once, since two with the same snack id can hold different foods. */
function reorderSlots(slots: ChosenSlots, orderedIds: Slots): ChosenSlots {
  return orderedIds.map((snackId, index) => {
    const earlierCount = orderedIds.slice(0, index).filter((id) => id === snackId).length;
    return slots.filter((snack) => snack?.id === snackId)[earlierCount] ?? null;
  });
}

/** Applies a confirmation of unchanged contents, which does not count toward the daily limit. */
function repeatConfirmation(box: ConfirmedBox, repeated: Confirmation): ConfirmedBox {
  const previous = box.confirmation;
  const { confirmedAt } = repeated;
  if (confirmedAt < previous.confirmedAt) return box;
  // `draftEditedAt` also covers an Unlock, which an older repeat must not undo.
  if (confirmedAt < box.draftEditedAt) {
    return { ...box, confirmation: { ...previous, confirmedAt } };
  }

  // The slot order may be new, but the names stay those that the text listed.
  const slots = reorderSlots(previous.slots, getSlotIds(repeated.slots));
  // Keeping the id lets an Unlock or Resend that names the previous confirmation still apply.
  const id = box.unlocked ? repeated.id : previous.id;
  return storeConfirmation(box, { id, slots, confirmedAt });
}

export function applyConfirmation(
  box: Box,
  child: Child,
  confirmation: Confirmation,
): Result<ConfirmedBox, ConfirmationConflict> {
  if (hasConfirmation(box)) {
    if (hasSameContents(box.confirmation, confirmation.slots)) {
      return createSuccess(repeatConfirmation(box, confirmation));
    }
    if (confirmation.confirmedAt < box.confirmation.confirmedAt) {
      return createFailure('confirmation-outdated');
    }
  }
  const conflict = findChangeConflict(box, child);
  if (conflict) return createFailure(conflict);
  return createSuccess({
    ...replaceContents(box, confirmation),
    confirmCount: box.confirmCount + 1,
  });
}
