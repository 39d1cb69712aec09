import { isDeepStrictEqual } from 'node:util';
import type { ChosenSlots, ChosenSnack } from '@snackbox/core/records/box';

/** Equal for the same snacks in the same quantities, in any order. */
export function describeContents(slots: ChosenSlots): string {
  const snackIds = slots.flatMap((snack) => snack?.id ?? []);
  return snackIds.sort().join();
}

export function isSameChoice(
  { id, name, picture }: ChosenSnack,
  other: ChosenSnack | null,
): boolean {
  return other?.id === id && other.name === name && isDeepStrictEqual(other.picture, picture);
}
