import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import { getSlotIds } from '@snackbox/core/rules/contents';
import { clearSlot, fillNextSlot } from '@snackbox/core/rules/slots';
import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../state/use-services';
import type { Draft } from './use-draft';
import { useSlotLabel } from './use-slot-label';
import { useSpeech } from './use-speech';

const STEADY_TAP_INTERVAL_MS = 500;

interface BoxTaps {
  readonly pickSnack: (snack: Snack) => void;
  readonly emptySlot: (slotIndex: number) => void;
}

/** The returned functions are stable, so that the memoized palette and slots skip rendering. */
export function useBoxTaps(child: Child, draft: Draft, nudgeBox: () => void): BoxTaps {
  const { t } = useLingui();
  const { announceToScreenReader, playLightHaptic, runtime } = useDevice();
  const getSlotLabel = useSlotLabel();
  const speakText = useSpeech(child);
  const lastTap = useRef({ snackId: '', time: 0 });
  const slots = getSlotIds(draft.chosenSlots);

  const pickSnack = useLatestCallback((snack: Snack): void => {
    const previousTap = lastTap.current;
    const time = runtime.getTime();
    lastTap.current = { snackId: snack.id, time };
    const isRepeat =
      previousTap.snackId === snack.id && time - previousTap.time < STEADY_TAP_INTERVAL_MS;
    if (child.steadyTaps && isRepeat) return;

    speakText(snack.name);
    const result = fillNextSlot(slots, snack, draft.nextIndex);
    if (!result.ok) {
      nudgeBox();
      announceToScreenReader(
        result.code === 'box-full' ? t`Your box is full.` : t`You have enough of that one.`,
      );
      return;
    }
    draft.setSlots(result.value);
    if (!child.calm) playLightHaptic();
    announceToScreenReader(getSlotLabel(draft.nextIndex, snack));
  });

  const emptySlot = useLatestCallback((slotIndex: number): void => {
    if (slots[slotIndex] === null) return;
    if (!draft.editableIndexes.includes(slotIndex)) {
      nudgeBox();
      announceToScreenReader(t`That one stays in your box.`);
      return;
    }
    draft.setSlots(clearSlot(slots, slotIndex));
    announceToScreenReader(getSlotLabel(slotIndex, null));
  });

  return { pickSnack, emptySlot };
}
