import type { ChosenSlots, ChosenSnack, Slots } from '../records/box';
import { getPictureKey } from '../records/snack';
import { listSnackIds } from './slots';

export interface PackingItem {
  readonly snack: ChosenSnack;
  readonly count: number;
}

export function getSlotIds(slots: ChosenSlots): Slots {
  return slots.map((snack) => snack?.id ?? null);
}

/** Returns a key that is equal for the same snacks in the same quantities, in any order. */
export function getSnackIdsKey(snackIds: readonly string[]): string {
  return [...snackIds].sort().join(',');
}

export function getContentsKey(slots: ChosenSlots): string {
  return getSnackIdsKey(listSnackIds(getSlotIds(slots)));
}

/** Identifies a food: a snack under another name or picture may be another food. */
export function getFoodKey({ id, name, picture }: ChosenSnack): string {
  return `${id}:${getPictureKey(picture)}:${name}`;
}

export function isSameFood(first: ChosenSnack, second: ChosenSnack): boolean {
  return getFoodKey(first) === getFoodKey(second);
}

/** Like `getContentsKey`, but compares foods and not snack ids. */
export function getBoxFoodsKey(slots: ChosenSlots): string {
  return slots
    .filter((snack) => snack !== null)
    .map(getFoodKey)
    .sort()
    .join(',');
}

/** Groups `slots` by food, in the order of each food's first slot. */
export function listPackingItems(slots: ChosenSlots): PackingItem[] {
  const itemsByFoodKey = new Map<string, PackingItem>();
  for (const snack of slots) {
    if (!snack) continue;
    const foodKey = getFoodKey(snack);
    const previousCount = itemsByFoodKey.get(foodKey)?.count ?? 0;
    itemsByFoodKey.set(foodKey, { snack, count: previousCount + 1 });
  }
  return [...itemsByFoodKey.values()];
}
