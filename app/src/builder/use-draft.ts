import { useLingui } from '@lingui/react/macro';
import type { Box, Slots } from '@snackbox/core/records/box';
import type { Snack } from '@snackbox/core/records/snack';
import { isDraft } from '@snackbox/core/rules/confirmation';
import { getSlotIds } from '@snackbox/core/rules/contents';
import { resolveDraftSlots } from '@snackbox/core/rules/offer';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useRecords, useSubmitCommand } from '../state/use-household';
import { useDevice } from '../state/use-services';

export interface Draft {
  readonly snacks: readonly (Snack | null)[];
  readonly slots: Slots;
  /** Slots whose snack the child can no longer pick. They already read as empty in `slots`. */
  readonly clearedSlotIndexes: readonly number[];
  readonly setSlots: (slots: Slots) => void;
}

/** A draft syncs with every tap. A change to a confirmed box stays on this screen until "Yes". */
export function useDraft(box: Box): Draft {
  const { t } = useLingui();
  const { announceToScreenReader } = useDevice();
  const submitCommand = useSubmitCommand();
  const allSnacks = useRecords('snacks');
  const [changedSlots, setChangedSlots] = useState(box.draftSlots);

  const { childId, date } = box;
  const storedSlots = isDraft(box) ? box.draftSlots : changedSlots;
  const snacks = useMemo(
    () => resolveDraftSlots(storedSlots, allSnacks, childId),
    [storedSlots, allSnacks, childId],
  );
  const slots = getSlotIds(snacks);
  const clearedSlotIndexes = [...slots.keys()].filter(
    (index) => slots[index] !== storedSlots[index],
  );

  function setSlots(newSlots: Slots): void {
    if (isDraft(box)) void submitCommand({ type: 'editDraft', childId, date, slots: newSlots });
    else setChangedSlots(newSlots);
  }

  // Stored, so that a snack does not reappear in the box when it is restocked.
  const storeClearedSlots = useEffectEvent(() => {
    if (clearedSlotIndexes.length === 0) return;
    announceToScreenReader(t`A snack is no longer available and has left your box.`);
    if (isDraft(box)) void submitCommand({ type: 'editDraft', childId, date, slots });
  });
  useEffect(() => storeClearedSlots(), [allSnacks]);

  return { snacks, slots, clearedSlotIndexes, setSlots };
}
