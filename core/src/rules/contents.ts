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

/** Like `getContentsKey`, but a snack under another name or picture counts as another food. */
export function getFoodsKey(slots: ChosenSlots): string {
  return slots
    .filter((snack) => snack !== null)
    .map(({ id, name, picture }) => `${id}:${getPictureKey(picture)}:${name}`)
    .sort()
    .join(',');
}

/** Groups `slots` by snack, in the order of each snack's first slot. */
export function listPackingItems(slots: ChosenSlots): PackingItem[] {
  const itemsBySnackId = new Map<string, PackingItem>();
  for (const snack of slots) {
    if (!snack) continue;
    const previousCount = itemsBySnackId.get(snack.id)?.count ?? 0;
    itemsBySnackId.set(snack.id, { snack, count: previousCount + 1 });
  }
  return [...itemsBySnackId.values()];
}
