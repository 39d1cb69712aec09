import { useLingui } from '@lingui/react/macro';
import { EMPTY_SLOTS, type Box, type ChosenSlots, type Slots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import { CATEGORIES, type Category } from '@snackbox/core/records/snack';
import { isDraft } from '@snackbox/core/rules/confirmation';
import { getSlotIds } from '@snackbox/core/rules/contents';
import { isCategoryFull, resolveDraftSlots } from '@snackbox/core/rules/offer';
import { listSwapSlotIndexes, type Swap } from '@snackbox/core/rules/swap';
import { useEffect, useEffectEvent, useState } from 'react';
import { useRecords, useSubmitCommand } from '../state/use-household';
import { useDevice } from '../state/use-services';

const ALL_SLOT_INDEXES = [...EMPTY_SLOTS.keys()];

export interface Draft {
  readonly chosenSlots: ChosenSlots;
  /** During a swap, only the slots that are being swapped. */
  readonly editableIndexes: readonly number[];
  /** During a swap, what the box held before it. Undefined otherwise. */
  readonly replacedSlots: ChosenSlots | undefined;
  /** -1 if no slot can be filled. */
  readonly nextIndex: number;
  /** Slots that were emptied because the child cannot pick their snack. */
  readonly clearedIndexes: readonly number[];
  readonly fullCategories: readonly Category[];
  readonly setSlots: (slots: Slots) => void;
}

/** A draft syncs with every tap. A change or swap stays on this screen until "Yes". */
export function useDraft(box: Box, child: Child, swap: Swap | undefined): Draft {
  const { t } = useLingui();
  const { announceToScreenReader } = useDevice();
  const submitCommand = useSubmitCommand();
  const snacks = useRecords('snacks');
  const [localSlots, setLocalSlots] = useState(swap ? EMPTY_SLOTS : box.draftSlots);
  const [skippedIndexes, setSkippedIndexes] = useState<readonly number[]>([]);

  const { childId, date, confirmation } = box;
  const storedSlots = isDraft(box) ? box.draftSlots : localSlots;
  const editableIndexes =
    swap && confirmation ? listSwapSlotIndexes(confirmation, swap) : ALL_SLOT_INDEXES;

  function resolveSlots(slots: Slots): {
    pickableSnacks: ChosenSlots;
    unpickableIndexes: number[];
  } {
    const pickableSnacks = resolveDraftSlots(slots, snacks, child);
    const unpickableIndexes = editableIndexes.filter(
      (index) => slots[index] !== null && pickableSnacks[index] === null,
    );
    return { pickableSnacks, unpickableIndexes };
  }

  function submitDraft(slots: Slots): void {
    void submitCommand({ type: 'editDraft', childId, date, slots });
  }

  function setSlots(requestedSlots: Slots): void {
    const { pickableSnacks, unpickableIndexes } = resolveSlots(
      requestedSlots.map((id, index) => (editableIndexes.includes(index) ? id : null)),
    );
    setSkippedIndexes(unpickableIndexes);
    if (isDraft(box)) submitDraft(getSlotIds(pickableSnacks));
    else setLocalSlots(getSlotIds(pickableSnacks));
  }

  // Stale slots are stored as empty, so that a snack does not reappear when it is restocked.
  const { pickableSnacks: storedSnacks, unpickableIndexes: staleIndexes } =
    resolveSlots(storedSlots);
  if (staleIndexes.length > 0 && !isDraft(box)) setSlots(localSlots);
  const clearStaleDraftSlots = useEffectEvent(() => {
    if (staleIndexes.length > 0) submitDraft(getSlotIds(storedSnacks));
  });
  useEffect(() => clearStaleDraftSlots(), [snacks, child]);

  const clearedIndexes = [...skippedIndexes, ...staleIndexes];
  const clearedKey = clearedIndexes.join();
  useEffect(() => {
    if (clearedKey === '') return;
    announceToScreenReader(t`A snack is not available, so its slot is empty.`);
  }, [clearedKey, announceToScreenReader, t]);

  const chosenSlots = storedSnacks.map((snack, index) =>
    editableIndexes.includes(index) ? snack : (confirmation?.slots[index] ?? null),
  );
  const boxSnacks = chosenSlots.map((chosen) => (chosen && snacks.get(chosen.id)) ?? null);
  return {
    chosenSlots,
    editableIndexes,
    replacedSlots: swap && confirmation?.slots,
    nextIndex: editableIndexes.find((index) => chosenSlots[index] === null) ?? -1,
    clearedIndexes,
    fullCategories: CATEGORIES.filter((category) => isCategoryFull(boxSnacks, category, child)),
    setSlots,
  };
}
