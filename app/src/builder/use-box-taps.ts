import { useLingui } from '@lingui/react/macro';
import type { Child } from '@snackbox/core/records/child';
import type { Snack } from '@snackbox/core/records/snack';
import { getSlotIds } from '@snackbox/core/rules/contents';
import { clearSlot, fillSlot } from '@snackbox/core/rules/slots';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../state/use-services';
import type { Draft } from './use-draft';
import { useSlotLabel } from './use-slot-label';
import { useSpeech } from './use-speech';
import { useSteadyTaps } from './use-steady-taps';

interface BoxTaps {
  readonly pickSnack: (snack: Snack) => void;
  readonly emptySlot: (slotIndex: number) => void;
}

/** The returned functions are stable, so that the memoized palette and slots skip rendering. */
export function useBoxTaps(child: Child, draft: Draft, shakeBox: () => void): BoxTaps {
  const { t } = useLingui();
  const { announceToScreenReader, playLightHaptic } = useDevice();
  const getSlotLabel = useSlotLabel();
  const speakText = useSpeech(child);
  const acceptTap = useSteadyTaps(child);
  const slots = getSlotIds(draft.chosenSlots);

  const pickSnack = useLatestCallback((snack: Snack): void => {
    if (!acceptTap(snack.id)) return;
    speakText(snack.name);
    const result = fillSlot(slots, snack, draft.nextIndex);
    if (!result.ok) {
      shakeBox();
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
    if (slots[slotIndex] === null || !acceptTap(`slot-${slotIndex}`)) return;
    if (!draft.editableIndexes.includes(slotIndex)) {
      shakeBox();
      announceToScreenReader(t`That one stays in your box.`);
      return;
    }
    draft.setSlots(clearSlot(slots, slotIndex));
    announceToScreenReader(getSlotLabel(slotIndex, null));
  });

  return { pickSnack, emptySlot };
}
