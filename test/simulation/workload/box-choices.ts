import { EMPTY_SLOTS, type ChosenSlots } from '@snackbox/core/records/box';
import type { Child } from '@snackbox/core/records/child';
import { findSwap, type Swap } from '@snackbox/core/rules/swap';
import type { Random } from '../random';
import type { Screen } from './screen';

export function generateSlots({ snacks }: Screen, random: Random): ChosenSlots {
  const filledCount = Math.min(snacks.length, random.getInteger(1, 3));
  return EMPTY_SLOTS.map((_, index) => (index < filledCount ? random.pickItem(snacks) : null));
}

/** Returns a swap, the contents that are already confirmed, or new contents. */
export function generateChoice(
  child: Child,
  screen: Screen,
  random: Random,
): { slots: ChosenSlots; swap?: Swap } {
  const box = screen.confirmedBoxes.find(({ childId }) => childId === child.id);
  if (!box || random.getBoolean()) return { slots: generateSlots(screen, random) };

  const swap = findSwap(box, screen.view.snacks, child);
  const slots = box.confirmation.slots.map((snack) =>
    snack && swap?.snackIds.includes(snack.id) ? random.pickItem([null, ...screen.snacks]) : snack,
  );
  return { slots, swap };
}
