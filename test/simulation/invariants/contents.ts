import type { ChosenSlots } from '@snackbox/core/records/box';

/** Equal for the same snacks in the same quantities, in any order. */
export function describeContents(slots: ChosenSlots): string {
  const snackIds = slots.flatMap((snack) => snack?.id ?? []);
  return snackIds.sort().join();
}
