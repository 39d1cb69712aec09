import { useLingui } from '@lingui/react/macro';
import type { ChosenSnack } from '@snackbox/core/records/box';

export function useSlotLabel(): (
  slotIndex: number,
  snack: ChosenSnack | null | undefined,
) => string {
  const { t } = useLingui();
  return (slotIndex, snack) => {
    const slotNumber = slotIndex + 1;
    if (!snack) return t`Slot ${slotNumber}, empty`;
    const snackName = snack.name;
    return t`Slot ${slotNumber}, ${snackName}`;
  };
}
